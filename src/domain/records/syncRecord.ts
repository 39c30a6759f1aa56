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

/** Returns null if `value` is not a valid record of a known type. */
export function parseSyncRecord(value: unknown): SyncRecord | null {
  const envelope = envelopeSchema.safeParse(value).data;
  if (envelope === undefined) {
    return null;
  }
  const data =
    envelope.data === null ? null : FIELDS_SCHEMAS[envelope.type].safeParse(envelope.data).data;
  return data === undefined ? null : ({ ...envelope, data } as SyncRecord);
}

export function convertToSyncRecord(type: RecordType, record: RecordOf<RecordType>): SyncRecord {
  const { id, createdAt, updatedAt, writeId, deletedAt, ...data } = record;
  return { type, id, createdAt, updatedAt, writeId, deletedAt, data } as SyncRecord;
}
