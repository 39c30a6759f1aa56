import type { Database, WriteTransaction } from '@/database/Database';
import { storePhotoFileRows } from '@/database/photos/photoFiles';
import { storeLocalRecords } from '@/database/records/storeRecords';
import { buildRevisedRecord } from '@/database/records/writeRecords';
import type { PhotoStorage } from '@/services/PhotoStorage';
import { splitIntoChunks, sumBy } from '@/utils/collections';
import { createProgressCounter, scaleProgress, type ProgressListener } from '@/utils/progress';
import type { Backup } from './Backup';
import { countChangedRecords, planRestore, type RestoreChanges } from './planRestore';

const WRITE_BATCH_SIZE = 1000;
const PHOTO_PROGRESS_SHARE = 0.8;

export interface RestoreTask {
  database: Database;
  photoStorage: PhotoStorage;
  backup: Backup;
  onProgress: ProgressListener;
}

/**
 * Merges `backup` into the logbook, whatever the free caps. The photo files are written first and
 * removed again on failure, so a committed record never lacks its file.
 */
export async function restoreBackup(task: RestoreTask): Promise<void> {
  const { database, photoStorage, backup, onProgress } = task;
  const { photoFileIds } = await planRestore(database, backup);
  const photoShare = photoFileIds.length === 0 ? 0 : PHOTO_PROGRESS_SHARE;
  try {
    await writePhotoFiles(task, photoFileIds, scaleProgress(onProgress, 0, photoShare));
    await database.write(async transaction => {
      // A pull can have changed the logbook while the photos were written.
      const { changes } = await planRestore(transaction, backup);
      await writeChanges(transaction, changes, scaleProgress(onProgress, photoShare, 1));
      await storePhotoFileRows(transaction, photoFileIds, 'local');
    });
  } catch (error) {
    await photoStorage.deletePhotos(photoFileIds);
    throw error;
  }
}

async function writePhotoFiles(
  { photoStorage, backup }: RestoreTask,
  photoIds: string[],
  onProgress: ProgressListener,
): Promise<void> {
  const addProgress = createProgressCounter(photoIds.length, onProgress);
  for (const photoId of photoIds) {
    const jpegBytes = await backup.photoReaders.get(photoId)?.();
    if (jpegBytes) {
      await photoStorage.writePhoto(photoId, jpegBytes);
    }
    addProgress(1);
  }
}

/**
 * A deleted record becomes a new write, so that it outranks its tombstone on every device. The
 * others keep their versions, so that an old backup cannot outrank later edits made elsewhere.
 */
async function writeChanges(
  transaction: WriteTransaction,
  changes: RestoreChanges[],
  onProgress: ProgressListener,
): Promise<void> {
  const addProgress = createProgressCounter(sumBy(changes, countChangedRecords), onProgress);
  for (const { type, missing, deleted, newer } of changes) {
    const undeleted = deleted.map(record => buildRevisedRecord(transaction, type, record, {}));
    const groups = [
      { records: missing, areNew: true },
      { records: [...newer, ...undeleted], areNew: false },
    ];
    for (const { records, areNew } of groups) {
      for (const batch of splitIntoChunks(records, WRITE_BATCH_SIZE)) {
        await storeLocalRecords(transaction, type, batch, { areNew });
        addProgress(batch.length);
      }
    }
  }
}
