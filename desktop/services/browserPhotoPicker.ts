import type { PhotoPicker } from '@/services/PhotoPicker';
import { showFileDialog } from './browserFiles';

export const browserPhotoPicker: PhotoPicker = {
  sources: ['library'],

  async pickPhotos(_source, maxCount) {
    const files = await showFileDialog({ accept: 'image/*', multiple: maxCount > 1 });
    if (files.length === 0) {
      return { status: 'cancelled' };
    }
    // Each URL references a file on disk and holds none of its bytes, so it is not revoked.
    const uris = files.slice(0, maxCount).map(file => URL.createObjectURL(file));
    return { status: 'picked', uris };
  },
};
