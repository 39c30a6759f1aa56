import { useEffect } from 'react';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { deleteUnsavedPhotos } from '@/database/photos/deleteUnsavedPhotos';

/**
 * Deletes the photo files of an edit that a crash interrupted. Mount it once, at launch: any later,
 * it would also delete the drafts of an open editor.
 */
export function usePhotoCleanup(): void {
  const database = useDatabase();
  const { photoStorage } = useServices();

  useEffect(() => {
    photoStorage
      .listPhotoIds()
      .then(photoIds => deleteUnsavedPhotos(database, photoStorage, photoIds))
      // A failure only wastes space, and the next launch repeats the cleanup.
      .catch(() => undefined);
  }, [database, photoStorage]);
}
