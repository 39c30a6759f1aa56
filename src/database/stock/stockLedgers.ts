import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { DatabaseReader } from '@/database/Database';
import type { Tables } from '@/database/tables';
import type { LedgerAdjustment, LedgerUsage, StockLedger } from '@/domain/spools/stock';
import { groupBy } from '@/utils/collections';

export interface SpoolLedger extends StockLedger<LedgerUsage & { startedAt: string }> {
  spoolId: string;
}

type SpoolCondition = (builder: ExpressionBuilder<Tables, 'spools'>) => Expression<SqlBool>;

/** Returns the ledger of each spool that meets `condition`, in at most two statements. */
export async function queryStockLedgers(
  { sql }: DatabaseReader,
  condition: SpoolCondition,
): Promise<SpoolLedger[]> {
  const matchingSpools = sql.selectFrom('spools').where(condition);
  const spoolRows = await matchingSpools
    .leftJoin('spoolAdjustments as adjustment', join =>
      join.on('adjustment.id', '=', builder =>
        builder
          .selectFrom('spoolAdjustments')
          .select('spoolAdjustments.id')
          .whereRef('spoolAdjustments.spoolId', '=', 'spools.id')
          .where('spoolAdjustments.deletedAt', 'is', null)
          .orderBy('spoolAdjustments.at', 'desc')
          .orderBy('spoolAdjustments.id', 'desc')
          .limit(1),
      ),
    )
    .select(['spools.id', 'initialWeightG', 'at', 'baselineWeightG', 'includedPrintJobIds'])
    .execute();
  if (spoolRows.length === 0) {
    return [];
  }

  const usageRows = await sql
    .selectFrom('spoolUsages')
    .select(['spoolId', 'printJobId', 'grams', 'recordedAt', 'startedAt'])
    .where('spoolId', 'in', matchingSpools.select('spools.id'))
    .execute();
  const usagesBySpoolId = groupBy(usageRows, usage => usage.spoolId);

  return spoolRows.map(row => ({
    spoolId: row.id,
    initialWeightG: row.initialWeightG,
    usages: usagesBySpoolId.get(row.id) ?? [],
    latestAdjustment: parseAdjustment(row.at, row.baselineWeightG, row.includedPrintJobIds),
  }));
}

export async function getStockLedgers(
  reader: DatabaseReader,
  spoolIds: readonly string[],
): Promise<SpoolLedger[]> {
  if (spoolIds.length === 0) {
    return [];
  }
  return queryStockLedgers(reader, builder => builder('spools.id', 'in', spoolIds));
}

function parseAdjustment(
  at: string | null,
  baselineWeightG: number | null,
  includedIdsJson: string | null,
): LedgerAdjustment | null {
  if (at === null || baselineWeightG === null || includedIdsJson === null) {
    return null;
  }
  return { at, baselineWeightG, includedPrintJobIds: JSON.parse(includedIdsJson) };
}
