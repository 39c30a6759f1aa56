import type { ColumnMapping } from './importFields';
import type { QuestionLog } from './questions';
import type { InventoryTable, TableRow } from './table/InventoryTable';

export interface ImportContext {
  table: InventoryTable;
  mapping: ColumnMapping;
  questionLog: QuestionLog;
}

/** Returns null for an empty cell. Throws `ImportError` for an invalid or ambiguous one. */
export type ColumnReader<Value> = (row: TableRow) => Value | null;
