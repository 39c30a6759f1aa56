import type { Database } from './Database';
import { TABLE_NAMES } from './records/recordTables';

const LOCAL_TABLE_NAMES = [
  'printerTotals',
  'photoFiles',
  'outbox',
  'purgedRecords',
  'unreadableRecords',
] as const;

/** Erases every row without writing tombstones, so a synced copy is not affected. */
export function eraseLogbook(database: Database): Promise<void> {
  return database.write(async ({ sql }) => {
    for (const tableName of [...Object.values(TABLE_NAMES), ...LOCAL_TABLE_NAMES]) {
      await sql.deleteFrom(tableName).execute();
    }
    await sql
      .updateTable('syncState')
      .set({ accountId: null, accountEmail: null, datasetId: null, cursor: 0, lastPulledAt: null })
      .execute();
  });
}
