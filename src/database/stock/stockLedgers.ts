import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { DatabaseReader } from '@/database/Database';
import type { Tables } from '@/database/tables';
import type { LedgerAdjustment, LedgerUsage, StockLedger } from '@/domain/spools/stock';
import { groupBy } from '@/utils/collections';

export interface SpoolLedger extends StockLedger<LedgerUsage & { startedAt: string }> {
  spoolId: string;
}

type SpoolCondition = (builder: ExpressionBuilder<Tables, 'spools'>) => Expression<SqlBool>;

interface LedgerSpoolRow {
  spoolId: string;
  printJobId: null;
  initialWeightG: number;
  at: string | null;
  baselineWeightG: number | null;
  includedPrintJobIds: string | null;
}

type LedgerUsageRow = SpoolLedger['usages'][number] & { spoolId: string };

/** Returns the ledger of each spool that meets `condition`, in one statement. */
export async function queryStockLedgers(
  reader: DatabaseReader,
  condition: SpoolCondition,
): Promise<SpoolLedger[]> {
  const matchingIds = reader.sql.selectFrom('spools').select('spools.id').where(condition);
  const query = sql<LedgerSpoolRow | LedgerUsageRow>`
    select spools.id as spoolId, initialWeightG, at, baselineWeightG, includedPrintJobIds,
      null as printJobId, null as grams, null as recordedAt, null as startedAt
    from spools left join spoolAdjustments as adjustment on adjustment.id = (
      select id from spoolAdjustments where spoolId = spools.id and deletedAt is null
      order by at desc, id desc limit 1)
    where spools.id in ${matchingIds}
    union all
    select spoolId, null, null, null, null, printJobId, grams, recordedAt, startedAt
    from spoolUsages where spoolId in ${matchingIds}`;
  const { rows } = await query.execute(reader.sql);
  const usageRows = rows.filter(row => row.printJobId !== null);
  const usagesBySpoolId = groupBy(usageRows, usage => usage.spoolId);

  return rows
    .filter(row => row.printJobId === null)
    .map(row => ({
      spoolId: row.spoolId,
      initialWeightG: row.initialWeightG,
      usages: usagesBySpoolId.get(row.spoolId) ?? [],
      latestAdjustment: parseAdjustment(row),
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

function parseAdjustment({
  at,
  baselineWeightG,
  includedPrintJobIds,
}: LedgerSpoolRow): LedgerAdjustment | null {
  if (at === null || baselineWeightG === null || includedPrintJobIds === null) {
    return null;
  }
  return { at, baselineWeightG, includedPrintJobIds: JSON.parse(includedPrintJobIds) };
}
