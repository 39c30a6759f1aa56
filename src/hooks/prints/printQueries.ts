import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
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
import type { PagedQueryDefinition, QueryDefinition } from '@/hooks/queryOptions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { Clock } from '@/services/Clock';

export function definePrintListQuery(
  filter: PrintFilter,
): PagedQueryDefinition<MonthlyPrintListItem> {
  return {
    key: ['printList', filter],
    readPage: (database, range) => listPrintJobsByMonth(database, filter, range),
  };
}

export function useRecentPrints(
  filter: PrintFilter,
  limit: number,
): UseQueryResult<PrintListItem[]> {
  return useDatabaseQuery({
    key: ['recentPrints', filter, limit],
    read: database => listPrintJobs(database, filter, { offset: 0, limit }),
  });
}

export function definePrintDetailQuery(printJobId: string): QueryDefinition<PrintDetail | null> {
  return {
    key: ['printDetail', printJobId],
    read: database => getPrintDetail(database, printJobId),
  };
}

export function definePrintEditorQuery(
  request: PrintEditorRequest,
  clock: Clock,
): QueryDefinition<PrintEditorData | null> {
  return {
    key: ['printEditorData', request],
    read: database =>
      getPrintEditorData(database, request, new Date(clock.getTime()).toISOString()),
  };
}

export function usePrintLinks(
  ids: PrintLinkIds,
  initialData?: PrintLinks,
): UseQueryResult<PrintLinks> {
  // Without it, the stale result of an earlier editor would be shown instead of `initialData`.
  const callerId = useId();
  return useDatabaseQuery(
    { key: ['printLinks', callerId, ids], read: database => getPrintLinks(database, ids) },
    { keepsPreviousData: true, initialData },
  );
}

export function useBestSettings(spoolId: string): UseQueryResult<BestSettings[]> {
  return useDatabaseQuery({
    key: ['bestSettings', spoolId],
    read: database => listBestSettings(database, spoolId),
  });
}
