import { findMaterial } from '@/domain/spools/materialNames';
import { parseHexCodes } from './cells/colorCell';
import { GRAMS_PER_UNIT, splitWeightCell } from './cells/numberCell';
import { assignColumn, type ColumnMapping, type ImportField } from './importFields';
import { findHeaderUnit, matchHeader, normalizeHeader } from './table/headerNames';
import { listColumnCells, type InventoryTable, type Table } from './table/InventoryTable';

const SAMPLE_ROW_COUNT = 100;
const PERCENTAGE_RANK_PENALTY = 10;
const MAX_KILOGRAM_VALUE = 10;
const SPOOL_SIZE_STEP_G = 50;
const MIN_FULL_SPOOL_WEIGHT_G = 450;

/** Recognises the columns that no header names by their cells. */
const CELL_TESTS: [ImportField, (cell: string) => boolean][] = [
  ['material', cell => findMaterial(cell) !== null],
  ['colorHex', cell => cell.startsWith('#') && parseHexCodes(cell) !== null],
];

export function guessColumns(table: InventoryTable): ColumnMapping {
  let mapping = guessFromHeaders(table.headers);
  if (table.source !== 'spreadsheet') {
    return mapping;
  }

  const sample = { ...table, rows: table.rows.slice(0, SAMPLE_ROW_COUNT) };
  for (const [field, testCell] of CELL_TESTS) {
    const index = table.headers.findIndex(
      (_, columnIndex) =>
        !Object.values(mapping).includes(columnIndex) && testColumn(sample, columnIndex, testCell),
    );
    if (mapping[field] === undefined && index >= 0) {
      mapping = assignColumn(mapping, field, index);
    }
  }

  return correctWeightColumns(sample, mapping);
}

function guessFromHeaders(headers: string[]): ColumnMapping {
  const matches = headers
    .flatMap((header, index) => {
      // A percentage is less exact than any weight.
      const penalty = findHeaderUnit(header) === '%' ? PERCENTAGE_RANK_PENALTY : 0;
      return matchHeader(header).map(({ field, rank }) => ({ field, rank: rank + penalty, index }));
    })
    .sort((first, second) => first.rank - second.rank);

  const mapping: ColumnMapping = {};
  for (const { field, index } of matches) {
    if (mapping[field] === undefined && !Object.values(mapping).includes(index)) {
      mapping[field] = index;
    }
  }
  return mapping;
}

/** "Spool weight" and "Weight" mean different things in different sheets. Their values decide. */
function correctWeightColumns(table: Table, mapping: ColumnMapping): ColumnMapping {
  const { netWeightG, tareWeightG, remainingG, usedG } = mapping;
  if (netWeightG === undefined) {
    const holdsFullSpools =
      tareWeightG !== undefined && testColumn(table, tareWeightG, isFullSpoolWeight);
    return holdsFullSpools ? assignColumn(mapping, 'netWeightG', tareWeightG) : mapping;
  }
  const holdsRemainders =
    (remainingG ?? usedG) === undefined &&
    normalizeHeader(table.headers[netWeightG] ?? '') === 'weight' &&
    testColumn(table, netWeightG, isWeighedValue);
  return holdsRemainders ? assignColumn(mapping, 'remainingG', netWeightG) : mapping;
}

/** Returns whether most of the column's non-empty cells pass `testCell`. */
function testColumn(table: Table, index: number, testCell: (cell: string) => boolean): boolean {
  const cells = listColumnCells(table, index);
  return cells.filter(testCell).length > cells.length / 2;
}

function isFullSpoolWeight(cell: string): boolean {
  return estimateGrams(cell) >= MIN_FULL_SPOOL_WEIGHT_G;
}

/** Spools are sold in round sizes. */
function isWeighedValue(cell: string): boolean {
  return estimateGrams(cell) % SPOOL_SIZE_STEP_G > 0;
}

/** Good enough to classify a column. The import itself asks about unclear units. */
function estimateGrams(cell: string): number {
  const value = parseFloat(splitWeightCell(cell).numberText.replace(',', '.'));
  return Math.round(value <= MAX_KILOGRAM_VALUE ? value * GRAMS_PER_UNIT.kg : value);
}
