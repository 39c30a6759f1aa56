import { sql } from 'kysely';
import type { Database, DatabaseReader } from '@/database/Database';
import { TABLE_NAMES } from '@/database/records/recordTables';
import type { SyncStateRow } from '@/database/tables';
import { RECORD_TYPES } from '@/domain/records/recordTypes';

export function getSyncState(reader: DatabaseReader): Promise<SyncStateRow> {
  return reader.sql.selectFrom('syncState').selectAll().executeTakeFirstOrThrow();
}

/** Outside `Database.write`, this notifies no subscriber, so no screen reads again. */
export async function updateSyncState(
  reader: DatabaseReader,
  changes: Partial<Omit<SyncStateRow, 'clockOffsetMs'>>,
): Promise<void> {
  await reader.sql.updateTable('syncState').set(changes).execute();
}

/** Starts over with a server copy that may lack anything: queues everything, removes no record. */
export function adoptDataset(database: Database, datasetId: string): Promise<void> {
  return database.write(async transaction => {
    await transaction.sql.deleteFrom('outbox').execute();
    // Other devices pull in this order. With spools after prints they derive each stock once, and
    // in date order each of their transactions changes few index pages.
    for (const type of [...RECORD_TYPES].reverse()) {
      await sql`insert into outbox (type, id, writeId)
        select ${type}, id, writeId from ${sql.table(TABLE_NAMES[type])}
        order by createdAt`.execute(transaction.sql);
    }
    await sql`insert into outbox (type, id, writeId)
      select type, id, writeId from purgedRecords`.execute(transaction.sql);
    await transaction.sql.updateTable('photoFiles').set({ uploadState: 'local' }).execute();
    await updateSyncState(transaction, { datasetId, cursor: 0, lastPulledAt: null });
  });
}
