import { decodeUtf8 } from '@/importers/decodeUtf8';
import { ImportError } from '@/importers/ImportError';
import type { ReadableFile } from '@/services/FilePicker';
import { BYTES_PER_MEGABYTE } from '@/utils/units';
import { matchHeader } from './table/headerNames';
import type { InventoryTable } from './table/InventoryTable';
import { parseCsvTable } from './table/parseCsvTable';
import { parseJsonTable } from './table/parseJsonTable';
import { isSpoolmanTable, resolveSpoolmanTable } from './table/spoolmanTable';

export const MAX_INVENTORY_SIZE_MB = 10;

const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;
const JSON_START_PATTERN = /^\s*(\{|\[\s*[{\]])/;

/** Reads a CSV or JSON inventory. Throws `ImportError` for a file that holds no table. */
export async function readInventoryTable(file: ReadableFile): Promise<InventoryTable> {
  const text = await readText(file);
  const format = /\.json$/i.test(file.name) || JSON_START_PATTERN.test(text) ? 'json' : 'csv';
  const table = format === 'json' ? parseJsonTable(text) : parseCsvTable(text);
  if (table.rows.length === 0) {
    throw new ImportError('This file has no spools in it.');
  }
  if (isSpoolmanTable(table)) {
    return { ...resolveSpoolmanTable(table), format, source: 'spoolman' };
  }
  const hasIdColumn = table.headers.flatMap(matchHeader).some(match => match.field === 'id');
  return { ...table, format, source: hasIdColumn ? 'nozzlebook' : 'spreadsheet' };
}

async function readText(file: ReadableFile): Promise<string> {
  if (WORKBOOK_NAME_PATTERN.test(file.name)) {
    throw new ImportError('This is a workbook. Save it as “CSV UTF-8” and choose that file.');
  }
  if (file.sizeBytes > MAX_INVENTORY_SIZE_MB * BYTES_PER_MEGABYTE) {
    throw new ImportError(`This file is over the ${MAX_INVENTORY_SIZE_MB} MB limit.`);
  }
  const text = decodeUtf8(await file.readRange(0, file.sizeBytes));
  if (text === null || text.includes('\0')) {
    throw new ImportError('This file isn’t UTF-8 text. Save it as “CSV UTF-8” and try again.');
  }
  if (text.trim() === '') {
    throw new ImportError('This file is empty.');
  }
  return text;
}
