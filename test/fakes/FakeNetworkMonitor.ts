import type { NetworkMonitor } from '@/services/NetworkMonitor';
import type { Unsubscribe } from '@/services/Subscription';

import { ListenerSet } from './ListenerSet';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  private readonly listeners = new ListenerSet<boolean>();

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.listeners.add(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.emit(isOnline);
  }
}
