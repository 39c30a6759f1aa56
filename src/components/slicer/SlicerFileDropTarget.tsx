import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useUpgrade } from '@/contexts/UpgradeContext';
import { useRunAction } from '@/hooks/useRunAction';
import { readSlicerFile } from '@/importers/slicer/readSlicerFile';
import { describeReadFailure } from '@/importers/slicer/SlicerFileError';
import { getRouteDefinition } from '@/navigation/routeDefinitions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useNavigationRoot } from '@/navigation/useNavigationRoot';
import type { DroppedFile } from '@/services/FileDrop';
import { useDroppedFileStore } from '@/store/droppedFileStore';
import { DropOverlay } from './DropOverlay';

type DropAction = 'logPrint' | 'fillPrint' | 'fillTodo';

const OVERLAY_TITLES: Record<DropAction, string> = {
  logPrint: 'Drop to log a print',
  fillPrint: 'Drop a slicer file or photos',
  fillTodo: 'Drop to fill in this to-do',
};

/** Returns null for a screen that has unsaved input or takes another kind of file. */
function getDropAction(routeName = 'Home'): DropAction | null {
  if (routeName === 'PrintEditor') {
    return 'fillPrint';
  }
  if (routeName === 'TodoEditor') {
    return 'fillTodo';
  }
  const isBusy = routeName === 'Backup' || getRouteDefinition(routeName).role === 'dialog';
  return isBusy ? null : 'logPrint';
}

/** Passes a file dropped on the window to the open editor, or else to a new print. */
export function SlicerFileDropTarget(): ReactNode {
  const { fileDrop } = useServices();
  const root = useNavigationRoot();
  const { navigate } = useAppNavigation();
  const { checkLimit } = useUpgrade();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const [dragAction, setDragAction] = useState<DropAction | null>(null);

  async function logPrint(file: DroppedFile): Promise<void> {
    try {
      // A refused file opens no editor.
      await readSlicerFile(file);
    } catch (error) {
      showToast({ message: describeReadFailure(error), isError: true });
      return;
    }
    if (await checkLimit('printJob')) {
      useDroppedFileStore.setState({ file });
      navigate('PrintEditor');
    }
  }

  const handleDrag = useEffectEvent((isDragging: boolean) => {
    setDragAction(isDragging ? getDropAction(root.getCurrentRoute()?.name) : null);
  });

  const handleDrop = useEffectEvent((files: DroppedFile[]) => {
    const action = getDropAction(root.getCurrentRoute()?.name);
    // The print editor's photo field takes the images.
    const file = files.find(
      ({ mimeType }) => action !== 'fillPrint' || !mimeType.startsWith('image/'),
    );
    if (action === null || file === undefined) {
      return;
    }
    if (action === 'logPrint') {
      runAction(() => logPrint(file));
    } else {
      useDroppedFileStore.setState({ file });
    }
  });

  useEffect(() => fileDrop?.subscribeToDrag(isDragging => handleDrag(isDragging)), [fileDrop]);
  useEffect(() => fileDrop?.subscribeToDrop(files => handleDrop(files)), [fileDrop]);

  return dragAction && <DropOverlay title={OVERLAY_TITLES[dragAction]} />;
}
