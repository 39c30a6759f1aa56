import type { Database, DatabaseReader } from '@/database/Database';
import { listRecordVersions } from '@/database/records/listRecordVersions';
import { buildNewRecord, insertRecords } from '@/database/records/writeRecords';
import { listAllSpools } from '@/database/spools/readSpools';
import type { Spool } from '@/domain/records/spool';
import { planSpoolImport, type ExistingSpools } from './planSpoolImport';
import type { InventoryRow } from './readSpoolRow';

export async function readExistingSpools(reader: DatabaseReader): Promise<ExistingSpools> {
  const versions = await listRecordVersions(reader, 'spool');
  return {
    liveSpools: await listAllSpools(reader),
    deletedIds: new Set(versions.filter(version => version.deletedAt !== null).map(({ id }) => id)),
  };
}

/**
 * Adds the first `maxCount` spools of `rows` that the logbook lacks, in one transaction.
 * Throws `LimitError`, and adds none, if they exceed the free cap.
 */
export function importSpools(
  database: Database,
  rows: readonly InventoryRow[],
  maxCount = Infinity,
): Promise<Spool[]> {
  return database.write(async transaction => {
    const { newSpools } = planSpoolImport(rows, await readExistingSpools(transaction));
    const spools = newSpools
      .slice(0, maxCount)
      .map(({ id, fields }) => buildNewRecord(transaction, 'spool', fields, id));
    await insertRecords(transaction, 'spool', spools);
    return spools;
  });
}
