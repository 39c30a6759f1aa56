import type { Notifications, StockNotification } from '@/services/Notifications';
import type { Unsubscribe } from '@/services/Subscription';
import { ListenerList } from '@/utils/ListenerList';
import type { FakePermissionService } from './FakePermissionService';

export class FakeNotifications implements Notifications {
  readonly shownNotifications: StockNotification[] = [];
  /** The user's answer to the permission prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  private readonly pressListeners = new ListenerList<string>();

  constructor(private readonly permissions: FakePermissionService) {}

  async requestPermission(): Promise<boolean> {
    const { statuses } = this.permissions;
    if (statuses.notifications === 'undetermined') {
      statuses.notifications = this.promptAnswer;
    }
    return statuses.notifications === 'granted';
  }

  async showNotification(notification: StockNotification): Promise<void> {
    this.shownNotifications.push(notification);
  }

  subscribeToPress(listener: (spoolId: string) => void): Unsubscribe {
    return this.pressListeners.subscribe(listener);
  }

  pressNotification(spoolId: string): void {
    this.pressListeners.notifyAll(spoolId);
  }
}
