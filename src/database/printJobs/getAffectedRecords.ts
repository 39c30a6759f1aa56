import type { DatabaseReader } from '@/database/Database';
import { convertRowToRecord, FIELD_NAMES, TABLE_NAMES } from '@/database/records/recordTables';
import { selectFromTables, type RowSelection } from '@/database/selectFromTables';
import type { RowOf, Tables } from '@/database/tables';
import type { Photo } from '@/domain/records/photo';
import type { PrintJob } from '@/domain/records/printJob';
import type { RecordOf, RecordType } from '@/domain/records/recordTypes';
import type { Todo } from '@/domain/records/todo';
import type { SqlRow } from '@/services/SqlDriver';

const STOCK_COLUMN_NAMES = ['id', 'remainingG', 'lastEntryAt'] as const;

export type StockRow = Pick<Tables['spools'], (typeof STOCK_COLUMN_NAMES)[number]>;

interface AffectedIds {
  printJobId?: string;
  todoId?: string | null;
  photoIds?: readonly string[];
  spoolIds: readonly string[];
}

/** The records include tombstones. */
interface AffectedRecords {
  printJob: PrintJob | undefined;
  todo: Todo | undefined;
  photos: Photo[];
  stockRows: StockRow[];
}

/** Reads what the write of a print depends on, in one statement. */
export async function getAffectedRecords(
  reader: DatabaseReader,
  { printJobId, todoId, photoIds = [], spoolIds }: AffectedIds,
): Promise<AffectedRecords> {
  const [printJobRows, todoRows, photoRows, stockRows] = await selectFromTables(reader, [
    buildSelection('printJob', printJobId ? [printJobId] : []),
    buildSelection('todo', todoId ? [todoId] : []),
    buildSelection('photo', photoIds),
    { tableName: 'spools', columnNames: STOCK_COLUMN_NAMES, ids: spoolIds },
  ]);
  return {
    printJob: convertRows('printJob', printJobRows)[0],
    todo: convertRows('todo', todoRows)[0],
    photos: convertRows('photo', photoRows),
    stockRows: stockRows as StockRow[],
  };
}

function buildSelection(type: RecordType, ids: readonly string[]): RowSelection {
  return { tableName: TABLE_NAMES[type], columnNames: FIELD_NAMES[type], ids };
}

function convertRows<Type extends RecordType>(type: Type, rows: SqlRow[] = []): RecordOf<Type>[] {
  return rows.map(row => convertRowToRecord(type, row as RowOf<Type>));
}
