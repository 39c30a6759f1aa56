import { upsertRows } from '@/database/batchStatements';
import type { Database } from '@/database/Database';
import { getRecords } from '@/database/records/readRecords';
import { storeLocalRecords } from '@/database/records/storeRecords';
import { groupBy } from '@/utils/collections';
import { createId } from '@/utils/ids';
import type { RecordWrite } from './outbox';
import { getPurgedRecords } from './purgedRecords';

/** Dates the records of `writes` now and queues them, after a wrong clock dated them ahead. */
export async function restampWrites(
  database: Database,
  writes: readonly RecordWrite[],
): Promise<void> {
  if (writes.length === 0) {
    return;
  }
  await database.write(async transaction => {
    const updatedAt = transaction.now;
    for (const [type, typeWrites] of groupBy(writes, write => write.type)) {
      const ids = typeWrites.map(write => write.id);
      const records = (await getRecords(transaction, type, ids)).map(record => ({
        ...record,
        updatedAt,
        writeId: createId(),
        deletedAt: record.deletedAt && updatedAt,
      }));
      await storeLocalRecords(transaction, type, records);

      const purgedRows = (await getPurgedRecords(transaction, type, ids)).map(
        ({ id, createdAt }) => ({
          type,
          id,
          createdAt,
          updatedAt,
          writeId: createId(),
          deletedAt: updatedAt,
        }),
      );
      await upsertRows(transaction, 'purgedRecords', ['type', 'id'], purgedRows);
      purgedRows.forEach(({ id, writeId }) =>
        transaction.outboxRows.push({ type, id, writeId, errorCode: null }),
      );
    }
  });
}
