import type { UseQueryResult } from '@tanstack/react-query';
import { getSpoolDetail, type SpoolDetail } from '@/database/spools/getSpoolDetail';
import { listBrandTareWeights } from '@/database/spools/getSpoolSuggestions';
import {
  getSpoolTabTotals,
  listLowStockSpools,
  listSpools,
  type SpoolFilter,
  type SpoolListItem,
  type SpoolTabTotals,
} from '@/database/spools/listSpools';
import { getSpool } from '@/database/spools/readSpools';
import type { SpoolWithStock } from '@/domain/records/spool';
import {
  useDatabaseQuery,
  useEditorQuery,
  usePagedDatabaseQuery,
  type PagedQuery,
} from '@/hooks/useDatabaseQuery';

export function useSpoolList(filter: SpoolFilter): PagedQuery<SpoolListItem> {
  return usePagedDatabaseQuery(['spoolList', filter], (database, range) =>
    listSpools(database, filter, range),
  );
}

export function useSpoolTabTotals(searchText: string): UseQueryResult<SpoolTabTotals> {
  return useDatabaseQuery(
    ['spoolTabTotals', searchText],
    database => getSpoolTabTotals(database, searchText),
    { keepsPreviousData: true },
  );
}

export function useLowStockSpools(limit: number): UseQueryResult<SpoolListItem[]> {
  return useDatabaseQuery(['lowStockSpools', limit], database =>
    listLowStockSpools(database, limit),
  );
}

export function useSpoolDetail(spoolId: string): UseQueryResult<SpoolDetail | null> {
  return useDatabaseQuery(['spoolDetail', spoolId], database => getSpoolDetail(database, spoolId));
}

export function useSpoolToAdjust(spoolId: string): UseQueryResult<SpoolWithStock | null> {
  return useEditorQuery(['spoolToAdjust', spoolId], database => getSpool(database, spoolId));
}

export function useBrandTareWeights(brand: string): UseQueryResult<number[]> {
  return useDatabaseQuery(['brandTareWeights', brand], database =>
    listBrandTareWeights(database, brand),
  );
}
