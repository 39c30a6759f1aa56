import type { Unsubscribe } from './Subscription';

export interface StockNotification {
  id: string;
  title: string;
  body: string;
  spoolId: string;
}

/** Local notifications. Nothing here uses a push service. */
export interface Notifications {
  /** Prompts if the system still allows it, and returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: StockNotification): Promise<void>;
  /** Also reports the notification that launched the app. */
  subscribeToPress(listener: (spoolId: string) => void): Unsubscribe;
}
