import type { WriteTransaction } from '@/database/Database';
import { storePhotoFileRows } from '@/database/photos/photoFiles';
import { storeLocalRecords } from '@/database/records/storeRecords';
import { buildNewRecord, buildRevisedRecord } from '@/database/records/writeRecords';
import type { Photo } from '@/domain/records/photo';
import { indexById } from '@/utils/collections';

/** A photo in the editor. A new one has its file in `PhotoStorage` and no record yet. */
export type DraftPhoto = Pick<Photo, 'id' | 'width' | 'height'>;

export interface PhotoChanges {
  /** In display order, the cover first. */
  photos: readonly DraftPhoto[];
  /** Explicit, so that a photo that a pull added during the edit is kept. */
  removedPhotoIds: readonly string[];
}

export function listPhotoIds({ photos, removedPhotoIds }: PhotoChanges): string[] {
  return [...photos.map(photo => photo.id), ...removedPhotoIds];
}

/** `storedPhotos` are the existing records among `listPhotoIds(changes)`, tombstones included. */
export async function storePhotoChanges(
  transaction: WriteTransaction,
  printJobId: string,
  { photos, removedPhotoIds }: PhotoChanges,
  storedPhotos: readonly Photo[],
): Promise<void> {
  const storedPhotosById = indexById(storedPhotos);
  const added: Photo[] = [];
  const revised: Photo[] = [];

  photos.forEach(({ id, width, height }, sortIndex) => {
    const stored = storedPhotosById.get(id);
    if (!stored) {
      const fields = { printJobId, remoteId: null, width, height, sortIndex };
      added.push(buildNewRecord(transaction, 'photo', fields, id));
    } else if (stored.deletedAt === null && stored.sortIndex !== sortIndex) {
      revised.push(buildRevisedRecord(transaction, 'photo', stored, { sortIndex }));
    }
  });
  for (const id of removedPhotoIds) {
    const stored = storedPhotosById.get(id);
    if (stored) {
      revised.push(
        buildRevisedRecord(transaction, 'photo', stored, { deletedAt: transaction.now }),
      );
    }
  }

  await storeLocalRecords(transaction, 'photo', [...added, ...revised]);
  await storePhotoFileRows(
    transaction,
    added.map(({ id }) => id),
    'local',
  );
}
