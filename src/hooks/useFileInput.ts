import { useEffect, useEffectEvent } from 'react';
import { useIsScreenActive } from '@/contexts/ScreenActivityContext';
import { useServices } from '@/contexts/ServicesContext';
import type { PickedFile } from '@/services/FilePicker';
import { useRunAction } from './useRunAction';

/**
 * Passes `onFile` each file that is dropped on the active screen, and returns a function that
 * opens the file picker for it. `onFile` must release the file.
 */
export function useFileInput(onFile: (file: PickedFile) => void, isEnabled: boolean): () => void {
  const { filePicker, fileDrop } = useServices();
  const isActive = useIsScreenActive();
  const runAction = useRunAction();
  const handleDrop = useEffectEvent(([file]: PickedFile[]) => file && onFile(file));

  useEffect(
    () => (isActive && isEnabled ? fileDrop?.subscribeToDrop(handleDrop) : undefined),
    [fileDrop, isActive, isEnabled],
  );

  return () =>
    runAction(async () => {
      const file = await filePicker.pickFile();
      if (file) {
        onFile(file);
      }
    });
}
