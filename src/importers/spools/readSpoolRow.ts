import { z } from 'zod';
import {
  DEFAULT_LOW_THRESHOLD_G,
  spoolFieldsSchema,
  spoolLabelSchema,
  type SpoolFields,
} from '@/domain/records/spool';
import { findMaterial } from '@/domain/spools/materialNames';
import { ImportError } from '@/importers/ImportError';
import { roundHalfUp } from '@/utils/rounding';
import { GRAMS_PER_KILOGRAM } from '@/utils/units';
import { parseColor } from './cells/colorCell';
import { parseMaterial } from './cells/materialCell';
import { createDateReader } from './columns/dateColumn';
import { createNumberReader } from './columns/numberColumn';
import { createStockReader } from './columns/stockColumns';
import { createWeightReader } from './columns/weightColumn';
import type { ImportContext } from './ImportContext';
import { IMPORT_FIELD_LABELS, type ImportField } from './importFields';
import { getCell, type TableRow } from './table/InventoryTable';

const MAX_ROW_QUANTITY = 100;
const UNKNOWN_BRAND = 'Unknown brand';
const PRICE_FRACTION_DIGITS = 2;
const TRUE_PATTERN = /^(true|t|yes|y|1(\.0)?|x|✓|archived|ja|wahr|oui|vrai|sí|si)$/i;
const FALSE_PATTERN = /^(|false|f|no|n|0(\.0)?|active|nein|falsch|non|faux)$/i;

const ISSUE_LABELS: Partial<Record<PropertyKey, string>> = {
  ...IMPORT_FIELD_LABELS,
  initialWeightG: IMPORT_FIELD_LABELS.remainingG,
};

const importedFieldsSchema = spoolFieldsSchema.extend({
  spoolNumber: spoolLabelSchema.shape.spoolNumber.nullable(),
});

export interface InventoryRow {
  line: number;
  fields: Omit<SpoolFields, 'spoolNumber'> & { spoolNumber: number | null };
  quantity: number;
  /** The text that identifies the spool in its file: this app's id, a number or a label. */
  sourceId: string | null;
  /** Values that were missing or unreadable, and what took their place. */
  warnings: string[];
}

/** Returns a function that reads one row, or throws `ImportError` with the row's problem. */
export function createSpoolRowReader(context: ImportContext): (row: TableRow) => InventoryRow {
  const { table, mapping } = context;
  const fieldsSchema = z.compile(importedFieldsSchema);
  const readStock = createStockReader(context);
  const readLowThreshold = createWeightReader(context, 'lowThresholdG');
  const readPrice = createPriceReader(context);
  const readDate = createDateReader(context);

  return row => {
    const getText = (field: ImportField): string => getCell(row, mapping[field]);
    if (row.cells.slice(table.headers.length).some(Boolean)) {
      throw new ImportError('More cells than columns. Put quotes around values with a separator.');
    }
    if (row.cells.filter(Boolean).length === 1) {
      throw new ImportError('Only one cell is filled in, so this looks like a heading.');
    }
    if (!getText('material') && !getText('colorName') && !getText('brand')) {
      throw new ImportError('No brand, material or colour.');
    }

    const { netWeightG, remainingG, tareWeightG } = readStock(row);
    const price = readPrice(row, netWeightG);
    const purchasedOn = readDate(row);
    const { color, warning: colorWarning } = parseColor(getText('colorName'), getText('colorHex'));
    const materialText = getText('material') || findMaterial(getText('colorName'));
    const spoolNumber = parseSpoolNumber(getText('spoolNumber'));
    const unreadableDate = purchasedOn === null && getText('purchasedOn');
    const spoolLabel = spoolNumber === null && getText('spoolNumber');
    const notes = [
      row.cells[mapping.notes ?? -1],
      spoolLabel && `Label: ${spoolLabel}`,
      unreadableDate && `Bought: ${unreadableDate}`,
    ];

    const fields = validateFields(fieldsSchema, {
      spoolNumber,
      brand: getText('brand') || UNKNOWN_BRAND,
      ...parseMaterial(materialText ?? '', getText('materialVariant')),
      ...(table.source === 'nozzlebook' && { materialVariant: getText('materialVariant') || null }),
      ...color,
      netWeightG,
      initialWeightG: remainingG ?? netWeightG,
      tareWeightG,
      lowThresholdG: readLowThreshold(row, netWeightG) ?? DEFAULT_LOW_THRESHOLD_G,
      price: price ?? 0,
      purchasedOn,
      location: getText('location') || null,
      notes: notes.filter(Boolean).join('\n') || null,
      archived: parseArchived(getText('archived')),
    });
    const warnings = [
      !materialText && 'No material, so it is listed as Other.',
      colorWarning,
      remainingG === null &&
        mapping.remainingG !== undefined &&
        'No remaining weight, so it counts as full.',
      price === null && mapping.price !== undefined && 'No price, so it counts as free.',
      unreadableDate && `“${unreadableDate}” isn’t a date, so it goes in the notes.`,
    ];
    return {
      line: row.line,
      fields,
      quantity: parseQuantity(getText('quantity')),
      sourceId: getText('id') || String(spoolNumber ?? spoolLabel) || null,
      warnings: warnings.flatMap(warning => warning || []),
    };
  };
}

function createPriceReader(
  context: ImportContext,
): (row: TableRow, netWeightG: number) => number | null {
  const readPrice = createNumberReader(context, 'price');
  const readPricePerKg = createNumberReader(context, 'pricePerKg');
  return (row, netWeightG) => {
    const price = readPrice(row);
    if (price) {
      return price.value;
    }
    const pricePerKg = readPricePerKg(row);
    const netWeightKg = netWeightG / GRAMS_PER_KILOGRAM;
    return pricePerKg && roundHalfUp(pricePerKg.value * netWeightKg, PRICE_FRACTION_DIGITS);
  };
}

function validateFields(schema: z.ZodType, fields: InventoryRow['fields']): InventoryRow['fields'] {
  const issue = schema.safeParse(fields).error?.issues[0];
  if (issue) {
    throw new ImportError(`${ISSUE_LABELS[issue.path[0] ?? '']}: ${issue.message}.`);
  }
  return fields;
}

function parseSpoolNumber(cell: string): number | null {
  return Number(/^#?(\d{1,9})([.,]0+)?$/.exec(cell)?.[1]) || null;
}

function parseQuantity(cell: string): number {
  const quantity = cell === '' ? 1 : Number(cell.replace(/^x|x$/i, '').replace(/,0{1,2}$/, ''));
  if (!Number.isInteger(quantity) || quantity < 1 || quantity > MAX_ROW_QUANTITY) {
    throw new ImportError(
      `Quantity: “${cell}” isn’t a whole number from 1 to ${MAX_ROW_QUANTITY}.`,
    );
  }
  return quantity;
}

function parseArchived(cell: string): boolean {
  if (!TRUE_PATTERN.test(cell) && !FALSE_PATTERN.test(cell)) {
    throw new ImportError(`Archived: “${cell}” isn’t yes or no.`);
  }
  return TRUE_PATTERN.test(cell);
}
