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
import type { PagedQueryDefinition, QueryDefinition } from '@/hooks/queryOptions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function defineSpoolListQuery(filter: SpoolFilter): PagedQueryDefinition<SpoolListItem> {
  return {
    key: ['spoolList', filter],
    readPage: (database, range) => listSpools(database, filter, range),
  };
}

export function defineSpoolTabTotalsQuery(searchText: string): QueryDefinition<SpoolTabTotals> {
  return {
    key: ['spoolTabTotals', searchText],
    read: database => getSpoolTabTotals(database, searchText),
  };
}

export function useLowStockSpools(limit: number): UseQueryResult<SpoolListItem[]> {
  return useDatabaseQuery({
    key: ['lowStockSpools', limit],
    read: database => listLowStockSpools(database, limit),
  });
}

export function defineSpoolDetailQuery(spoolId: string): QueryDefinition<SpoolDetail | null> {
  return { key: ['spoolDetail', spoolId], read: database => getSpoolDetail(database, spoolId) };
}

export function defineAdjustWeightQuery(spoolId: string): QueryDefinition<SpoolWithStock | null> {
  return { key: ['spoolToAdjust', spoolId], read: database => getSpool(database, spoolId) };
}

export function useBrandTareWeights(brand: string): UseQueryResult<number[]> {
  return useDatabaseQuery({
    key: ['brandTareWeights', brand],
    read: database => listBrandTareWeights(database, brand),
  });
}
