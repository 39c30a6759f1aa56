/** What a column of an inventory can hold, with its name on screen, in the order shown. */
export const IMPORT_FIELD_LABELS = {
  brand: 'Brand',
  material: 'Material',
  colorName: 'Colour',
  netWeightG: 'Net weight',
  remainingG: 'Remaining',
  price: 'Price',
  spoolNumber: 'Spool number',
  materialVariant: 'Variant',
  colorHex: 'Colour hex',
  usedG: 'Used',
  tareWeightG: 'Empty spool',
  lowThresholdG: 'Low at',
  pricePerKg: 'Price per kg',
  purchasedOn: 'Purchase date',
  location: 'Location',
  quantity: 'Quantity',
  archived: 'Archived',
  notes: 'Notes',
  id: 'Nozzlebook ID',
} as const;

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];

export const WEIGHT_FIELDS = [
  'netWeightG',
  'remainingG',
  'usedG',
  'tareWeightG',
  'lowThresholdG',
] as const;
export const NUMBER_FIELDS = [...WEIGHT_FIELDS, 'price', 'pricePerKg'] as const;

export type WeightField = (typeof WEIGHT_FIELDS)[number];
export type NumberField = (typeof NUMBER_FIELDS)[number];

/** The column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** Returns `mapping` with `field` read from `columnIndex`. A column holds one field at most. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  columnIndex: number | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(
    ([otherField, otherIndex]) => otherField !== field && otherIndex !== columnIndex,
  );
  return Object.fromEntries(
    columnIndex === null ? otherEntries : [...otherEntries, [field, columnIndex]],
  );
}

/** Returns the main fields that `mapping` has no column for, directly or through a substitute. */
export function listMissingFields(mapping: ColumnMapping): ImportField[] {
  const fieldGroups: [ImportField, ...ImportField[]][] = [
    ['brand'],
    ['material'],
    ['colorName', 'colorHex'],
    ['netWeightG'],
    ['remainingG', 'usedG'],
    ['price', 'pricePerKg'],
  ];
  return fieldGroups
    .filter(fields => fields.every(field => mapping[field] === undefined))
    .map(([field]) => field);
}
