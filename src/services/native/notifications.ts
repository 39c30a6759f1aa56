import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notifications, StockNotification } from '@/services/Notifications';

const ANDROID_CHANNEL = { id: 'stock-alerts', name: 'Filament alerts' };
const ANDROID_SMALL_ICON = 'ic_notification';
const ANDROID_ICON_COLOR = '#0D9488';

async function requestPermission(): Promise<boolean> {
  const { authorizationStatus } = await notifee.requestPermission({ badge: false });
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function showNotification({ id, title, body, spoolId }: StockNotification): Promise<void> {
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.displayNotification({
    id,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    data: { spoolId },
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: ANDROID_SMALL_ICON,
      color: ANDROID_ICON_COLOR,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
  });
}

/** Notifee renders text as HTML on Android, and `text` holds names that the user typed. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

/** Call this while the entry module loads: Notifee needs its background handler that early. */
export function createNativeNotifications(): Notifications {
  let pressListener: ((spoolId: string) => void) | null = null;
  let pendingSpoolId: string | null = null;
  // iOS reports the launching notification as an event; Android has to be asked, once.
  let needsInitialNotification = Platform.OS === 'android';

  function reportPress(notification: Notification | undefined): void {
    const spoolId = notification?.data?.spoolId;
    if (typeof spoolId !== 'string') {
      return;
    }
    if (pressListener === null) {
      pendingSpoolId = spoolId;
    } else {
      pressListener(spoolId);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));

  return {
    requestPermission,
    showNotification,
    subscribeToPress(listener) {
      pressListener = listener;
      if (pendingSpoolId !== null) {
        listener(pendingSpoolId);
      } else if (needsInitialNotification) {
        void notifee.getInitialNotification().then(initial => reportPress(initial?.notification));
      }
      pendingSpoolId = null;
      needsInitialNotification = false;
      return () => {
        pressListener = null;
      };
    },
  };
}
