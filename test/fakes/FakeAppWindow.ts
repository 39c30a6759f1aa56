import type { AppWindow } from '@/services/AppWindow';
import type { Unsubscribe } from '@/services/Subscription';
import { ListenerList } from '@/utils/ListenerList';

export class FakeAppWindow implements AppWindow {
  isUpdateInstalled = false;
  unloadGuardCount = 0;
  private readonly updateListeners = new ListenerList<() => void>();

  subscribeToUpdate(listener: (installUpdate: () => void) => void): Unsubscribe {
    return this.updateListeners.subscribe(listener);
  }

  preventUnload(): Unsubscribe {
    this.unloadGuardCount += 1;
    return () => {
      this.unloadGuardCount -= 1;
    };
  }

  offerUpdate(): void {
    this.updateListeners.notifyAll(() => {
      this.isUpdateInstalled = true;
    });
  }
}
