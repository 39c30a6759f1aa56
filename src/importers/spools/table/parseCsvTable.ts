import Papa from 'papaparse';
import { unescapeFormula } from '@/domain/csvFormula';
import { findMaterial } from '@/domain/spools/materialNames';
import { ImportError } from '@/importers/ImportError';
import { matchHeader } from './headerNames';
import { MAX_COLUMN_COUNT, type Table, type TableRow } from './InventoryTable';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 50_000;
const MIN_KNOWN_HEADER_COUNT = 2;
const TOTAL_LABEL_PATTERN = /^((grand |sub)?totals?|sum(me)?|gesamt)\s*:?$/i;
const RULE_LINE_PATTERN = /^([-=_*~]*|```\w*)$/;
const UNIT_PATTERN = /^[([]?(k?g|grams|lbs?|oz|%|mm?|°?c|[$€£]|eur|usd|gbp|g\/cm[3³]|)[)\]]?$/i;

interface HeaderCandidate {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  knownHeaderCount: number;
  filledCellCount: number;
}

/** Finds the delimiter and the header row, below any title rows, and returns the data rows. */
export function parseCsvTable(fileText: string): Table {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeaderCandidate(text.slice(0, HEADER_SEARCH_LENGTH));
  if (header.filledCellCount > MAX_COLUMN_COUNT) {
    throw new ImportError(`This file has more than ${MAX_COLUMN_COUNT} columns.`);
  }
  const rows = parseRows(text, header.delimiter);

  const isDataRow =
    header.knownHeaderCount < MIN_KNOWN_HEADER_COUNT &&
    header.cells.some(cell => findMaterial(cell) !== null);
  const headers = header.cells.map((cell, index) =>
    isDataRow || cell === '' ? `Column ${index + 1}` : cell,
  );
  const bodyRows = rows.slice(isDataRow ? header.rowIndex : header.rowIndex + 1);
  return mergeUnitsRow({ headers, rows: bodyRows.filter(row => isSpoolRow(row, headers)) });
}

/** Moves a first row that holds only units, such as `g` and `€`, into the headers. */
function mergeUnitsRow(table: Table): Table {
  const [firstRow, ...otherRows] = table.rows;
  if (!firstRow?.cells.every(cell => UNIT_PATTERN.test(cell))) {
    return table;
  }
  const headers = table.headers.map((header, index) =>
    firstRow.cells[index] ? `${header} (${firstRow.cells[index].replace(/[()[\]]/g, '')})` : header,
  );
  return { headers, rows: otherRows };
}

/** Papa's own delimiter detection counts cells, which title rows and decimal commas mislead. */
function findHeaderCandidate(text: string): HeaderCandidate {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT })
      .data.map(cells => cells.map(cleanCell))
      .map((cells, rowIndex) => ({
        delimiter,
        rowIndex,
        cells,
        knownHeaderCount: cells.filter(cell => matchHeader(cell).length > 0).length,
        filledCellCount: cells.filter(cell => cell !== '').length,
      })),
  ).filter(candidate => candidate.filledCellCount > 1);

  const header =
    findFirstMaximum(
      candidates.filter(candidate => candidate.knownHeaderCount >= MIN_KNOWN_HEADER_COUNT),
      candidate => candidate.knownHeaderCount,
    ) ?? findFirstMaximum(candidates, candidate => candidate.filledCellCount);
  if (!header) {
    throw new ImportError(
      'This file has no columns. Save your spreadsheet as CSV, with one spool on each row.',
    );
  }
  return header;
}

function findFirstMaximum<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const maxScore = Math.max(...items.map(getScore));
  return items.find(item => getScore(item) === maxScore);
}

function parseRows(text: string, delimiter: string): TableRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  let nextLine = 1;
  const rows = data.map(cells => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells: cells.map(cleanCell) };
  });

  // After a quoting error, Papa merges the following rows into one cell.
  const [quoteError] = errors;
  if (quoteError) {
    const line = rows[quoteError.row ?? 0]?.line ?? nextLine;
    throw new ImportError(
      `Line ${line} has a quotation mark that isn’t closed. Fix that line, or save the file again.`,
    );
  }
  return rows;
}

function cleanCell(cell: string): string {
  return unescapeFormula(cell.trim());
}

/** Returns false for an empty row, a ruled line, a repeated header and a row of totals. */
function isSpoolRow({ cells }: TableRow, headers: string[]): boolean {
  const firstValue = cells.find(cell => !RULE_LINE_PATTERN.test(cell));
  return (
    firstValue !== undefined &&
    !TOTAL_LABEL_PATTERN.test(firstValue) &&
    !cells.every((cell, index) => cell === '' || cell === headers[index])
  );
}
