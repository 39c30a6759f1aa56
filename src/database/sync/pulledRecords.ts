import { ID_CHUNK_SIZE, upsertRows } from '@/database/batchStatements';
import type { Database, WriteTransaction } from '@/database/Database';
import { parseSyncRecord, type SyncRecord } from '@/domain/records/syncRecord';
import { splitIntoChunks } from '@/utils/collections';
import { mergeRemoteRecords, type MergeResult } from './mergeRemoteRecords';
import { updateSyncState } from './syncState';

/** A record as the server sent it, before validation. */
interface PulledRecord {
  type: string;
  id: string;
}

interface PagePart {
  values: readonly PulledRecord[];
  /** Null for all but the last part of a page. */
  cursor: number | null;
  isWholePage: boolean;
}

/**
 * Merges the valid `values` and keeps the others as JSON, in one transaction. If the result has
 * missing children, the stored cursor is 0.
 */
export function storePulledRecords(
  database: Database,
  { values, cursor, isWholePage }: PagePart,
): Promise<MergeResult> {
  const records = values.map(parseSyncRecord);
  const unreadableRows = values
    .filter((_, index) => records[index] === null)
    .map(value => ({ type: value.type, id: value.id, json: JSON.stringify(value) }));
  const readableRecords = records.filter(record => record !== null);

  return database.write(
    async transaction => {
      if (cursor !== null) {
        await updateSyncState(transaction, { cursor });
      }
      await upsertRows(transaction, 'unreadableRecords', ['type', 'id'], unreadableRows);
      return mergeReadableRecords(transaction, readableRecords);
    },
    // The last of several parts always notifies, because the earlier ones did not.
    { shouldNotify: ({ hasChanges }) => (isWholePage ? hasChanges : cursor !== null) },
  );
}

/** Merges the kept records that an earlier version of the app could not read and this one can. */
export async function recoverUnreadableRecords(database: Database): Promise<void> {
  const rows = await database.sql.selectFrom('unreadableRecords').select('json').execute();
  const records = rows.flatMap(row => parseSyncRecord(JSON.parse(row.json)) ?? []);
  if (records.length > 0) {
    await database.write(transaction => mergeReadableRecords(transaction, records));
  }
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

  const result = await mergeRemoteRecords(transaction, records);
  if (result.hasMissingChildren) {
    await updateSyncState(transaction, { cursor: 0 });
  }
  return result;
}
