import { wrap } from 'comlink';
import type { SqlConnection, SqlDriver } from '@/services/SqlDriver';
import type { SqliteWorkerApi } from './sqliteWorker';

/** SQLite's own limit. Each statement is a round trip to the worker, so a restore uses few. */
const MAX_PARAMETER_COUNT = 32_766;

async function connectToWorker(namespace: string): Promise<SqlConnection> {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' });
  const workerApi = wrap<SqliteWorkerApi>(worker);

  try {
    await new Promise<void>((resolve, reject) => {
      worker.addEventListener('error', () => reject(new Error('The SQLite worker did not load.')));
      workerApi.openDatabase(namespace).then(resolve, reject);
    });
  } catch (error) {
    worker.terminate();
    throw error;
  }

  return {
    maxParameterCount: MAX_PARAMETER_COUNT,
    execute: (sql, parameters) => workerApi.executeStatement(sql, parameters),
    async close() {
      await workerApi.closeDatabase();
      worker.terminate();
    },
  };
}

/**
 * Returns a driver for the SQLite database of `namespace`. The caller must hold that namespace's
 * lock. The first connection starts at once, so that it opens while the UI is still loading.
 */
export function createOpfsSqlDriver(namespace: string): SqlDriver {
  let preloadedConnection: Promise<SqlConnection> | null = connectToWorker(namespace);
  // The first `open` call reports this rejection.
  preloadedConnection.catch(() => undefined);

  return {
    open() {
      const connection = preloadedConnection ?? connectToWorker(namespace);
      preloadedConnection = null;
      return connection;
    },
  };
}
