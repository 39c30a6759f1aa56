import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlRow, SqlValue } from '@/services/SqlDriver';
import { getDirectory } from '../services/opfs';
import { StatementExecutor } from './StatementExecutor';
import { waitUntilFilesClosed } from './waitUntilFilesClosed';

const POOL_DIRECTORY_NAME = 'database';

// The SAH pool reports every file as locked, so SQLite would never roll back the journal of an
// interrupted commit. WAL recovery does not make that check, and needs exclusive locking here.
// An OPFS write costs far more for the call than for its bytes, so the pages are large.
// A checkpoint follows 16 MiB of WAL. SQLite forgets at a restart which frames it has copied, so
// without the checkpoint here, the first save would copy a long WAL again.
const CONNECTION_PRAGMAS = `
  pragma locking_mode = exclusive;
  pragma page_size = 32768;
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma wal_autocheckpoint = 512;
  pragma temp_store = memory;
  pragma wal_checkpoint(truncate);
`;

// sqlite-wasm warns at each start that its other OPFS VFS, which is not used, is unavailable.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

let executor: StatementExecutor | undefined;

async function openDatabase(namespace: string): Promise<void> {
  const [sqlite] = await Promise.all([
    initializeSqlite(),
    // installOpfsSAHPoolVfs deletes its directory when it cannot open a file in it.
    getDirectory(namespace, POOL_DIRECTORY_NAME).then(waitUntilFilesClosed),
  ]);
  const pool = await sqlite.installOpfsSAHPoolVfs({
    directory: `${namespace}/${POOL_DIRECTORY_NAME}`,
  });
  const database = new pool.OpfsSAHPoolDb('/logbook.sqlite');
  database.exec(CONNECTION_PRAGMAS);
  executor = new StatementExecutor(sqlite, database);
}

function executeStatement(sql: string, parameters: readonly SqlValue[]): SqlRow[] {
  if (!executor) {
    throw new Error('executeStatement was called before openDatabase.');
  }
  return executor.execute(sql, parameters);
}

function closeDatabase(): void {
  executor?.close();
}

const sqliteWorkerApi = { openDatabase, executeStatement, closeDatabase };

export type SqliteWorkerApi = typeof sqliteWorkerApi;

expose(sqliteWorkerApi);
