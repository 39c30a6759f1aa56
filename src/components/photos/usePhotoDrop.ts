import { useEffect, useEffectEvent } from 'react';
import { useIsScreenActive } from '@/contexts/ScreenActivityContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import type { DroppedFile } from '@/services/FileDrop';
import { BYTES_PER_MEGABYTE } from '@/utils/units';

const MAX_IMAGE_SIZE_MB = 50;

/** Passes the images dropped on the window to `onDrop` while the calling screen is active. */
export function usePhotoDrop(onDrop: (files: DroppedFile[]) => void): void {
  const { fileDrop } = useServices();
  const isActive = useIsScreenActive();
  const { showToast } = useToast();

  const handleDrop = useEffectEvent((files: DroppedFile[]) => {
    const images = files.filter(file => file.mimeType.startsWith('image/'));
    const accepted = images.filter(
      file => file.sizeBytes <= MAX_IMAGE_SIZE_MB * BYTES_PER_MEGABYTE,
    );
    if (accepted.length < images.length) {
      showToast({ message: `Photos can be up to ${MAX_IMAGE_SIZE_MB} MB.`, isError: true });
    }
    onDrop(accepted);
  });

  useEffect(
    () => (isActive ? fileDrop?.subscribeToDrop(files => handleDrop(files)) : undefined),
    [fileDrop, isActive],
  );
}
