import { Zip } from 'fflate';
import { getPhotoEntryName, LOGBOOK_ENTRY_NAME } from '@/domain/backupFormat';
import { createProgressCounter, scaleProgress } from '@/utils/progress';
import type { ExportTask } from './ExportTask';
import { StoredZipEntry } from './StoredZipEntry';
import { writeLogbookJson } from './writeLogbookJson';

const LOGBOOK_PROGRESS_SHARE = 0.2;

/**
 * Writes the logbook's JSON and each photo that is on this device, with one photo in memory at a
 * time. Entries are stored: JPEGs do not shrink, and deflating the JSON takes seconds on Hermes.
 */
export async function writeBackupZip(task: ExportTask): Promise<void> {
  const { photoStorage, onProgress } = task;
  const pendingChunks: Uint8Array[] = [];

  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) {
      await task.append(chunk);
    }
  }

  function addEntry(name: string): StoredZipEntry {
    const entry = new StoredZipEntry(name);
    zip.add(entry);
    return entry;
  }

  const storedPhotoIds = new Set(await photoStorage.listPhotoIds());
  const logbookShare = storedPhotoIds.size === 0 ? 1 : LOGBOOK_PROGRESS_SHARE;
  const logbookEntry = addEntry(LOGBOOK_ENTRY_NAME);
  const exportedPhotoIds = await writeLogbookJson({
    ...task,
    append: bytes => {
      logbookEntry.push(bytes);
      return flushChunks();
    },
    onProgress: scaleProgress(onProgress, 0, logbookShare),
  });
  logbookEntry.push(new Uint8Array(), true);

  const photoIds = exportedPhotoIds.filter(photoId => storedPhotoIds.has(photoId));
  const addProgress = createProgressCounter(
    photoIds.length,
    scaleProgress(onProgress, logbookShare, 1),
  );
  for (const photoId of photoIds) {
    addEntry(getPhotoEntryName(photoId)).push(await photoStorage.readPhoto(photoId), true);
    await flushChunks();
    addProgress(1);
  }
  zip.end();
  await flushChunks();
}
