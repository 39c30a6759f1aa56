import { sql } from 'kysely';
import { queryInChunks } from '@/database/batchStatements';
import type { DatabaseReader } from '@/database/Database';
import type { RowOf } from '@/database/tables';
import type { RecordOf, RecordType } from '@/domain/records/recordTypes';
import { convertRowToRecord, TABLE_NAMES } from './recordTables';

/** Returns the records among `ids` that exist, tombstones included, in no particular order. */
export async function getRecords<Type extends RecordType>(
  reader: DatabaseReader,
  type: Type,
  ids: readonly string[],
): Promise<RecordOf<Type>[]> {
  const rows = await queryInChunks(ids, async chunk => {
    const query = sql<RowOf<Type>>`
      select * from ${sql.table(TABLE_NAMES[type])} where id in (${sql.join(chunk)})`;
    return (await query.execute(reader.sql)).rows;
  });
  return rows.map(row => convertRowToRecord(type, row));
}

/** Returns null if the record is missing or deleted. */
export async function getLiveRecord<Type extends RecordType>(
  reader: DatabaseReader,
  type: Type,
  id: string,
): Promise<RecordOf<Type> | null> {
  const [record] = await getRecords(reader, type, [id]);
  return record?.deletedAt === null ? record : null;
}

/** Returns the record, even a tombstone, and throws if it is missing. */
export async function getRecordOrThrow<Type extends RecordType>(
  reader: DatabaseReader,
  type: Type,
  id: string,
): Promise<RecordOf<Type>> {
  const [record] = await getRecords(reader, type, [id]);
  if (!record) {
    throw new Error(`No record of type "${type}" has id "${id}".`);
  }
  return record;
}
