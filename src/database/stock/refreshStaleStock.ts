import { CompiledQuery, sql } from 'kysely';
import { buildValuePlaceholders } from '@/database/batchStatements';
import type { WriteTransaction } from '@/database/Database';
import { calculateRemainingWeight, getLatestEntryInstant } from '@/domain/spools/stock';
import type { SqlValue } from '@/services/SqlDriver';
import { splitIntoChunks } from '@/utils/collections';
import { queryStockLedgers, type SpoolLedger } from './stockLedgers';

/** Each spool scans its statement's `values` list, so short lists are faster than full ones. */
const SPOOLS_PER_STATEMENT = 100;
const CACHE_COLUMN_COUNT = 4;

/** Recalculates the cached stock of every spool that a trigger marked as stale. */
export async function refreshStaleStock(transaction: WriteTransaction): Promise<void> {
  // The literal lets SQLite use the partial index staleSpools.
  const ledgers = await queryStockLedgers(transaction, builder =>
    builder('spools.isStockStale', '=', sql.lit(1)),
  );
  for (const chunk of splitIntoChunks(ledgers, SPOOLS_PER_STATEMENT)) {
    const statement = `update spools
      set (remainingG, lastUsedAt, lastEntryAt, isStockStale) = (
        select column2, column3, column4, 0
        from (values ${buildValuePlaceholders(chunk.length, CACHE_COLUMN_COUNT)})
        where column1 = spools.id)
      where id in ${buildValuePlaceholders(1, chunk.length)}`;
    const parameters = [...chunk.flatMap(buildCacheValues), ...chunk.map(({ spoolId }) => spoolId)];
    await transaction.sql.executeQuery(CompiledQuery.raw(statement, parameters));
  }
}

function buildCacheValues(ledger: SpoolLedger): SqlValue[] {
  const startInstants = ledger.usages.map(usage => usage.startedAt);
  const lastUsedAt = startInstants.sort().pop() ?? null;
  return [
    ledger.spoolId,
    calculateRemainingWeight(ledger),
    lastUsedAt,
    getLatestEntryInstant(ledger),
  ];
}
