import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { ActionSheet } from '@/components/common/ActionSheet';
import { Button } from '@/components/common/Button';
import { useServices } from '@/contexts/ServicesContext';
import type { PhotoSource } from '@/services/PhotoPicker';
import { SOURCE_LABELS, usePhotoPicker } from './usePhotoPicker';

const SOURCE_ICONS = { camera: Camera, library: Images };

interface AddPhotoButtonProps {
  maxCount: number;
  onPick: (uris: string[]) => void;
}

export function AddPhotoButton({ maxCount, onPick }: AddPhotoButtonProps): ReactNode {
  const { photoPicker, permissions } = useServices();
  const pickPhotos = usePhotoPicker();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function pickFromSource(source: PhotoSource): Promise<void> {
    onPick(await pickPhotos(source, maxCount));
  }

  async function handlePress(): Promise<void> {
    const hasCamera = photoPicker.sources.includes('camera');
    // With the library denied, the explanation comes first and offers the camera itself.
    if (hasCamera && (await permissions.getStatus('photoLibrary')) !== 'denied') {
      setIsSheetOpen(true);
    } else {
      await pickFromSource('library');
    }
  }

  return (
    <>
      <Button variant="tonal" icon={Camera} label="Add photo" onPress={handlePress} />
      <ActionSheet
        isOpen={isSheetOpen}
        title="Add a photo"
        onClose={() => setIsSheetOpen(false)}
        actions={photoPicker.sources.map(source => ({
          label: SOURCE_LABELS[source],
          icon: SOURCE_ICONS[source],
          onPress: () => void pickFromSource(source),
        }))}
      />
    </>
  );
}
