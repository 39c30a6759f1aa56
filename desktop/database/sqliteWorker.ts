import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlRow, SqlValue } from '@/services/SqlDriver';
import { getDirectory } from '../services/opfs';
import { waitUntilFilesClosed } from './waitUntilFilesClosed';

const POOL_DIRECTORY_NAME = 'database';

// The SAH pool reports every file as locked, so SQLite would never roll back the journal of an
// interrupted commit. WAL recovery does not make that check, and needs exclusive locking here.
const CONNECTION_PRAGMAS = `
  pragma locking_mode = exclusive;
  pragma journal_mode = wal;
  pragma temp_store = memory;
`;

// sqlite-wasm warns at each start that its other OPFS VFS, which is not used, is unavailable.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

let database: Database | undefined;

async function openDatabase(namespace: string): Promise<void> {
  const [sqlite] = await Promise.all([
    initializeSqlite(),
    // installOpfsSAHPoolVfs deletes its directory when it cannot open a file in it.
    getDirectory(namespace, POOL_DIRECTORY_NAME).then(waitUntilFilesClosed),
  ]);
  const pool = await sqlite.installOpfsSAHPoolVfs({
    directory: `${namespace}/${POOL_DIRECTORY_NAME}`,
  });
  database = new pool.OpfsSAHPoolDb('/logbook.sqlite');
  database.exec(CONNECTION_PRAGMAS);
}

function executeStatement(sql: string, parameters: readonly SqlValue[]): SqlRow[] {
  if (!database) {
    throw new Error('executeStatement was called before openDatabase.');
  }
  const bindings = parameters.length > 0 ? [...parameters] : undefined;
  // The schema has no blob column, and no integer beyond the range of a number.
  return database.selectObjects(sql, bindings) as SqlRow[];
}

function closeDatabase(): void {
  database?.close();
}

const sqliteWorkerApi = { openDatabase, executeStatement, closeDatabase };

export type SqliteWorkerApi = typeof sqliteWorkerApi;

expose(sqliteWorkerApi);
