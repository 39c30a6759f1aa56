import { queryInChunks } from '@/database/batchStatements';
import type { DatabaseReader } from '@/database/Database';
import type { PhotoStorage } from '@/services/PhotoStorage';

/**
 * Deletes the files of those `photoIds` that have no record. A deleted record keeps its file until
 * it is purged, so that Undo can bring it back.
 */
export async function deleteUnsavedPhotos(
  reader: DatabaseReader,
  photoStorage: PhotoStorage,
  photoIds: readonly string[],
): Promise<void> {
  const rows = await queryInChunks(photoIds, chunk =>
    reader.sql.selectFrom('photos').select('id').where('id', 'in', chunk).execute(),
  );
  const savedIds = new Set(rows.map(row => row.id));
  await photoStorage.deletePhotos(photoIds.filter(id => !savedIds.has(id)));
}
