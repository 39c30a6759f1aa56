import { MAX_SPOOL_WEIGHT_G } from '@/domain/records/fields';
import { ImportError } from '@/importers/ImportError';
import {
  GRAMS_PER_UNIT,
  parseNumberText,
  type WeightUnit,
} from '@/importers/spools/cells/numberCell';
import type { ImportContext } from '@/importers/spools/ImportContext';
import { IMPORT_FIELD_LABELS, type WeightField } from '@/importers/spools/importFields';
import type { QuestionOption } from '@/importers/spools/questions';
import { findHeaderUnit } from '@/importers/spools/table/headerNames';
import type { TableRow } from '@/importers/spools/table/InventoryTable';
import { createNumberReader, listNumberCells } from './numberColumn';

const MAX_SPOOL_WEIGHT_KG = MAX_SPOOL_WEIGHT_G / GRAMS_PER_UNIT.kg;
const FULL_PERCENTAGE = 100;

/** Returns grams. `netWeightG` is the base of a percentage, or null where none is allowed. */
export type WeightReader = (row: TableRow, netWeightG: number | null) => number | null;

/** Takes the unit from the cell, then the header, and asks if the values fit more than one. */
export function createWeightReader(context: ImportContext, field: WeightField): WeightReader {
  const { table, mapping, questionLog } = context;
  const label = IMPORT_FIELD_LABELS[field];
  const readNumber = createNumberReader(context, field);
  const headerUnit =
    table.source === 'spoolman' ? 'g' : findHeaderUnit(table.headers[mapping[field] ?? -1] ?? '');
  const columnMaximum = findMaximumWithoutUnit(context, field);

  function chooseUnit(value: number): WeightUnit {
    // A few grams are a normal remainder, but no full spool weighs so little.
    const largestValue = field === 'netWeightG' ? value : Math.max(value, columnMaximum);
    const options: QuestionOption<WeightUnit>[] = [{ value: 'g', label: `${value} g` }];
    if (largestValue <= MAX_SPOOL_WEIGHT_KG) {
      options.push({ value: 'kg', label: `${value} kg` });
    }
    if (field === 'remainingG' && largestValue <= FULL_PERCENTAGE) {
      options.push({ value: '%', label: `${value}${columnMaximum <= 1 ? ' of the spool' : '%'}` });
    }
    if (options.length === 1 || value === 0) {
      return 'g';
    }
    const text = `${label}: what does “${value}” mean?`;
    return questionLog.requireAnswer({ id: `${field}.unit`, text, options });
  }

  return (row, netWeightG) => {
    const quantity = readNumber(row);
    if (quantity === null) {
      return null;
    }
    const unit = quantity.unit ?? headerUnit ?? chooseUnit(quantity.value);
    if (unit !== '%') {
      return quantity.value * GRAMS_PER_UNIT[unit];
    }
    if (netWeightG === null) {
      throw new ImportError(`${label}: ${quantity.value}% isn’t a weight.`);
    }
    // A spreadsheet stores 50% as 0.5.
    const isFraction = quantity.unit === null && columnMaximum <= 1;
    return (netWeightG * quantity.value) / (isFraction ? 1 : FULL_PERCENTAGE);
  };
}

/** Reads an ambiguous number at its smaller value, so that it rules no unit out. */
function findMaximumWithoutUnit(context: ImportContext, field: WeightField): number {
  return listNumberCells(context, field)
    .filter(cell => cell.unit === null)
    .map(({ numberText }) => parseNumberText(numberText, numberText.includes(',') ? ',' : '.') ?? 0)
    .reduce((maximum, value) => Math.max(maximum, value), 0);
}
