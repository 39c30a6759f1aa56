import { z } from 'zod';
import { ImportError } from '@/importers/ImportError';
import { MAX_COLUMN_COUNT, type Table } from './InventoryTable';

/** Spoolman's deepest key is `filament.vendor.extra.<name>`. */
const MAX_NESTING_DEPTH = 3;

const objectSchema = z.record(z.string(), z.unknown());
const objectListSchema = z.array(objectSchema);
const inventorySchema = z.union([
  objectListSchema,
  z.object({ spools: objectListSchema }).transform(inventory => inventory.spools),
]);

/** Reads a list of objects. Nested objects become dotted keys, as in Spoolman's own export. */
export function parseJsonTable(text: string): Table {
  const json = parseJson(text);
  if (objectSchema.safeParse(json).data?.formatVersion !== undefined) {
    throw new ImportError('This is a Nozzlebook backup. Open it with Restore, under Backup.');
  }
  const inventory = inventorySchema.safeParse(json);
  if (!inventory.success) {
    throw new ImportError('This JSON file isn’t a list of spools. Export “Spools” from Spoolman.');
  }

  const records = inventory.data.map(record => new Map(flattenObject(record, '', 0)));
  const headers = [...new Set(records.flatMap(record => [...record.keys()]))];
  if (headers.length > MAX_COLUMN_COUNT) {
    throw new ImportError(`This file has more than ${MAX_COLUMN_COUNT} different fields.`);
  }
  const rows = records.map((record, index) => ({
    line: index + 1,
    cells: headers.map(header => record.get(header) ?? ''),
  }));
  return { headers, rows };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('This JSON file is cut short or damaged. Export it again.');
  }
}

function flattenObject(object: object, prefix: string, depth: number): [string, string][] {
  return Object.entries(object).flatMap(([key, value]: [string, unknown]): [string, string][] => {
    if (typeof value !== 'object' || value === null) {
      return [[prefix + key, String(value ?? '').trim()]];
    }
    if (Array.isArray(value)) {
      return [[prefix + key, value.filter(item => typeof item !== 'object').join(',')]];
    }
    return depth < MAX_NESTING_DEPTH ? flattenObject(value, `${prefix}${key}.`, depth + 1) : [];
  });
}
