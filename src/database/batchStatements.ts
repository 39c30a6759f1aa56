import { CompiledQuery } from 'kysely';
import type { SqlRow } from '@/services/SqlDriver';
import { splitIntoChunks } from '@/utils/collections';
import type { WriteTransaction } from './Database';
import type { Tables } from './tables';

/** SQLite's limit before 3.32. */
export const MAX_PARAMETER_COUNT = 999;

/** Leaves room for a statement's other parameters beside an `in (…)` list. */
export const ID_CHUNK_SIZE = 900;

/** Longer statements save little, and their text rarely repeats, so each is prepared anew. */
const MAX_ROWS_PER_STATEMENT = 1000;

/** Returns `(?,?),(?,?)` for 2 rows of 2 columns. */
export function buildValuePlaceholders(rowCount: number, columnCount: number): string {
  const rowPlaceholder = `(${Array(columnCount).fill('?').join(',')})`;
  return Array(rowCount).fill(rowPlaceholder).join(',');
}

/**
 * Inserts `rows`, whose primary keys do not exist yet. With `or fail`, SQLite keeps no journal for
 * undoing the statement alone, which would copy every page that it changes. An error rolls back the
 * whole transaction anyway.
 */
export function insertRows<TableName extends keyof Tables>(
  transaction: WriteTransaction,
  tableName: TableName,
  rows: readonly Partial<Tables[TableName]>[],
): Promise<void> {
  return executeInsert(transaction, `insert or fail into ${tableName}`, rows as readonly SqlRow[]);
}

/** Inserts `rows`, and updates a row whose `keyColumns` exist already. */
export function upsertRows<TableName extends keyof Tables>(
  transaction: WriteTransaction,
  tableName: TableName,
  keyColumns: readonly (keyof Tables[TableName] & string)[],
  rows: readonly Partial<Tables[TableName]>[],
): Promise<void> {
  const assignments = Object.keys(rows[0] ?? {})
    .filter(column => !keyColumns.some(keyColumn => keyColumn === column))
    .map(column => `${column} = excluded.${column}`);
  const suffix = `on conflict (${keyColumns.join(',')}) do update set ${assignments.join(',')}`;
  return executeInsert(transaction, `insert into ${tableName}`, rows as readonly SqlRow[], suffix);
}

/**
 * Writes `rows`, which all have the same keys, in as few statements as the limits allow. The SQL is
 * built as text because Kysely's builder allocates a node for every value, which dominates a
 * restore on Hermes.
 */
async function executeInsert(
  { sql, maxParameterCount }: WriteTransaction,
  prefix: string,
  rows: readonly SqlRow[],
  suffix = '',
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const columns = Object.keys(firstRow);
  const maxRowCount = Math.floor(maxParameterCount / columns.length);
  for (const chunk of splitIntoChunks(rows, Math.min(maxRowCount, MAX_ROWS_PER_STATEMENT))) {
    const placeholders = buildValuePlaceholders(chunk.length, columns.length);
    const statement = `${prefix} (${columns.join(',')}) values ${placeholders} ${suffix}`;
    await sql.executeQuery(CompiledQuery.raw(statement, listValues(chunk, columns)));
  }
}

/** Plain loops, because `flatMap` takes several times as long on a restore's half a million values. */
function listValues(rows: readonly SqlRow[], columns: readonly string[]): unknown[] {
  const values: unknown[] = [];
  for (const row of rows) {
    for (const column of columns) {
      values.push(row[column]);
    }
  }
  return values;
}

/** Runs `query` for each chunk of `ids` and concatenates the rows. No ids, no statement. */
export async function queryInChunks<Row>(
  ids: readonly string[],
  query: (chunk: string[]) => Promise<Row[]>,
): Promise<Row[]> {
  const pages: Row[][] = [];
  for (const chunk of splitIntoChunks(ids, ID_CHUNK_SIZE)) {
    pages.push(await query(chunk));
  }
  return pages.flat();
}
