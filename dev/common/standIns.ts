import type { AppServices } from '@/services/AppServices';
import type { Notifications } from '@/services/Notifications';
import type { Permission, PermissionService } from '@/services/PermissionService';
import type { PhotoPicker } from '@/services/PhotoPicker';
import { FakeBilling } from '../../test/fakes/FakeBilling';
import { FakeNetworkMonitor } from '../../test/fakes/FakeNetworkMonitor';
import { FaultySqlDriver } from './FaultySqlDriver';

/** The switches of a dev entry. A change takes effect at the app's next call. */
export interface StandIns {
  billing: FakeBilling;
  networkMonitor: FakeNetworkMonitor;
  sqlDriver: FaultySqlDriver;
  deniedPermissions: Set<Permission>;
}

function wrapPermissions(service: PermissionService, denied: Set<Permission>): PermissionService {
  return {
    getStatus: async permission =>
      denied.has(permission) ? 'denied' : service.getStatus(permission),
    openSettings: () => service.openSettings(),
  };
}

function wrapPhotoPicker(picker: PhotoPicker, denied: Set<Permission>): PhotoPicker {
  return {
    sources: picker.sources,
    pickPhotos: async (source, maxCount) =>
      denied.has(source === 'camera' ? 'camera' : 'photoLibrary')
        ? { status: 'denied' }
        : picker.pickPhotos(source, maxCount),
  };
}

function wrapNotifications(service: Notifications, denied: Set<Permission>): Notifications {
  return {
    requestPermission: async () => !denied.has('notifications') && service.requestPermission(),
    showNotification: notification => service.showNotification(notification),
    subscribeToPress: listener => service.subscribeToPress(listener),
  };
}

/** Returns `realServices` with a stand-in store, and with switches in front of the others. */
export function installStandIns(realServices: AppServices): {
  services: AppServices;
  standIns: StandIns;
} {
  const billing = new FakeBilling();
  const networkMonitor = new FakeNetworkMonitor();
  const sqlDriver = new FaultySqlDriver(realServices.sqlDriver);
  const deniedPermissions = new Set<Permission>();

  realServices.networkMonitor.subscribe(isOnline => networkMonitor.setOnline(isOnline));

  return {
    standIns: { billing, networkMonitor, sqlDriver, deniedPermissions },
    services: {
      ...realServices,
      billing,
      networkMonitor,
      sqlDriver,
      permissions: wrapPermissions(realServices.permissions, deniedPermissions),
      photoPicker: wrapPhotoPicker(realServices.photoPicker, deniedPermissions),
      notifications: wrapNotifications(realServices.notifications, deniedPermissions),
    },
  };
}
