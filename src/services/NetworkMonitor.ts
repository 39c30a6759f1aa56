import type { Unsubscribe } from './Subscription';

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then at each change. Makes no request. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
