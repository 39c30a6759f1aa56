import { ApiError, getApiErrorCode, type ApiErrorCode } from '@/api/ApiError';
import { downloadMedia, uploadMedia } from '@/api/media';
import {
  completeTransfers,
  listPhotoIdsToUpload,
  listPhotosToDownload,
  markUploadRefused,
  setUploadState,
  type RemotePhoto,
} from '@/database/sync/photoTransfers';
import { MS_PER_MINUTE } from '@/utils/units';
import type { SyncRun } from './SyncRun';

/** One commit, and so one refresh of the visible screens, follows this many transfers. */
const BATCH_SIZE = 10;
const DOWNLOAD_RETRY_DELAY_MS = 5 * MS_PER_MINUTE;

/** The outbox's error code for a photo whose file cannot be read on this device. */
export const FILE_UNREADABLE = 'file_unreadable';

/** Errors that concern one file. Any other error would fail the next upload too. */
const REFUSAL_CODES: readonly ApiErrorCode[] = [
  'payload_too_large',
  'quota_exceeded',
  'unsupported_media_type',
];

/** Transfers one batch of photos, uploads first, and returns whether there was any to transfer. */
export async function transferPhotoBatch(run: SyncRun): Promise<boolean> {
  const { database, clock, downloadRetryTimes } = run;
  const uploads = await listPhotoIdsToUpload(database);
  const downloads = (await listPhotosToDownload(database)).filter(
    ({ photoId }) => (downloadRetryTimes.get(photoId) ?? 0) <= clock.getTime(),
  );
  const transfers = [
    ...uploads.map(photoId => () => uploadPhoto(run, photoId)),
    ...downloads.map(photo => () => downloadPhoto(run, photo)),
  ];

  const completed: RemotePhoto[] = [];
  try {
    for (const [index, transferPhoto] of transfers.slice(0, BATCH_SIZE).entries()) {
      run.onProgress('photos', transfers.length - index);
      const photo = await transferPhoto();
      if (photo !== null) {
        completed.push(photo);
      }
      if (run.isNextRunRequested()) {
        break;
      }
    }
  } finally {
    await completeTransfers(database, completed);
  }
  return transfers.length > 0;
}

/** Returns null if the file was refused, and throws if the upload should be retried. */
async function uploadPhoto(
  { database, client, photoStorage }: SyncRun,
  photoId: string,
): Promise<RemotePhoto | null> {
  await setUploadState(database, photoId, 'uploading');
  try {
    const jpegBytes = await photoStorage.readPhoto(photoId);
    return { photoId, remoteId: await uploadMedia(client, photoId, jpegBytes) };
  } catch (error) {
    await setUploadState(database, photoId, 'failed');
    if (error instanceof ApiError && !REFUSAL_CODES.includes(error.code)) {
      throw error;
    }
    await markUploadRefused(database, photoId, getApiErrorCode(error) ?? FILE_UNREADABLE);
    return null;
  }
}

/** Returns null if the server has no file yet, as after it was restored from a backup. */
async function downloadPhoto(run: SyncRun, photo: RemotePhoto): Promise<RemotePhoto | null> {
  try {
    const jpegBytes = await downloadMedia(run.client, photo.remoteId);
    await run.photoStorage.writePhoto(photo.photoId, jpegBytes);
    return photo;
  } catch (error) {
    const isMissing = getApiErrorCode(error) === 'not_found';
    if (isMissing || !(error instanceof ApiError)) {
      run.downloadRetryTimes.set(photo.photoId, run.clock.getTime() + DOWNLOAD_RETRY_DELAY_MS);
    }
    if (isMissing) {
      return null;
    }
    throw error;
  }
}
