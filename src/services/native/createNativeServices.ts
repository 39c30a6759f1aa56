import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { AppServices } from '@/services/AppServices';
import { systemClock } from '@/services/Clock';
import { nativeFilePicker } from './filePicker';
import { createNativeFileSharing } from './fileSharing';
import { nativeHaptics } from './haptics';
import { createNativeNetworkMonitor } from './networkMonitor';
import { createNativeNotifications } from './notifications';
import { nativePermissions } from './permissions';
import { nativePhotoPicker } from './photoPicker';
import { createNativePhotoStorage } from './photoStorage';
import { nativeSecureStorage } from './secureStorage';
import { createNativeSqlDriver } from './sqlDriver';

type NativeServicesOptions = Pick<AppServices, 'billing' | 'apiBaseUrl'>;

/** Returns the services of a phone or tablet. Call it once, while the entry module loads. */
export function createNativeServices({ billing, apiBaseUrl }: NativeServicesOptions): AppServices {
  return {
    sqlDriver: createNativeSqlDriver(),
    secureStorage: nativeSecureStorage,
    preferenceStorage: createAsyncStorage('preferences'),
    photoPicker: nativePhotoPicker,
    photoStorage: createNativePhotoStorage(),
    permissions: nativePermissions,
    filePicker: nativeFilePicker,
    fileSharing: createNativeFileSharing(),
    notifications: createNativeNotifications(),
    networkMonitor: createNativeNetworkMonitor(),
    haptics: nativeHaptics,
    clock: systemClock,
    billing,
    apiBaseUrl,
  };
}
