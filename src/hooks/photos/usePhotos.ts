import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { listPrintPhotos } from '@/database/photos/readPhotos';
import type { DraftPhoto } from '@/database/printJobs/writePrintPhotos';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { PhotoVariant } from '@/services/PhotoStorage';

export function usePrintPhotos(printJobId: string): UseQueryResult<DraftPhoto[]> {
  return useDatabaseQuery(['printPhotos', printJobId], database =>
    listPrintPhotos(database, printJobId),
  );
}

/** Returns undefined while loading, and null when the file is not on this device. */
export function usePhotoUri(photoId: string, variant: PhotoVariant): string | null | undefined {
  const { photoStorage } = useServices();
  // A database query, because a download or a restore ends with a commit.
  return useDatabaseQuery(['photoUri', photoId, variant], () =>
    photoStorage.getPhotoUri(photoId, variant).catch(() => null),
  ).data;
}
