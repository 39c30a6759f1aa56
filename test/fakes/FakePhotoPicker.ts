import type { PhotoPicker, PhotoPickResult, PhotoSource } from '@/services/PhotoPicker';
import type { FakePermissionService } from './FakePermissionService';

/** Returns `result`, unless `permissions` denies the source. */
export class FakePhotoPicker implements PhotoPicker {
  sources: readonly PhotoSource[] = ['camera', 'library'];
  result: PhotoPickResult = { status: 'picked', uris: ['file:///picked/photo.jpg'] };

  constructor(private readonly permissions: FakePermissionService) {}

  async pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
    if (this.permissions.statuses[source === 'camera' ? 'camera' : 'photoLibrary'] === 'denied') {
      return { status: 'denied' };
    }
    if (this.result.status === 'picked') {
      return { status: 'picked', uris: this.result.uris.slice(0, maxCount) };
    }
    return this.result;
  }
}
