import type { DroppedFile, FileDrop } from '@/services/FileDrop';
import type { Unsubscribe } from '@/services/Subscription';

import { ListenerSet } from './ListenerSet';

export class FakeFileDrop implements FileDrop {
  private readonly dropListeners = new ListenerSet<DroppedFile[]>();
  private readonly dragListeners = new ListenerSet<boolean>();

  subscribeToDrop(listener: (files: DroppedFile[]) => void): Unsubscribe {
    return this.dropListeners.add(listener);
  }

  subscribeToDrag(listener: (isDragging: boolean) => void): Unsubscribe {
    return this.dragListeners.add(listener);
  }

  startDrag(): void {
    this.dragListeners.emit(true);
  }

  dropFiles(files: DroppedFile[]): void {
    this.dragListeners.emit(false);
    this.dropListeners.emit(files);
  }
}
