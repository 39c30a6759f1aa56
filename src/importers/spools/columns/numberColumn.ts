import { ImportError } from '@/importers/ImportError';
import {
  parseNumberText,
  splitMoneyCell,
  splitWeightCell,
  type DecimalSeparator,
  type NumberCell,
  type WeightUnit,
} from '@/importers/spools/cells/numberCell';
import type { ColumnReader, ImportContext } from '@/importers/spools/ImportContext';
import {
  IMPORT_FIELD_LABELS,
  NUMBER_FIELDS,
  WEIGHT_FIELDS,
  type NumberField,
} from '@/importers/spools/importFields';
import { getCell, listColumnCells } from '@/importers/spools/table/InventoryTable';
import { findProvenReading } from './findProvenReading';

const DECIMAL_SEPARATORS: DecimalSeparator[] = ['.', ','];

/** Spoolman writes a decimal point and no trailing zeros. */
const SPOOLMAN_FRACTION_PATTERN = /\.\d*[1-9]$/;

export interface Quantity {
  value: number;
  unit: WeightUnit | null;
}

/** Reads `1,234` as the file's other numbers require, and asks if none of them decides it. */
export function createNumberReader(
  context: ImportContext,
  field: NumberField,
): ColumnReader<Quantity> {
  const label = IMPORT_FIELD_LABELS[field];
  let provenSeparator: DecimalSeparator | null | undefined;

  function chooseSeparator(cell: string, pointValue: number, commaValue: number): DecimalSeparator {
    if (provenSeparator === undefined) {
      provenSeparator = findProvenSeparator(context, field);
    }
    const isSpoolmanFraction =
      context.table.source === 'spoolman' && SPOOLMAN_FRACTION_PATTERN.test(cell);
    return (
      provenSeparator ??
      (isSpoolmanFraction ? '.' : null) ??
      context.questionLog.requireAnswer({
        id: `${field}.decimalSeparator`,
        text: `${label}: how much is “${cell}”?`,
        options: [
          { value: '.', label: describeValue(pointValue) },
          { value: ',', label: describeValue(commaValue) },
        ],
      })
    );
  }

  return row => {
    const cell = getCell(row, context.mapping[field]);
    if (cell === '') {
      return null;
    }
    const { numberText, unit } = splitCell(cell, field);
    const pointValue = parseNumberText(numberText, '.');
    const commaValue = parseNumberText(numberText, ',');
    const isAmbiguous = pointValue !== null && commaValue !== null && pointValue !== commaValue;
    const value =
      isAmbiguous && chooseSeparator(cell, pointValue, commaValue) === ','
        ? commaValue
        : (pointValue ?? commaValue);
    if (value === null) {
      throw new ImportError(`${label}: “${cell}” isn’t a number.`);
    }
    if (value < 0) {
      throw new ImportError(`${label}: “${cell}” is below 0.`);
    }
    return { value, unit };
  };
}

/** Returns the column's numbers without their units and currency symbols. */
export function listNumberCells(
  { table, mapping }: ImportContext,
  field: NumberField,
): NumberCell[] {
  return listColumnCells(table, mapping[field]).map(cell => splitCell(cell, field));
}

function splitCell(cell: string, field: NumberField): NumberCell {
  return field === 'price' || field === 'pricePerKg' ? splitMoneyCell(cell) : splitWeightCell(cell);
}

function findProvenSeparator(context: ImportContext, field: NumberField): DecimalSeparator | null {
  const findInColumns = (fields: readonly NumberField[]): DecimalSeparator | null =>
    findProvenReading(
      fields.flatMap(name => listNumberCells(context, name)).map(cell => cell.numberText),
      DECIMAL_SEPARATORS,
      parseNumberText,
    );
  // A currency format can differ from the sheet's other numbers, so prices count last.
  return findInColumns([field]) ?? findInColumns(WEIGHT_FIELDS) ?? findInColumns(NUMBER_FIELDS);
}

/** The two readings differ by a factor of 1000, and a separator would be as unclear as the cell. */
function describeValue(value: number): string {
  return Number.isInteger(value) ? String(value) : `About ${Math.round(value)}`;
}
