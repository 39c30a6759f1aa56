import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { PHOTO_IMPORT_ERROR } from '@/hooks/photos/usePhotoImport';
import type { PhotoSource } from '@/services/PhotoPicker';

export const SOURCE_LABELS: Record<PhotoSource, string> = {
  camera: 'Take photo',
  library: 'Choose from library',
};

const DENIAL_TEXTS: Record<PhotoSource, { title: string; message: string }> = {
  camera: {
    title: 'Camera access is off',
    message:
      'Nozzlebook needs the camera to photograph your print. You can allow it in your device’s settings.',
  },
  library: {
    title: 'Photo access is off',
    message:
      'Nozzlebook needs access to add the photos you choose to your print. You can allow it in your device’s settings.',
  },
};

/**
 * Returns a function that resolves to the URIs that the user picks from `source`. After a refusal
 * or a failure it explains the cause and resolves to none.
 */
export function usePhotoPicker(): (source: PhotoSource, maxCount: number) => Promise<string[]> {
  const { photoPicker, permissions } = useServices();
  const { choose } = useDialog();
  const { showToast } = useToast();

  async function explainDenial(source: PhotoSource, maxCount: number): Promise<string[]> {
    const otherSources = photoPicker.sources.filter(other => other !== source);
    const choice = await choose<PhotoSource | 'settings'>({
      ...DENIAL_TEXTS[source],
      choices: [
        { value: 'settings', label: 'Open settings' },
        ...otherSources.map(value => ({ value, label: SOURCE_LABELS[value] })),
      ],
      cancelLabel: 'Not now',
    });
    if (choice === 'settings') {
      await permissions.openSettings();
      return [];
    }
    return choice === null ? [] : pickPhotos(choice, maxCount);
  }

  async function pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]> {
    try {
      const result = await photoPicker.pickPhotos(source, maxCount);
      if (result.status === 'denied') {
        return await explainDenial(source, maxCount);
      }
      if (result.status === 'unavailable') {
        showToast({ message: 'This device has no camera that Nozzlebook can use.', isError: true });
      }
      return result.status === 'picked' ? result.uris : [];
    } catch {
      showToast({ message: PHOTO_IMPORT_ERROR, isError: true });
      return [];
    }
  }

  return pickPhotos;
}
