import type { NetworkMonitor } from '@/services/NetworkMonitor';
import type { Unsubscribe } from '@/services/Subscription';
import { ListenerList } from '@/utils/ListenerList';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  private readonly listeners = new ListenerList<boolean>();

  subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline);
    return this.listeners.subscribe(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.notifyAll(isOnline);
  }
}
