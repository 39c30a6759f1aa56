import type { Database } from '@/database/Database';
import { deletePhotoFileRows, listPurgedPhotoIds } from '@/database/sync/photoTransfers';
import { purgeTombstones } from '@/database/sync/purgedRecords';
import { getSyncState } from '@/database/sync/syncState';
import { TOMBSTONE_RETENTION_DAYS } from '@/domain/records/syncRecord';
import type { AppServices } from '@/services/AppServices';
import { MS_PER_DAY } from '@/utils/units';

/** Purges the expired tombstones with their children and photo files. Makes no request. */
export async function purgeLogbook(
  database: Database,
  { clock, photoStorage }: Pick<AppServices, 'clock' | 'photoStorage'>,
): Promise<void> {
  const { clockOffsetMs } = await getSyncState(database);
  const cutoffMs = clock.getTime() + clockOffsetMs - TOMBSTONE_RETENTION_DAYS * MS_PER_DAY;
  await purgeTombstones(database, new Date(cutoffMs).toISOString());

  // The rows outlive their files, so that an interrupted purge is completed by the next one.
  const photoIds = await listPurgedPhotoIds(database);
  await photoStorage.deletePhotos(photoIds);
  await deletePhotoFileRows(database, photoIds);
}
