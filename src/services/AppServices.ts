import type { AppWindow } from './AppWindow';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { FileDrop } from './FileDrop';
import type { FilePicker } from './FilePicker';
import type { FileSharing } from './FileSharing';
import type { Haptics } from './Haptics';
import type { KeyboardShortcuts } from './KeyboardShortcuts';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifications } from './Notifications';
import type { PermissionService } from './PermissionService';
import type { PhotoPicker } from './PhotoPicker';
import type { PhotoStorage } from './PhotoStorage';
import type { PreferenceStorage } from './PreferenceStorage';
import type { SecureStorage } from './SecureStorage';
import type { ServerTransport } from './ServerTransport';
import type { SqlDriver } from './SqlDriver';

/** The device capabilities that an entry point passes to `App`. */
export interface AppServices {
  sqlDriver: SqlDriver;
  secureStorage: SecureStorage;
  preferenceStorage: PreferenceStorage;
  photoPicker: PhotoPicker;
  photoStorage: PhotoStorage;
  permissions: PermissionService;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  notifications: Notifications;
  networkMonitor: NetworkMonitor;
  billing: Billing;
  clock: Clock;
  /** The sync server's address, or null in a build without one. */
  apiBaseUrl: string | null;
  /** How the server at `apiBaseUrl` is reached. The default is HTTP and Socket.IO. */
  serverTransport?: ServerTransport;
  /** Phone only. */
  haptics?: Haptics;
  /** Desktop only. */
  fileDrop?: FileDrop;
  /** Desktop only. */
  keyboardShortcuts?: KeyboardShortcuts;
  /** Desktop only. */
  appWindow?: AppWindow;
}
