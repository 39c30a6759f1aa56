import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type { Permission, PermissionService, PermissionStatus } from '@/services/PermissionService';

/** Android reports `denied` before the first prompt too. */
async function getNotificationStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function getStatus(permission: Permission): Promise<PermissionStatus> {
  switch (permission) {
    case 'notifications':
      return getNotificationStatus();
    case 'photoLibrary':
      // Both systems' photo pickers run outside the app and need no permission.
      return 'granted';
    case 'camera':
      // Android hands over to the camera app. On iOS, `PhotoPicker` prompts and reports a refusal.
      return Platform.OS === 'android' ? 'granted' : 'undetermined';
  }
}

export const nativePermissions: PermissionService = {
  getStatus,
  openSettings: () => Linking.openSettings(),
};
