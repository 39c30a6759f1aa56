import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { getPrintDetail, type PrintDetail } from '@/database/printJobs/getPrintDetail';
import {
  getPrintEditorData,
  type PrintEditorData,
  type PrintEditorRequest,
} from '@/database/printJobs/getPrintEditorData';
import {
  getPrintLinks,
  type PrintLinkIds,
  type PrintLinks,
} from '@/database/printJobs/getPrintLinks';
import { listBestSettings, type BestSettings } from '@/database/printJobs/listBestSettings';
import {
  listPrintJobs,
  listPrintJobsByMonth,
  type MonthlyPrintListItem,
  type PrintFilter,
  type PrintListItem,
} from '@/database/printJobs/listPrintJobs';
import {
  useDatabaseQuery,
  useEditorQuery,
  usePagedDatabaseQuery,
  useSetStaleResult,
  type PagedQuery,
} from '@/hooks/useDatabaseQuery';

const PRINT_DETAIL_KEY = 'printDetail';

export function usePrintList(filter: PrintFilter): PagedQuery<MonthlyPrintListItem> {
  return usePagedDatabaseQuery(['printList', filter], (database, range) =>
    listPrintJobsByMonth(database, filter, range),
  );
}

export function useRecentPrints(
  filter: PrintFilter,
  limit: number,
): UseQueryResult<PrintListItem[]> {
  return useDatabaseQuery(['recentPrints', filter, limit], database =>
    listPrintJobs(database, filter, { offset: 0, limit }),
  );
}

export function usePrintDetail(printJobId: string): UseQueryResult<PrintDetail | null> {
  return useDatabaseQuery([PRINT_DETAIL_KEY, printJobId], database =>
    getPrintDetail(database, printJobId),
  );
}

/** Returns a function that lets a saved print's screen show it before reading it. */
export function useCachePrintDetail(): (detail: PrintDetail) => void {
  const setStaleResult = useSetStaleResult();
  return detail => setStaleResult([PRINT_DETAIL_KEY, detail.printJob.id], detail);
}

export function usePrintEditorData(
  request: PrintEditorRequest,
): UseQueryResult<PrintEditorData | null> {
  const { clock } = useServices();
  return useEditorQuery(['printEditorData', request], database =>
    getPrintEditorData(database, request, new Date(clock.getTime()).toISOString()),
  );
}

export function usePrintLinks(ids: PrintLinkIds): UseQueryResult<PrintLinks> {
  return useDatabaseQuery(['printLinks', ids], database => getPrintLinks(database, ids), {
    keepsPreviousData: true,
  });
}

export function useBestSettings(spoolId: string): UseQueryResult<BestSettings[]> {
  return useDatabaseQuery(['bestSettings', spoolId], database =>
    listBestSettings(database, spoolId),
  );
}
