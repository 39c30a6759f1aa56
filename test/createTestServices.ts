import type { AppServices } from '@/services/AppServices';
import { systemClock } from '@/services/Clock';
import { InMemorySqlDriver } from './database/InMemorySqlDriver';
import { FakeAppWindow } from './fakes/FakeAppWindow';
import { FakeBilling } from './fakes/FakeBilling';
import { FakeFileDrop } from './fakes/FakeFileDrop';
import { FakeFilePicker } from './fakes/FakeFilePicker';
import { FakeHaptics } from './fakes/FakeHaptics';
import { FakeKeyboardShortcuts } from './fakes/FakeKeyboardShortcuts';
import { FakeNetworkMonitor } from './fakes/FakeNetworkMonitor';
import { FakeNotifications } from './fakes/FakeNotifications';
import { FakePermissionService } from './fakes/FakePermissionService';
import { FakePhotoPicker } from './fakes/FakePhotoPicker';
import { InMemoryFileSharing } from './fakes/InMemoryFileSharing';
import { InMemoryPhotoStorage } from './fakes/InMemoryPhotoStorage';
import { InMemoryPreferenceStorage } from './fakes/InMemoryPreferenceStorage';
import { InMemorySecureStorage } from './fakes/InMemorySecureStorage';

export type TestServices = ReturnType<typeof createTestServices>;

/** A device made of fakes, with the optional capabilities of both phone and desktop. */
export function createTestServices({
  clock = systemClock,
  apiBaseUrl = null,
}: Partial<Pick<AppServices, 'clock' | 'apiBaseUrl'>> = {}) {
  const permissions = new FakePermissionService();
  return {
    sqlDriver: new InMemorySqlDriver(),
    secureStorage: new InMemorySecureStorage(),
    preferenceStorage: new InMemoryPreferenceStorage(),
    photoPicker: new FakePhotoPicker(permissions),
    photoStorage: new InMemoryPhotoStorage(),
    permissions,
    filePicker: new FakeFilePicker(),
    fileSharing: new InMemoryFileSharing(),
    notifications: new FakeNotifications(permissions),
    networkMonitor: new FakeNetworkMonitor(),
    billing: new FakeBilling(clock),
    clock,
    apiBaseUrl,
    haptics: new FakeHaptics(),
    fileDrop: new FakeFileDrop(),
    keyboardShortcuts: new FakeKeyboardShortcuts(),
    appWindow: new FakeAppWindow(),
  } satisfies AppServices;
}
