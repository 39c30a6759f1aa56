import { Zip, ZipPassThrough } from 'fflate';
import { getPhotoEntryName, LOGBOOK_ENTRY_NAME } from '@/domain/backupFormat';
import { createProgressCounter, scaleProgress } from '@/utils/progress';
import { ExportError, type ExportTask } from './ExportTask';
import { writeLogbookJson } from './writeLogbookJson';

/** Without ZIP64, which fflate does not write, offsets have 32 bits and the entry count 16. */
const MAX_ARCHIVE_BYTES = 0xffffffff;
const MAX_PHOTO_COUNT = 0xffff - 1;
const LOGBOOK_PROGRESS_SHARE = 0.2;

/**
 * Writes the logbook's JSON and each photo that is on this device, with one photo in memory at a
 * time. Entries are stored: JPEGs do not shrink, and deflating the JSON takes seconds on Hermes.
 */
export async function writeBackupZip(task: ExportTask): Promise<void> {
  const { photoStorage, onProgress } = task;
  const pendingChunks: Uint8Array[] = [];
  let archiveSizeBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
    archiveSizeBytes += chunk.length;
  });

  async function flushChunks(): Promise<void> {
    if (archiveSizeBytes > MAX_ARCHIVE_BYTES) {
      throw new ExportError('A backup holds 4 GB at most. Export the data without photos.');
    }
    for (const chunk of pendingChunks.splice(0)) {
      await task.append(chunk);
    }
  }

  function addEntry(name: string): ZipPassThrough {
    const entry = new ZipPassThrough(name);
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
  if (photoIds.length > MAX_PHOTO_COUNT) {
    throw new ExportError('A backup holds 65,534 photos at most. Export the data without photos.');
  }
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
