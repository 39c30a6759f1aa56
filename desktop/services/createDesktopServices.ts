import type { AppServices } from '@/services/AppServices';
import { systemClock } from '@/services/Clock';
import { unavailableBilling } from '@/services/unavailableBilling';
import { createOpfsSqlDriver } from '../database/createOpfsSqlDriver';
import { browserFilePicker } from './browserFilePicker';
import { browserNetworkMonitor } from './browserNetworkMonitor';
import { browserPermissions } from './browserPermissions';
import { browserPhotoPicker } from './browserPhotoPicker';
import { createBrowserAppWindow } from './createBrowserAppWindow';
import { createBrowserFileDrop } from './createBrowserFileDrop';
import { createBrowserFileSharing } from './createBrowserFileSharing';
import { createBrowserKeyboardShortcuts } from './createBrowserKeyboardShortcuts';
import { createBrowserNotifications } from './createBrowserNotifications';
import { createOpfsPhotoStorage } from './createOpfsPhotoStorage';
import { createBrowserPreferenceStorage, createBrowserSecureStorage } from './webStorage';

interface DesktopServiceOptions {
  /** Separates this logbook's database, photos and settings from others of the same origin. */
  namespace: string;
  apiBaseUrl: string | null;
  updateDownloaded?: Promise<() => void>;
}

export function createDesktopServices({
  namespace,
  apiBaseUrl,
  updateDownloaded,
}: DesktopServiceOptions): AppServices {
  return {
    sqlDriver: createOpfsSqlDriver(namespace),
    secureStorage: createBrowserSecureStorage(namespace),
    preferenceStorage: createBrowserPreferenceStorage(namespace),
    photoPicker: browserPhotoPicker,
    photoStorage: createOpfsPhotoStorage(namespace),
    permissions: browserPermissions,
    filePicker: browserFilePicker,
    fileSharing: createBrowserFileSharing(namespace),
    notifications: createBrowserNotifications(),
    networkMonitor: browserNetworkMonitor,
    billing: unavailableBilling,
    clock: systemClock,
    apiBaseUrl,
    fileDrop: createBrowserFileDrop(),
    keyboardShortcuts: createBrowserKeyboardShortcuts(),
    appWindow: createBrowserAppWindow(updateDownloaded),
  };
}
