import { CompiledQuery, Kysely } from 'kysely';
import type { Clock } from '@/services/Clock';
import type { SqlDriver } from '@/services/SqlDriver';
import { ListenerList } from '@/utils/ListenerList';
import { MAX_PARAMETER_COUNT, upsertRows } from './batchStatements';
import type { CommitEvent, Database, WriteTransaction } from './Database';
import { migrateDatabase } from './migrations/migrateDatabase';
import { createSqlDialect } from './sqlDialect';
import { refreshStaleStock } from './stock/refreshStaleStock';
import type { OutboxRow, Tables } from './tables';

/** Up to 32 MiB, which holds 10,000 prints. The default of 2 MiB makes a restore reread its pages. */
const CACHE_SIZE_PRAGMA = 'pragma cache_size = -32768';

export interface DatabaseOptions {
  sqlDriver: SqlDriver;
  clock: Clock;
  /** Read at each write, to decide whether the free caps apply. */
  getIsPro: () => boolean;
}

/** Opens and migrates the device database. A failure rejects and leaves the file as it was. */
export async function openDatabase(options: DatabaseOptions): Promise<Database> {
  const connection = await options.sqlDriver.open();
  const { maxParameterCount = MAX_PARAMETER_COUNT } = connection;
  const sql = new Kysely<Tables>({ dialect: createSqlDialect(connection) });
  try {
    await sql.executeQuery(CompiledQuery.raw(CACHE_SIZE_PRAGMA));
    await migrateDatabase(sql);
    const syncState = await sql.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
    return createDatabase(sql, options, syncState.clockOffsetMs, maxParameterCount);
  } catch (error) {
    await sql.destroy();
    throw error;
  }
}

function createDatabase(
  sql: Kysely<Tables>,
  { clock, getIsPro }: DatabaseOptions,
  storedClockOffsetMs: number,
  maxParameterCount: number,
): Database {
  const listeners = new ListenerList<CommitEvent>();
  let clockOffsetMs = storedClockOffsetMs;

  return {
    sql,

    async write(work, { shouldNotify = () => true } = {}) {
      const outboxRows: OutboxRow[] = [];
      const result = await sql.transaction().execute(async transactionSql => {
        const transaction: WriteTransaction = {
          sql: transactionSql,
          now: new Date(clock.getTime() + clockOffsetMs).toISOString(),
          isPro: getIsPro(),
          maxParameterCount,
          outboxRows,
        };
        const workResult = await work(transaction);
        await upsertRows(transaction, 'outbox', ['type', 'id'], outboxRows);
        await refreshStaleStock(transaction);
        return workResult;
      });
      if (shouldNotify(result)) {
        listeners.notifyAll({ hasLocalChanges: outboxRows.length > 0 });
      }
      return result;
    },

    subscribe: listener => listeners.subscribe(listener),

    async setClockOffset(offsetMs) {
      clockOffsetMs = Math.round(offsetMs);
      await sql.updateTable('syncState').set({ clockOffsetMs }).execute();
    },

    close: () => sql.destroy(),
  };
}
