import type { AppWindow } from '@/services/AppWindow';
import type { Unsubscribe } from '@/services/Subscription';

import { ListenerSet } from './ListenerSet';

export class FakeAppWindow implements AppWindow {
  isUpdateInstalled = false;
  unloadGuardCount = 0;
  private readonly updateListeners = new ListenerSet<() => void>();

  subscribeToUpdate(listener: (installUpdate: () => void) => void): Unsubscribe {
    return this.updateListeners.add(listener);
  }

  preventUnload(): Unsubscribe {
    this.unloadGuardCount += 1;
    return () => {
      this.unloadGuardCount -= 1;
    };
  }

  offerUpdate(): void {
    this.updateListeners.emit(() => {
      this.isUpdateInstalled = true;
    });
  }
}
