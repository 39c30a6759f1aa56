import { findMaterial } from '@/domain/materialNames';
import { parseHexCodes } from './cells/colorCell';
import { GRAMS_PER_UNIT, splitWeightCell } from './cells/numberCell';
import { assignColumn, type ColumnMapping, type ImportField } from './importFields';
import { matchHeader } from './table/headerNames';
import { listColumnCells, type InventoryTable, type Table } from './table/InventoryTable';

const SAMPLE_ROW_COUNT = 100;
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

  // "Spool weight" names the empty spool in some sheets and its filament in others.
  const { netWeightG, tareWeightG } = mapping;
  if (netWeightG === undefined && tareWeightG !== undefined) {
    if (testColumn(sample, tareWeightG, isFullSpoolWeight)) {
      mapping = assignColumn(mapping, 'netWeightG', tareWeightG);
    }
  }
  return mapping;
}

function guessFromHeaders(headers: string[]): ColumnMapping {
  const matches = headers
    .flatMap((header, index) =>
      matchHeader(header).map(({ field, rank }) => ({ field, rank, index })),
    )
    .sort((left, right) => left.rank - right.rank);

  const mapping: ColumnMapping = {};
  for (const { field, index } of matches) {
    if (mapping[field] === undefined && !Object.values(mapping).includes(index)) {
      mapping[field] = index;
    }
  }
  return mapping;
}

/** Returns whether most of the column's non-empty cells pass `testCell`. */
function testColumn(table: Table, index: number, testCell: (cell: string) => boolean): boolean {
  const cells = listColumnCells(table, index);
  return cells.filter(testCell).length > cells.length / 2;
}

function isFullSpoolWeight(cell: string): boolean {
  const { numberText, unit } = splitWeightCell(cell);
  const gramsPerUnit = unit === 'kg' ? GRAMS_PER_UNIT.kg : GRAMS_PER_UNIT.g;
  const weightG = parseFloat(numberText.replace(',', '.')) * gramsPerUnit;
  // No empty spool weighs a few grams, so such a value is in kilograms.
  return weightG >= MIN_FULL_SPOOL_WEIGHT_G || weightG <= 5;
}
