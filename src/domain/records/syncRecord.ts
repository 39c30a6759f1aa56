import { z } from 'zod';
import { recordMetadataSchema, type RecordMetadata } from './metadata';
import {
  FIELDS_SCHEMAS,
  RECORD_TYPES,
  type FieldsOf,
  type RecordOf,
  type RecordType,
} from './recordTypes';

/** A tombstone keeps its content for this long. The server uses the same period. */
export const TOMBSTONE_RETENTION_DAYS = 30;

/** A record as sync transfers it. `data` is null for a purged tombstone. */
export type SyncRecordOf<Type extends RecordType> = RecordMetadata & {
  type: Type;
  data: FieldsOf<Type> | null;
};

export type SyncRecord = { [Type in RecordType]: SyncRecordOf<Type> }[RecordType];

const envelopeSchema = recordMetadataSchema
  .extend({ type: z.enum(RECORD_TYPES), data: z.unknown() })
  .refine(({ data, deletedAt }) => data !== null || deletedAt !== null);

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

/** A compiled schema parses several times faster. Compiling on first use keeps it out of launch. */
function parseCompiled<Output>(schema: z.ZodType<Output>, value: unknown): Output | undefined {
  const compiledSchema = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, compiledSchema);
  return compiledSchema.safeParse(value).data as Output | undefined;
}

/** Returns null if `value` is not a valid record of a known type. */
export function parseSyncRecord(value: unknown): SyncRecord | null {
  const envelope = parseCompiled(envelopeSchema, value);
  if (envelope === undefined) {
    return null;
  }
  const data =
    envelope.data === null
      ? null
      : parseCompiled<unknown>(FIELDS_SCHEMAS[envelope.type], envelope.data);
  return data === undefined ? null : ({ ...envelope, data } as SyncRecord);
}

export function convertToSyncRecord(type: RecordType, record: RecordOf<RecordType>): SyncRecord {
  const { id, createdAt, updatedAt, writeId, deletedAt, ...data } = record;
  return { type, id, createdAt, updatedAt, writeId, deletedAt, data } as SyncRecord;
}
