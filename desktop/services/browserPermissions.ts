import type { PermissionService, PermissionStatus } from '@/services/PermissionService';

function getNotificationStatus(): PermissionStatus {
  if (!('Notification' in window)) {
    return 'denied';
  }
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const browserPermissions: PermissionService = {
  // Photos come through the file dialog, which needs no permission.
  getStatus: async permission =>
    permission === 'notifications' ? getNotificationStatus() : 'granted',

  // A page cannot open the browser's settings, so this says where they are.
  openSettings: async () =>
    window.alert('Open this site’s settings from your browser’s address bar or app menu.'),
};
