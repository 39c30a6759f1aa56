import { useCallback, useEffect, useRef } from 'react';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { deleteUnsavedPhotos } from '@/database/photos/deleteUnsavedPhotos';
import type { DraftPhoto } from '@/database/printJobs/writePrintPhotos';
import type { ImageInput } from '@/services/PhotoStorage';
import { createId } from '@/utils/ids';

export const PHOTO_IMPORT_ERROR =
  'Couldn’t add the photo. The file may be damaged, or your device may be out of space.';

interface PhotoImport {
  /** Stores `image` as a draft. Resolves to null after telling the user that it failed. */
  importPhoto: (image: ImageInput) => Promise<DraftPhoto | null>;
}

/** Imports photos for an editor. On unmount, deletes the files of those that were not saved. */
export function usePhotoImport(): PhotoImport {
  const database = useDatabase();
  const { photoStorage } = useServices();
  const { showToast } = useToast();
  const importedIds = useRef<string[]>([]);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    const photoIds = importedIds.current;
    return () => {
      isMounted.current = false;
      // After a failure, usePhotoCleanup deletes the files at the next launch.
      deleteUnsavedPhotos(database, photoStorage, photoIds).catch(() => undefined);
    };
  }, [database, photoStorage]);

  const importPhoto = useCallback(
    async (image: ImageInput) => {
      const id = createId();
      try {
        const size = await photoStorage.importImage(id, image);
        if (!isMounted.current) {
          await photoStorage.deletePhotos([id]);
          return null;
        }
        importedIds.current.push(id);
        return { id, ...size };
      } catch {
        showToast({ message: PHOTO_IMPORT_ERROR, isError: true });
        return null;
      }
    },
    [photoStorage, showToast],
  );

  return { importPhoto };
}
