import type { DatabaseReader } from '@/database/Database';
import { convertRowToRecord } from '@/database/records/recordTables';
import {
  buildSpoolHistory,
  buildWeightSeries,
  type SpoolHistoryEntry,
  type WeightPoint,
} from '@/domain/spools/spoolHistory';
import { getSpoolListItem, type SpoolListItem } from './listSpools';

export interface SpoolDetail {
  spool: SpoolListItem;
  history: SpoolHistoryEntry[];
  weightSeries: WeightPoint[];
}

export async function getSpoolDetail(
  reader: DatabaseReader,
  id: string,
): Promise<SpoolDetail | null> {
  const spool = await getSpoolListItem(reader, id);
  if (spool === null) {
    return null;
  }
  const usages = await reader.sql
    .selectFrom('spoolUsages')
    .innerJoin('printJobs', 'printJobs.id', 'spoolUsages.printJobId')
    .select(({ fn }) => [
      'printJobId',
      'recordedAt',
      'printJobs.startedAt',
      'printJobs.name as printName',
      fn.sum<number>('grams').as('grams'),
    ])
    .where('spoolId', '=', id)
    .groupBy('printJobId')
    .execute();
  const adjustmentRows = await reader.sql
    .selectFrom('spoolAdjustments')
    .selectAll()
    .where('spoolId', '=', id)
    .where('deletedAt', 'is', null)
    .execute();

  const adjustments = adjustmentRows.map(row => convertRowToRecord('spoolAdjustment', row));
  const history = buildSpoolHistory(usages, adjustments);
  return { spool, history, weightSeries: buildWeightSeries(spool.initialWeightG, history, usages) };
}

export async function countSpoolPrints(reader: DatabaseReader, id: string): Promise<number> {
  const { printCount } = await reader.sql
    .selectFrom('spoolUsages')
    .select(({ fn }) => fn.count<number>('printJobId').distinct().as('printCount'))
    .where('spoolId', '=', id)
    .executeTakeFirstOrThrow();
  return printCount;
}
