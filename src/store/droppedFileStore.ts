import { create } from 'zustand';
import type { PickedFile } from '@/services/FilePicker';

interface DroppedFileState {
  /** A slicer file that was dropped on the window, until the active editor takes it. */
  file: PickedFile | null;
}

export const useDroppedFileStore = create<DroppedFileState>(() => ({ file: null }));
