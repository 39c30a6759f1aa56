import type { RowOf, Tables } from '@/database/tables';
import { recordMetadataSchema } from '@/domain/records/metadata';
import {
  FIELDS_SCHEMAS,
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
} from '@/domain/records/recordTypes';
import { getColorHexes, getMaterialName } from '@/domain/spools/spoolLabel';
import { sumGrams } from '@/domain/spools/stock';
import type { SqlRow, SqlValue } from '@/services/SqlDriver';
import { createTemplate } from '@/utils/collections';
import { roundGrams } from '@/utils/rounding';
import { normalizeSearchText } from '@/utils/searchText';

export const TABLE_NAMES = {
  costSettings: 'costSettings',
  printer: 'printers',
  spool: 'spools',
  project: 'projects',
  todo: 'todos',
  printJob: 'printJobs',
  spoolAdjustment: 'spoolAdjustments',
  maintenance: 'maintenances',
  photo: 'photos',
} as const satisfies Record<RecordType, keyof Tables>;

const BOOLEAN_FIELDS = new Set(['archived']);
const JSON_FIELDS = new Set(['extraColorHexes', 'includedPrintJobIds', 'usages', 'rates']);

export const FIELD_NAMES = Object.fromEntries(
  RECORD_TYPES.map(type => [
    type,
    Object.keys({ ...recordMetadataSchema.shape, ...FIELDS_SCHEMAS[type].shape }),
  ]),
) as Record<RecordType, string[]>;

const RECORD_TEMPLATES = Object.fromEntries(
  RECORD_TYPES.map(type => [type, createTemplate(FIELD_NAMES[type])]),
);

function joinSearchText(...parts: (string | null)[]): string {
  return normalizeSearchText(parts.join(' '));
}

/** Columns that are derived from one record, stay on the device, and exist for queries. */
const LOCAL_COLUMN_BUILDERS: { [Type in RecordType]?: (record: RecordOf<Type>) => SqlRow } = {
  spool: spool => ({
    searchText: joinSearchText(
      spool.colorName,
      spool.brand,
      spool.material,
      spool.materialVariant,
      spool.location,
      `#${spool.spoolNumber}`,
    ),
    // Spools with the same key hold the same filament, so one is a spare for another.
    filamentKey: joinSearchText(
      spool.brand,
      getMaterialName(spool),
      spool.colorName,
      ...getColorHexes(spool),
    ),
  }),
  printJob: printJob => ({
    searchText: joinSearchText(printJob.name),
    totalGrams: roundGrams(sumGrams(printJob.usages)),
  }),
  project: project => ({ searchText: joinSearchText(project.name) }),
  todo: todo => ({ searchText: joinSearchText(todo.title, todo.recipient, todo.modelRef) }),
};

export function convertRecordToRow<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type>,
): RowOf<Type> {
  const values: Record<string, unknown> = record;
  const row: SqlRow = { ...RECORD_TEMPLATES[type] };
  for (const field of FIELD_NAMES[type]) {
    if (JSON_FIELDS.has(field)) {
      row[field] = JSON.stringify(values[field]);
    } else {
      row[field] = BOOLEAN_FIELDS.has(field) ? Number(values[field]) : (values[field] as SqlValue);
    }
  }
  return Object.assign(row, LOCAL_COLUMN_BUILDERS[type]?.(record)) as RowOf<Type>;
}

/** Returns the record in `row`, without the row's local columns. */
export function convertRowToRecord<Type extends RecordType>(
  type: Type,
  row: RowOf<Type>,
): RecordOf<Type> {
  const columns: Record<string, unknown> = row;
  const record: Record<string, unknown> = { ...RECORD_TEMPLATES[type] };
  for (const field of FIELD_NAMES[type]) {
    if (JSON_FIELDS.has(field)) {
      record[field] = JSON.parse(columns[field] as string);
    } else {
      record[field] = BOOLEAN_FIELDS.has(field) ? columns[field] === 1 : columns[field];
    }
  }
  return record as RecordOf<Type>;
}
