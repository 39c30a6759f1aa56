import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { FORMULA_PATTERN } from '@/domain/csvFormula';

export type CsvCell = string | number | null;
export type CsvColumn<Item> = [header: string, getCell: (item: Item) => CsvCell];

export interface CsvEncoder<Item> {
  header: Uint8Array;
  encodeRows: (items: readonly Item[]) => Uint8Array;
}

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/** Where the decimal separator is a comma, spreadsheets expect semicolons between cells. */
export function createCsvEncoder<Item>(
  columns: readonly CsvColumn<Item>[],
  decimalSeparator: string,
): CsvEncoder<Item> {
  const hasDecimalComma = decimalSeparator === ',';
  // Papa's default pattern misses text that has a line break or leading spaces.
  const config = { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PATTERN };
  const formatLines = (rows: CsvCell[][]): string =>
    rows.length === 0 ? '' : Papa.unparse(rows, { ...config, newline: LINE_END }) + LINE_END;
  const formatCell = (cell: CsvCell): CsvCell =>
    hasDecimalComma && typeof cell === 'number' ? String(cell).replace('.', ',') : cell;

  return {
    header: strToU8(BYTE_ORDER_MARK + formatLines([columns.map(([header]) => header)])),
    encodeRows: items =>
      strToU8(
        formatLines(items.map(item => columns.map(([, getCell]) => formatCell(getCell(item))))),
      ),
  };
}
