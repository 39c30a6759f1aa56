import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';
import type { SqlConnection, SqlDriver, SqlRow, SqlValue } from '@/services/SqlDriver';

const DATABASE_NAME = 'nozzlebook.db';
const CALL_TIMEOUT_MS = 30_000;
const BEGIN_OR_COMMIT_PATTERN = /^(begin|commit)\b/i;

/** Settles like `call`, or rejects after `CALL_TIMEOUT_MS`. Always rejects with an `Error`. */
function waitForCall<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`SQLite did not respond within ${CALL_TIMEOUT_MS} ms.`)),
      CALL_TIMEOUT_MS,
    );
    call
      // The library rejects with plain objects.
      .then(resolve, (error?: { message?: string }) => reject(new Error(error?.message)))
      .finally(() => clearTimeout(timer));
  });
}

function openDatabase(): Promise<SQLiteDatabase> {
  // The promise form of openDatabase resolves even when opening fails, so this uses callbacks.
  // The default location is excluded from iOS backups.
  return new Promise((resolve, reject) => {
    SQLite.openDatabase({ name: DATABASE_NAME, location: 'Library' }, resolve, reject);
  });
}

/**
 * Ends the open transaction, if any. It is queued behind a statement that has timed out.
 * `rollback` fails when no transaction is open, so its error is ignored.
 */
async function rollBackTransaction(database: SQLiteDatabase): Promise<void> {
  await waitForCall(database.executeSql('rollback')).catch(() => undefined);
}

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<SqlRow[]> {
  try {
    const [resultSet] = await waitForCall(database.executeSql(sql, [...parameters]));
    return resultSet.rows.raw();
  } catch (error) {
    // Android would nest every later transaction in one left open, and never commit them.
    if (BEGIN_OR_COMMIT_PATTERN.test(sql)) {
      void rollBackTransaction(database);
    }
    throw error;
  }
}

export function createNativeSqlDriver(): SqlDriver {
  SQLite.enablePromise(true);
  return {
    async open(): Promise<SqlConnection> {
      const database = await waitForCall(openDatabase());
      // The native connection outlives a JavaScript reload, along with its open transaction.
      await rollBackTransaction(database);
      return {
        execute: (sql, parameters) => executeStatement(database, sql, parameters),
        async close() {
          // The library refuses to close while a statement is queued, and this is queued last.
          await rollBackTransaction(database);
          await waitForCall(database.close());
        },
      };
    },
  };
}
