import type { Database, WriteTransaction } from '@/database/Database';
import { assertWithinLimit } from '@/database/limits';
import { getNextInstant, type RecordMetadata } from '@/domain/records/metadata';
import {
  FIELDS_SCHEMAS,
  type FieldsOf,
  type RecordOf,
  type RecordType,
} from '@/domain/records/recordTypes';
import { createId } from '@/utils/ids';
import { getRecordOrThrow } from './readRecords';
import { storeLocalRecords } from './storeRecords';

export type RecordChanges<Type extends RecordType> = Partial<FieldsOf<Type>> &
  Partial<Pick<RecordMetadata, 'deletedAt'>>;

function validateFields<Type extends RecordType>(type: Type, fields: unknown): FieldsOf<Type> {
  return FIELDS_SCHEMAS[type].parse(fields) as FieldsOf<Type>;
}

/** Returns a validated record that is not stored yet. */
export function buildNewRecord<Type extends RecordType>(
  { now }: WriteTransaction,
  type: Type,
  fields: FieldsOf<Type>,
  id: string = createId(),
): RecordOf<Type> {
  const metadata = { id, createdAt: now, updatedAt: now, writeId: createId(), deletedAt: null };
  return { ...metadata, ...validateFields(type, fields) };
}

/** Returns the validated next version of `record`, which is not stored yet. */
export function buildRevisedRecord<Type extends RecordType>(
  { now }: WriteTransaction,
  type: Type,
  record: RecordOf<Type>,
  changes: RecordChanges<Type>,
): RecordOf<Type> {
  const metadata: RecordMetadata = {
    id: record.id,
    createdAt: record.createdAt,
    updatedAt: getNextInstant(now, record.updatedAt),
    writeId: createId(),
    // An edit outranks a delete that a pull applied while the editor was open.
    deletedAt: changes.deletedAt ?? null,
  };
  return { ...metadata, ...validateFields(type, { ...record, ...changes }) };
}

/** Stores records from `buildNewRecord`. Throws `LimitError` if they exceed the free cap. */
export async function insertRecords<Type extends RecordType>(
  transaction: WriteTransaction,
  type: Type,
  records: readonly RecordOf<Type>[],
): Promise<void> {
  await assertWithinLimit(transaction, type, records.length);
  await storeLocalRecords(transaction, type, records);
}

/** Applies `changes` to the stored record, and leaves its other fields as they are. */
export async function applyChanges<Type extends RecordType>(
  transaction: WriteTransaction,
  type: Type,
  id: string,
  changes: RecordChanges<Type>,
): Promise<RecordOf<Type>> {
  const current = await getRecordOrThrow(transaction, type, id);
  const revised = buildRevisedRecord(transaction, type, current, changes);
  await storeLocalRecords(transaction, type, [revised]);
  return revised;
}

/** Writes one tombstone and nothing else, so that `undeleteRecord` is a complete undo. */
export async function writeTombstone(
  transaction: WriteTransaction,
  type: RecordType,
  id: string,
): Promise<void> {
  await applyChanges(transaction, type, id, { deletedAt: transaction.now });
}

export function createRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  fields: FieldsOf<Type>,
): Promise<RecordOf<Type>> {
  return database.write(async transaction => {
    const record = buildNewRecord(transaction, type, fields);
    await insertRecords(transaction, type, [record]);
    return record;
  });
}

export function updateRecord<Type extends RecordType>(
  database: Database,
  type: Type,
  id: string,
  changes: Partial<FieldsOf<Type>>,
): Promise<RecordOf<Type>> {
  return database.write(transaction => applyChanges(transaction, type, id, changes));
}

export function deleteRecord(database: Database, type: RecordType, id: string): Promise<void> {
  return database.write(transaction => writeTombstone(transaction, type, id));
}

/** Reverses a delete. Throws `LimitError` if the record no longer fits the free cap. */
export function undeleteRecord(database: Database, type: RecordType, id: string): Promise<void> {
  return database.write(async transaction => {
    await assertWithinLimit(transaction, type, 1);
    await applyChanges(transaction, type, id, { deletedAt: null });
  });
}
