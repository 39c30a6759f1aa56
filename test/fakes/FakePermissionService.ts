import type { Permission, PermissionService, PermissionStatus } from '@/services/PermissionService';

export class FakePermissionService implements PermissionService {
  readonly statuses: Record<Permission, PermissionStatus> = {
    camera: 'granted',
    photoLibrary: 'granted',
    notifications: 'undetermined',
  };
  openSettingsCount = 0;

  async getStatus(permission: Permission): Promise<PermissionStatus> {
    return this.statuses[permission];
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
