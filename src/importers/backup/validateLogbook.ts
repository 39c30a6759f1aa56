import { z } from 'zod';
import { BACKUP_FORMAT_NAME, BACKUP_FORMAT_VERSION, BACKUP_KEYS } from '@/domain/backupFormat';
import { instantSchema } from '@/domain/records/fields';
import { recordMetadataSchema } from '@/domain/records/metadata';
import {
  FIELDS_SCHEMAS,
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
} from '@/domain/records/recordTypes';
import { ImportError } from '@/importers/ImportError';
import { splitIntoChunks, sumBy } from '@/utils/collections';
import {
  createPeriodicYield,
  createProgressCounter,
  type ProgressListener,
} from '@/utils/progress';
import type { Backup, BackupRecords } from './Backup';
import { BACKUP_MESSAGES } from './backupErrors';

const VALIDATION_BATCH_SIZE = 500;

const headerSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT_NAME),
  formatVersion: z.int().min(1),
});

/** Returns the records of a parsed export, or throws `ImportError` at the first invalid one. */
export async function validateLogbook(
  json: unknown,
  onProgress: ProgressListener,
): Promise<Omit<Backup, 'photoReaders'>> {
  const logbook = headerSchema.safeParse(json).data;
  if (!logbook) {
    throw new ImportError(BACKUP_MESSAGES.foreign);
  }
  if (logbook.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new ImportError(BACKUP_MESSAGES.newer);
  }
  const exportedAt = instantSchema.safeParse(logbook.exportedAt).data;
  if (!exportedAt) {
    throw createDamageError('it has no export date');
  }

  const totalCount = sumBy(RECORD_TYPES, type => getList(logbook, type).length);
  const addProgress = createProgressCounter(totalCount, onProgress);
  const records: Partial<Record<RecordType, unknown>> = {};
  for (const type of RECORD_TYPES) {
    records[type] = await validateRecords(type, getList(logbook, type), addProgress);
  }
  return { exportedAt, records: records as BackupRecords };
}

function getList(logbook: Record<string, unknown>, type: RecordType): unknown[] {
  const list = logbook[BACKUP_KEYS[type]];
  if (!Array.isArray(list)) {
    throw createDamageError(`“${BACKUP_KEYS[type]}” is missing`);
  }
  return list;
}

async function validateRecords<Type extends RecordType>(
  type: Type,
  values: unknown[],
  addProgress: (recordCount: number) => void,
): Promise<RecordOf<Type>[]> {
  const schema = compileRecordSchema(type);
  const yieldIfDue = createPeriodicYield();
  const records: RecordOf<Type>[] = [];
  for (const batch of splitIntoChunks(values, VALIDATION_BATCH_SIZE)) {
    for (const value of batch) {
      const result = schema.safeParse(value);
      if (!result.success) {
        const entry = `entry ${records.length + 1} of “${BACKUP_KEYS[type]}”`;
        const fieldPath = result.error.issues[0]?.path.join('.') || 'value';
        throw createDamageError(`${entry} has an invalid ${fieldPath}`);
      }
      records.push(result.data);
    }
    addProgress(batch.length);
    await yieldIfDue();
  }
  if (new Set(records.map(record => record.id)).size < records.length) {
    throw createDamageError(`“${BACKUP_KEYS[type]}” lists an entry twice`);
  }
  return records;
}

/** A compiled schema parses several times faster than an interpreted one. */
function compileRecordSchema<Type extends RecordType>(type: Type): z.ZodType<RecordOf<Type>> {
  const fieldsSchema: z.ZodObject = FIELDS_SCHEMAS[type];
  const schema = fieldsSchema.safeExtend({ ...recordMetadataSchema.shape, deletedAt: z.null() });
  return z.compile(schema as z.ZodType) as z.ZodType<RecordOf<Type>>;
}

function createDamageError(reason: string): ImportError {
  return new ImportError(`This backup is damaged: ${reason}.`);
}
