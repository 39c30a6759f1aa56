import { useServices } from '@/contexts/ServicesContext';
import { listPrintPhotos } from '@/database/photos/readPhotos';
import type { DraftPhoto } from '@/database/printJobs/writePrintPhotos';
import type { QueryDefinition } from '@/hooks/queryOptions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { PhotoVariant } from '@/services/PhotoStorage';

export function definePrintPhotosQuery(printJobId: string): QueryDefinition<DraftPhoto[]> {
  return {
    key: ['printPhotos', printJobId],
    read: database => listPrintPhotos(database, printJobId),
  };
}

/** Returns undefined while loading, and null when the file is not on this device. */
export function usePhotoUri(photoId: string, variant: PhotoVariant): string | null | undefined {
  const { photoStorage } = useServices();
  // A database query, because a download or a restore ends with a commit.
  return useDatabaseQuery({
    key: ['photoUri', photoId, variant],
    read: () => photoStorage.getPhotoUri(photoId, variant).catch(() => null),
  }).data;
}
