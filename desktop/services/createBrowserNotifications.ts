import type { Notifications } from '@/services/Notifications';
import { ListenerList } from '@/utils/ListenerList';

export function createBrowserNotifications(): Notifications {
  const pressListeners = new ListenerList<string>();

  return {
    requestPermission: async () =>
      'Notification' in window && (await Notification.requestPermission()) === 'granted',

    async showNotification({ id, title, body, spoolId }) {
      const notification = new Notification(title, { body, tag: id, icon: '/icons/icon-192.png' });
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        pressListeners.notifyAll(spoolId);
      });
    },

    subscribeToPress: listener => pressListeners.subscribe(listener),
  };
}
