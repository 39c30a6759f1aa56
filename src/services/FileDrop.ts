import type { PickedFile } from './FilePicker';
import type { Unsubscribe } from './Subscription';

export interface DroppedFile extends PickedFile {
  readonly mimeType: string;
}

/** Files dragged onto the window. */
export interface FileDrop {
  subscribeToDrop(listener: (files: DroppedFile[]) => void): Unsubscribe;
  subscribeToDrag(listener: (isDragging: boolean) => void): Unsubscribe;
}
