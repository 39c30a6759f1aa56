import type { DroppedFile, FileDrop } from '@/services/FileDrop';
import { ListenerList } from '@/utils/ListenerList';
import { createRangeReader } from './browserFiles';

export function createBrowserFileDrop(): FileDrop {
  const dropListeners = new ListenerList<DroppedFile[]>();
  const dragListeners = new ListenerList<boolean>();
  // dragenter and dragleave fire for every element that the pointer crosses.
  let enteredElementCount = 0;

  function setEnteredElementCount(count: number): void {
    const wasDragging = enteredElementCount > 0;
    enteredElementCount = Math.max(0, count);
    const isDragging = enteredElementCount > 0;
    if (isDragging !== wasDragging) {
      dragListeners.notifyAll(isDragging);
    }
  }

  function addFileDragListener(
    type: 'dragenter' | 'dragover' | 'dragleave' | 'drop',
    listener: (dataTransfer: DataTransfer) => void,
  ): void {
    window.addEventListener(type, event => {
      if (event.dataTransfer?.types.includes('Files')) {
        // By default, the browser replaces the app with the dropped file.
        event.preventDefault();
        listener(event.dataTransfer);
      }
    });
  }

  addFileDragListener('dragenter', () => setEnteredElementCount(enteredElementCount + 1));
  addFileDragListener('dragleave', () => setEnteredElementCount(enteredElementCount - 1));
  addFileDragListener('dragover', dataTransfer => {
    dataTransfer.dropEffect = dropListeners.isEmpty ? 'none' : 'copy';
  });
  addFileDragListener('drop', dataTransfer => {
    setEnteredElementCount(0);
    dropListeners.notifyAll([...dataTransfer.files].map(createRangeReader));
  });

  return {
    subscribeToDrop: listener => dropListeners.subscribe(listener),
    subscribeToDrag: listener => dragListeners.subscribe(listener),
  };
}
