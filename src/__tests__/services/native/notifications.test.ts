import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNativeNotifications } from '@/services/native/notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const NOTIFICATION = { id: 'n1', title: 'Black & <white>', body: '90 g left', spoolId: 's1' };
const PRESS = { type: EventType.PRESS, detail: { notification: { data: { spoolId: 's1' } } } };

function emitEvent(registration: 'onForegroundEvent' | 'onBackgroundEvent', event: object) {
  jest.mocked(notifee[registration]).mock.lastCall[0](event);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
  [AuthorizationStatus.DENIED, false],
])('maps the authorization status %i to %s', async (authorizationStatus, expected) => {
  jest.mocked(notifee.requestPermission).mockResolvedValue({ authorizationStatus });

  expect(await createNativeNotifications().requestPermission()).toBe(expected);
});

it('displays a notification that opens the app and names its spool', async () => {
  await createNativeNotifications().showNotification(NOTIFICATION);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0]).toMatchObject({
    id: 'n1',
    title: 'Black & <white>',
    data: { spoolId: 's1' },
    android: { channelId: 'stock-alerts', pressAction: { id: 'default' } },
  });
});

it('escapes markup on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await createNativeNotifications().showNotification(NOTIFICATION);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall[0].title).toBe(
    'Black &amp; &lt;white>',
  );
});

it('rejects when the notification cannot be displayed', async () => {
  jest.mocked(notifee.displayNotification).mockRejectedValueOnce(new Error('Invalid channel'));

  await expect(createNativeNotifications().showNotification(NOTIFICATION)).rejects.toThrow(
    'Invalid channel',
  );
});

describe('subscribeToPress', () => {
  const listener = jest.fn();

  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports a press from %s',
    registration => {
      createNativeNotifications().subscribeToPress(listener);

      emitEvent(registration, PRESS);

      expect(listener.mock.calls).toEqual([['s1']]);
    },
  );

  it('ignores a dismissal', () => {
    createNativeNotifications().subscribeToPress(listener);

    emitEvent('onForegroundEvent', { ...PRESS, type: EventType.DISMISSED });

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports a press from before the subscription, once', () => {
    const notifications = createNativeNotifications();
    emitEvent('onBackgroundEvent', PRESS);

    notifications.subscribeToPress(listener)();
    notifications.subscribeToPress(listener);

    expect(listener.mock.calls).toEqual([['s1']]);
  });

  it('reports the notification that launched the app on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce(PRESS.detail);

    const spoolId = new Promise(resolve => createNativeNotifications().subscribeToPress(resolve));

    expect(await spoolId).toBe('s1');
  });

  it('stops after unsubscribing', () => {
    createNativeNotifications().subscribeToPress(listener)();

    emitEvent('onForegroundEvent', PRESS);

    expect(listener).not.toHaveBeenCalled();
  });
});
