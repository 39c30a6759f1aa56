export type Permission = 'camera' | 'photoLibrary' | 'notifications';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  /** Never prompts. */
  getStatus(permission: Permission): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
