import { upsertRows } from '@/database/batchStatements';
import type { DatabaseReader, WriteTransaction } from '@/database/Database';
import type { UploadState } from '@/domain/records/photo';

/** Returns the ids of the photos whose file is on this device. */
export async function listStoredPhotoIds({ sql }: DatabaseReader): Promise<Set<string>> {
  const rows = await sql.selectFrom('photoFiles').select('photoId').execute();
  return new Set(rows.map(row => row.photoId));
}

/** Records that each of `photoIds` has its file on this device. */
export function storePhotoFileRows(
  transaction: WriteTransaction,
  photoIds: readonly string[],
  uploadState: UploadState,
): Promise<void> {
  const rows = photoIds.map(photoId => ({ photoId, uploadState }));
  return upsertRows(transaction, 'photoFiles', ['photoId'], rows);
}
