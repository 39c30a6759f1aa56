import { sql as rawSql } from 'kysely';
import { ID_CHUNK_SIZE } from '@/database/batchStatements';
import type { DatabaseReader } from '@/database/Database';
import { getRecords } from '@/database/records/readRecords';
import type { RecordType } from '@/domain/records/recordTypes';
import { convertToSyncRecord, type SyncRecord } from '@/domain/records/syncRecord';
import { groupBy, indexById, splitIntoChunks } from '@/utils/collections';
import { getPurgedRecords } from './purgedRecords';

export interface SyncCounts {
  /** All outbox rows, the failed ones included. */
  pendingCount: number;
  failedCount: number;
  unreadableCount: number;
}

/** One version of a record, as it was sent. */
export interface RecordWrite {
  type: RecordType;
  id: string;
  writeId: string;
}

export function getSyncCounts({ sql }: DatabaseReader): Promise<SyncCounts> {
  return sql
    .selectFrom('outbox')
    .select(({ fn, selectFrom }) => [
      fn.countAll<number>().as('pendingCount'),
      fn.count<number>('errorCode').as('failedCount'),
      selectFrom('unreadableRecords')
        .select(fn.countAll<number>().as('count'))
        .$asScalar()
        .$notNull()
        .as('unreadableCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns the first `limit` queued records, without failed ones and live photos awaiting upload. */
export async function listPushableRecords(
  reader: DatabaseReader,
  limit: number,
): Promise<SyncRecord[]> {
  const rows = await reader.sql
    .selectFrom('outbox')
    .select(['type', 'id'])
    .where('errorCode', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('photoFiles')
            .innerJoin('photos', 'photos.id', 'photoFiles.photoId')
            .select('photoId')
            .whereRef('photoId', '=', 'outbox.id')
            .where('uploadState', '<>', 'uploaded')
            .where('photos.deletedAt', 'is', null),
        ),
      ),
    )
    .orderBy(rawSql`outbox.rowid`)
    .limit(limit)
    .execute();

  const records: SyncRecord[] = [];
  for (const [type, typeRows] of groupBy(rows, row => row.type)) {
    const ids = typeRows.map(row => row.id);
    const stored = await getRecords(reader, type, ids);
    records.push(...stored.map(record => convertToSyncRecord(type, record)));
    if (stored.length < ids.length) {
      records.push(...(await getPurgedRecords(reader, type, ids)));
    }
  }
  const recordsById = indexById(records);
  return rows.flatMap(row => recordsById.get(row.id) ?? []);
}

/** Clears the rows of `writes`. A record that was edited since has another `writeId` and stays. */
export async function acknowledgeWrites(
  { sql }: DatabaseReader,
  writes: readonly RecordWrite[],
): Promise<void> {
  for (const [type, typeWrites] of groupBy(writes, write => write.type)) {
    for (const chunk of splitIntoChunks(typeWrites, ID_CHUNK_SIZE / 2)) {
      const ids = chunk.map(write => write.id);
      const writeIds = chunk.map(write => write.writeId);
      await sql
        .deleteFrom('outbox')
        .where('type', '=', type)
        .where('id', 'in', ids)
        .where('writeId', 'in', writeIds)
        .execute();
    }
  }
}

/** Makes pushes skip `write` until its record is edited or `clearFailures` is called. */
export async function markWriteFailed(
  { sql }: DatabaseReader,
  { type, id, writeId }: RecordWrite,
  errorCode: string,
): Promise<void> {
  await sql
    .updateTable('outbox')
    .set({ errorCode })
    .where(builder => builder.and({ type, id, writeId }))
    .execute();
}

export async function clearFailures({ sql }: DatabaseReader): Promise<void> {
  await sql.updateTable('outbox').set({ errorCode: null }).execute();
}

export async function deleteOutboxRows(
  { sql }: DatabaseReader,
  type: RecordType,
  ids: readonly string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(ids, ID_CHUNK_SIZE)) {
    await sql.deleteFrom('outbox').where('type', '=', type).where('id', 'in', chunk).execute();
  }
}
