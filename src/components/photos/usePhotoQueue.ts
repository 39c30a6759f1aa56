import { useLayoutEffect, useRef, useState } from 'react';
import { useToast } from '@/contexts/ToastContext';
import type { DraftPhoto } from '@/database/printJobs/writePrintPhotos';
import { MAX_PHOTO_COUNT } from '@/domain/records/photo';
import { PHOTO_IMPORT_ERROR, usePhotoImport } from '@/hooks/photos/usePhotoImport';
import type { ReadableFile } from '@/services/FilePicker';
import type { ImageInput } from '@/services/PhotoStorage';

type QueuedImage = { uri: string } | ReadableFile;

interface PhotoQueue {
  pendingCount: number;
  /** How many more photos fit, after the pending ones. */
  availableCount: number;
  addImages: (images: readonly QueuedImage[]) => Promise<void>;
}

async function readImage(image: QueuedImage): Promise<ImageInput> {
  return 'uri' in image ? image : { bytes: await image.readRange(0, image.sizeBytes) };
}

/** Imports images one at a time, which bounds memory, and appends each to `photos` when ready. */
export function usePhotoQueue(
  photos: readonly DraftPhoto[],
  onChange: (photos: DraftPhoto[]) => void,
): PhotoQueue {
  const { importPhoto } = usePhotoImport();
  const { showToast } = useToast();
  const [pendingCount, setPendingCount] = useState(0);
  const availableCount = Math.max(0, MAX_PHOTO_COUNT - photos.length - pendingCount);

  // The user can remove or reorder photos while an import is running.
  const latestPhotos = useRef(photos);
  useLayoutEffect(() => {
    latestPhotos.current = photos;
  }, [photos]);

  async function appendImage(image: QueuedImage): Promise<void> {
    const photo = await importPhoto(await readImage(image));
    if (photo !== null) {
      const nextPhotos = [...latestPhotos.current, photo];
      latestPhotos.current = nextPhotos;
      onChange(nextPhotos);
    }
  }

  async function addImages(images: readonly QueuedImage[]): Promise<void> {
    const accepted = images.slice(0, availableCount);
    if (accepted.length < images.length) {
      showToast({ message: `A print can have up to ${MAX_PHOTO_COUNT} photos.` });
    }
    setPendingCount(count => count + accepted.length);
    for (const image of accepted) {
      await appendImage(image).catch(() =>
        showToast({ message: PHOTO_IMPORT_ERROR, isError: true }),
      );
      setPendingCount(count => count - 1);
    }
  }

  return { pendingCount, availableCount, addImages };
}
