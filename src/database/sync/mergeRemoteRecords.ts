import { sql } from 'kysely';
import { ID_CHUNK_SIZE, queryInChunks, upsertRows } from '@/database/batchStatements';
import type { DatabaseReader, WriteTransaction } from '@/database/Database';
import type { StoredVersion } from '@/database/records/listRecordVersions';
import { TABLE_NAMES } from '@/database/records/recordTables';
import { storeRecords } from '@/database/records/storeRecords';
import { isNewerVersion } from '@/domain/records/metadata';
import {
  CHILD_RELATIONS,
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
} from '@/domain/records/recordTypes';
import type { SyncRecord } from '@/domain/records/syncRecord';
import { groupBy, indexById, splitIntoChunks } from '@/utils/collections';
import { deleteOutboxRows } from './outbox';
import { getPurgedRecords } from './purgedRecords';

export interface MergeResult {
  /** False if the device had every version already, as when it pulls what it has just pushed. */
  hasChanges: boolean;
  /** True if a parent returned after this device purged it, and with it deleted its children. */
  hasMissingChildren: boolean;
}

/** Stores each of `records` that replaces the device's version, and drops the losing write. */
export async function mergeRemoteRecords(
  transaction: WriteTransaction,
  records: readonly SyncRecord[],
): Promise<MergeResult> {
  const recordsByType = groupBy(records, record => record.type);
  let hasChanges = false;
  let hasMissingChildren = false;
  // RECORD_TYPES lists parents before their children, which `requeueSurvivingChildren` relies on.
  for (const type of RECORD_TYPES.filter(candidate => recordsByType.has(candidate))) {
    const candidates = await requeueSurvivingChildren(transaction, type, recordsByType.get(type));
    const ids = candidates.map(record => record.id);
    const purged = indexById(await getPurgedRecords(transaction, type, ids));
    const stored = indexById(await getStoredVersions(transaction, type, ids));
    const winners = candidates.filter(record =>
      isReplacement(record, stored.get(record.id) ?? purged.get(record.id)),
    );

    const replacedIds = winners.map(({ id }) => id).filter(id => stored.has(id) || purged.has(id));
    await deleteOutboxRows(transaction, type, replacedIds);
    await storeWinners(transaction, type, winners);

    hasChanges ||= winners.length > 0;
    hasMissingChildren ||=
      CHILD_RELATIONS.some(relation => relation.parentType === type) &&
      winners.some(record => record.data !== null && purged.has(record.id));
  }
  return { hasChanges, hasMissingChildren };
}

/** A child keeps its version when the server purges or restores it with its parent. */
function isReplacement(remote: SyncRecord, local: StoredVersion | undefined): boolean {
  if (local === undefined) {
    return true;
  }
  return remote.writeId === local.writeId
    ? (remote.deletedAt === null) !== (local.deletedAt === null)
    : isNewerVersion(remote, local);
}

/**
 * Queues each child that the server purged with a parent that is live here, so that the next push
 * restores it. Returns the rest of `records`.
 */
async function requeueSurvivingChildren(
  transaction: WriteTransaction,
  type: RecordType,
  records: SyncRecord[] = [],
): Promise<SyncRecord[]> {
  const relation = CHILD_RELATIONS.find(({ childType }) => childType === type);
  if (relation === undefined) {
    return records;
  }
  const purged = indexById(records.filter(record => record.data === null));
  const liveChildren = await queryInChunks([...purged.keys()], async chunk => {
    const query = sql<{ id: string; writeId: string }>`
      select child.id as id, child.writeId as writeId from ${sql.table(TABLE_NAMES[type])} child
      join ${sql.table(TABLE_NAMES[relation.parentType])} parent
        on parent.id = child.${sql.ref(relation.parentIdField)}
      where child.id in (${sql.join(chunk)})
        and child.deletedAt is null and parent.deletedAt is null`;
    return (await query.execute(transaction.sql)).rows;
  });
  const survivors = indexById(
    liveChildren.filter(child => child.writeId === purged.get(child.id)?.writeId),
  );
  survivors.forEach(child => transaction.outboxRows.push({ ...child, type, errorCode: null }));
  return records.filter(record => !survivors.has(record.id));
}

function getStoredVersions(
  reader: DatabaseReader,
  type: RecordType,
  ids: readonly string[],
): Promise<StoredVersion[]> {
  return queryInChunks(ids, async chunk => {
    const query = sql<StoredVersion>`select id, updatedAt, writeId, deletedAt
      from ${sql.table(TABLE_NAMES[type])} where id in (${sql.join(chunk)})`;
    return (await query.execute(reader.sql)).rows;
  });
}

async function storeWinners(
  transaction: WriteTransaction,
  type: RecordType,
  winners: readonly SyncRecord[],
): Promise<void> {
  const records = winners.flatMap(({ data, ...metadata }) =>
    // `type` is also a field of a maintenance record, so `data` must be spread last.
    data === null ? [] : [{ ...metadata, ...data } as RecordOf<RecordType>],
  );
  await storeRecords(transaction, type, records);

  const purgedRows = winners.flatMap(({ data, deletedAt, ...version }) =>
    data === null && deletedAt !== null ? [{ ...version, deletedAt }] : [],
  );
  for (const chunk of splitIntoChunks(purgedRows, ID_CHUNK_SIZE)) {
    const ids = chunk.map(row => row.id);
    await transaction.sql.deleteFrom(TABLE_NAMES[type]).where('id', 'in', ids).execute();
  }
  await upsertRows(transaction, 'purgedRecords', ['type', 'id'], purgedRows);
}
