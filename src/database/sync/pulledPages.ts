import { parseSyncRecord, type SyncRecord } from '@/domain/records/syncRecord';
import { splitIntoChunks } from '@/utils/collections';
import { ID_CHUNK_SIZE, upsertRows } from '../batchStatements';
import type { Database, WriteTransaction } from '../Database';
import { mergeRemoteRecords, type MergeResult } from './mergeRemoteRecords';
import { updateSyncState } from './syncState';

export interface PulledPage {
  records: SyncRecord[];
  /** Records that failed validation, as the server sent them. */
  unreadableRecords: { type: string; id: string }[];
  cursor: number;
}

/** Stores `page` with its cursor in one transaction, and returns the cursor to pull from next. */
export function storePulledPage(database: Database, page: PulledPage): Promise<number> {
  return database.write(async transaction => {
    const { hasMissingChildren } = await mergeReadableRecords(transaction, page.records);
    const unreadableRows = page.unreadableRecords.map(record => ({
      type: record.type,
      id: record.id,
      json: JSON.stringify(record),
    }));
    await upsertRows(transaction, 'unreadableRecords', ['type', 'id'], unreadableRows);

    const cursor = hasMissingChildren ? 0 : page.cursor;
    await updateSyncState(transaction, { cursor });
    return cursor;
  });
}

/** Merges the kept records that an earlier version of the app could not read and this one can. */
export async function recoverUnreadableRecords(database: Database): Promise<void> {
  const rows = await database.sql.selectFrom('unreadableRecords').select('json').execute();
  const records = rows.flatMap(row => parseSyncRecord(JSON.parse(row.json)) ?? []);
  if (records.length === 0) {
    return;
  }
  await database.write(async transaction => {
    const { hasMissingChildren } = await mergeReadableRecords(transaction, records);
    if (hasMissingChildren) {
      await updateSyncState(transaction, { cursor: 0 });
    }
  });
}

async function mergeReadableRecords(
  transaction: WriteTransaction,
  records: readonly SyncRecord[],
): Promise<MergeResult> {
  const keptRows = await transaction.sql.selectFrom('unreadableRecords').select('id').execute();
  const keptIds = new Set(keptRows.map(row => row.id));
  const replacedIds = records.map(record => record.id).filter(id => keptIds.has(id));
  for (const chunk of splitIntoChunks(replacedIds, ID_CHUNK_SIZE)) {
    await transaction.sql.deleteFrom('unreadableRecords').where('id', 'in', chunk).execute();
  }
  return mergeRemoteRecords(transaction, records);
}
