import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { PhotoPicker, PhotoPickResult, PhotoSource } from '@/services/PhotoPicker';
import { convertUriToPath, deletePath } from './fileSystem';

function launchPicker(source: PhotoSource, maxCount: number): Promise<ImagePickerResponse> {
  // includeExtra and saveToPhotos stay off: they would need access to the whole photo library.
  return source === 'camera'
    ? launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
    : launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
}

async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
  const { didCancel, errorCode, errorMessage, assets = [] } = await launchPicker(source, maxCount);
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode === 'camera_unavailable') {
    return { status: 'unavailable' };
  }
  if (errorCode !== undefined) {
    throw new Error(`The image picker failed for source "${source}": ${errorMessage ?? errorCode}`);
  }
  // Without the system photo picker, Android falls back to one that ignores selectionLimit.
  const uris = assets.flatMap(asset => asset.uri ?? []);
  await Promise.all(uris.slice(maxCount).map(uri => deletePath(convertUriToPath(uri))));
  return { status: 'picked', uris: uris.slice(0, maxCount) };
}

export const nativePhotoPicker: PhotoPicker = { sources: ['camera', 'library'], pickPhotos };
