import { CompiledQuery } from 'kysely';
import type { SqlRow } from '@/services/SqlDriver';
import { buildValuePlaceholders } from './batchStatements';
import type { DatabaseReader } from './Database';
import type { Tables } from './tables';

export interface RowSelection {
  tableName: keyof Tables;
  /** Constants only: they become SQL text. */
  columnNames: readonly string[];
  ids: readonly string[];
}

/**
 * Returns the rows of each of `selections`, read in one statement. Together they may have at most
 * `MAX_PARAMETER_COUNT` ids.
 */
export async function selectFromTables(
  { sql }: DatabaseReader,
  selections: readonly RowSelection[],
): Promise<SqlRow[][]> {
  const columnCount = Math.max(...selections.map(({ columnNames }) => columnNames.length));
  const selects = selections.flatMap((selection, index) =>
    selection.ids.length > 0 ? [buildSelect(selection, index, columnCount)] : [],
  );
  if (selects.length === 0) {
    return selections.map(() => []);
  }
  const parameters = selections.flatMap(({ ids }) => ids);
  const { rows } = await sql.executeQuery<SqlRow>(
    CompiledQuery.raw(selects.join(' union all '), parameters),
  );

  return selections.map(({ columnNames }, selectionIndex) =>
    rows
      .filter(row => row.selectionIndex === selectionIndex)
      .map(row => restoreColumnNames(row, columnNames)),
  );
}

/** Each part of a union needs `columnCount` columns, so they are numbered and padded with nulls. */
function buildSelect(
  { tableName, columnNames, ids }: RowSelection,
  selectionIndex: number,
  columnCount: number,
): string {
  const columns = Array.from(
    { length: columnCount },
    (_, index) => `${columnNames[index] ?? 'null'} as column${index}`,
  );
  return `select ${selectionIndex} as selectionIndex, ${columns.join(',')}
    from ${tableName} where id in ${buildValuePlaceholders(1, ids.length)}`;
}

function restoreColumnNames(row: SqlRow, columnNames: readonly string[]): SqlRow {
  return Object.fromEntries(
    columnNames.map((name, index) => [name, row[`column${index}`] ?? null]),
  );
}
