import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { nativePermissions } from '@/services/native/permissions';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('maps the notification status %i to %s', async (authorizationStatus, expected) => {
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue({ authorizationStatus });

  expect(await nativePermissions.getStatus('notifications')).toBe(expected);
});

it.each([
  ['android', 'camera', 'granted'],
  ['android', 'photoLibrary', 'granted'],
  ['ios', 'camera', 'undetermined'],
  ['ios', 'photoLibrary', 'granted'],
] as const)('on %s reports %s as %s', async (platform, permission, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await nativePermissions.getStatus(permission)).toBe(expected);
});

it("opens the app's page in system settings", async () => {
  await nativePermissions.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
