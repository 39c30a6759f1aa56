import type { Sqlite3Static, WasmPointer } from '@sqlite.org/sqlite-wasm';
import type { SqlRow, SqlValue } from '@/services/SqlDriver';
import { createTemplate } from '@/utils/collections';

/**
 * The C functions in `wasm.exports`. The wrappers in `capi` and `oo1` convert every argument and
 * allocate for every string, which costs more than SQLite's own work on a large batch.
 */
interface SqliteExports {
  sqlite3_bind_null(statement: WasmPointer, position: number): number;
  sqlite3_bind_int(statement: WasmPointer, position: number, value: number): number;
  sqlite3_bind_double(statement: WasmPointer, position: number, value: number): number;
  sqlite3_bind_text(
    statement: WasmPointer,
    position: number,
    text: WasmPointer,
    byteCount: number,
    destructor: number,
  ): number;
  sqlite3_column_type(statement: WasmPointer, index: number): number;
  sqlite3_column_double(statement: WasmPointer, index: number): number;
  sqlite3_column_text(statement: WasmPointer, index: number): WasmPointer;
  sqlite3_column_bytes(statement: WasmPointer, index: number): number;
}

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const MAX_ASCII_CODE = 0x7f;
const MAX_INT32 = 2 ** 31 - 1;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** Binds `value` at the 1-based `position`, and returns SQLite's result code. */
export function bindValue(
  { capi, wasm }: Sqlite3Static,
  statement: WasmPointer,
  position: number,
  value: SqlValue,
): number {
  const sqliteExports: SqliteExports = wasm.exports;
  if (value === null) {
    return sqliteExports.sqlite3_bind_null(statement, position);
  }
  if (typeof value === 'number') {
    return Number.isInteger(value) && Math.abs(value) <= MAX_INT32
      ? sqliteExports.sqlite3_bind_int(statement, position, value)
      : sqliteExports.sqlite3_bind_double(statement, position, value);
  }
  // The extra byte keeps the pointer of an empty string from being null, which would bind NULL.
  const text = wasm.alloc(value.length * MAX_UTF8_BYTES_PER_CODE_UNIT + 1);
  const byteCount = writeUtf8(value, wasm.heap8u(), text);
  return sqliteExports.sqlite3_bind_text(
    statement,
    position,
    text,
    byteCount,
    capi.SQLITE_WASM_DEALLOC,
  );
}

/** Returns the number of bytes written. For ASCII, the loop costs less than a call of `encodeInto`. */
function writeUtf8(value: string, heap: Uint8Array, offset: number): number {
  for (let index = 0; index < value.length; index++) {
    const code = value.charCodeAt(index);
    if (code > MAX_ASCII_CODE) {
      return textEncoder.encodeInto(value, heap.subarray(offset)).written;
    }
    heap[offset + index] = code;
  }
  return value.length;
}

/** Returns a function that reads the current row of `statement`. */
export function createRowReader(
  sqlite: Sqlite3Static,
  statement: WasmPointer,
  columnNames: readonly string[],
): () => SqlRow {
  const template = createTemplate(columnNames);
  return () => {
    const row: SqlRow = { ...template };
    columnNames.forEach((name, index) => (row[name] = readValue(sqlite, statement, index)));
    return row;
  };
}

function readValue({ capi, wasm }: Sqlite3Static, statement: WasmPointer, index: number): SqlValue {
  const sqliteExports: SqliteExports = wasm.exports;
  switch (sqliteExports.sqlite3_column_type(statement, index)) {
    case capi.SQLITE_NULL:
      return null;
    case capi.SQLITE_TEXT: {
      const text = sqliteExports.sqlite3_column_text(statement, index);
      const byteCount = sqliteExports.sqlite3_column_bytes(statement, index);
      return textDecoder.decode(wasm.heap8u().subarray(text, text + byteCount));
    }
    default:
      // The schema has no blob column, and no integer beyond the range of a number.
      return sqliteExports.sqlite3_column_double(statement, index);
  }
}
