export type InventorySource = 'spoolman' | 'nozzlebook' | 'spreadsheet';

export interface TableRow {
  /** The row's first line in a CSV file, or its position in a JSON array. Starts at 1. */
  line: number;
  cells: string[];
}

export interface Table {
  headers: string[];
  rows: TableRow[];
}

export interface InventoryTable extends Table {
  source: InventorySource;
  format: 'csv' | 'json';
}

export const MAX_COLUMN_COUNT = 500;

/** Longer than any valid name or number. It bounds the time that patterns spend on one cell. */
const MAX_VALUE_LENGTH = 200;

/** Spellings of "no value" in spreadsheets and database exports. */
const PLACEHOLDER_PATTERN = /^([-–—?]+|#?n\/?a|\\n|nan|null|none|unknown|tbd)$/i;

/** Returns the cell at `columnIndex`, or '' for an unmapped column or a placeholder. Not for notes. */
export function getCell(row: TableRow, columnIndex: number | undefined): string {
  const cell = columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
  return PLACEHOLDER_PATTERN.test(cell) ? '' : cell.slice(0, MAX_VALUE_LENGTH);
}

/** Returns the non-empty cells of the column at `columnIndex`. */
export function listColumnCells(table: Table, columnIndex: number | undefined): string[] {
  return table.rows.map(row => getCell(row, columnIndex)).filter(cell => cell !== '');
}
