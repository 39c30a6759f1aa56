import type { DroppedFile, FileDrop } from '@/services/FileDrop';
import type { Unsubscribe } from '@/services/Subscription';
import { ListenerList } from '@/utils/ListenerList';

export class FakeFileDrop implements FileDrop {
  private readonly dropListeners = new ListenerList<DroppedFile[]>();
  private readonly dragListeners = new ListenerList<boolean>();

  subscribeToDrop(listener: (files: DroppedFile[]) => void): Unsubscribe {
    return this.dropListeners.subscribe(listener);
  }

  subscribeToDrag(listener: (isDragging: boolean) => void): Unsubscribe {
    return this.dragListeners.subscribe(listener);
  }

  startDrag(): void {
    this.dragListeners.notifyAll(true);
  }

  dropFiles(files: DroppedFile[]): void {
    this.dragListeners.notifyAll(false);
    this.dropListeners.notifyAll(files);
  }
}
