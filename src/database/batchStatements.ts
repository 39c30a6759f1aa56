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
 * Inserts `rows`, which all have the same keys, in as few statements as the parameter limit
 * allows. A row whose `keyColumns` exist already is updated. The SQL is built as text because
 * Kysely's builder allocates a node for every value, which dominates a restore on Hermes.
 */
export async function upsertRows<TableName extends keyof Tables>(
  { sql, maxParameterCount }: WriteTransaction,
  tableName: TableName,
  keyColumns: readonly (keyof Tables[TableName] & string)[],
  rows: readonly Partial<Tables[TableName]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const columns = Object.keys(firstRow);
  const assignments = columns
    .filter(column => !keyColumns.some(keyColumn => keyColumn === column))
    .map(column => `${column} = excluded.${column}`);
  const prefix = `insert into ${tableName} (${columns.join(',')}) values`;
  const suffix = `on conflict (${keyColumns.join(',')}) do update set ${assignments.join(',')}`;

  const maxRowCount = Math.floor(maxParameterCount / columns.length);
  for (const chunk of splitIntoChunks(rows, Math.min(maxRowCount, MAX_ROWS_PER_STATEMENT))) {
    const placeholders = buildValuePlaceholders(chunk.length, columns.length);
    const parameters = listValues(chunk as SqlRow[], columns);
    await sql.executeQuery(CompiledQuery.raw(`${prefix} ${placeholders} ${suffix}`, parameters));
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
