import ImageResizer from '@bam.tech/react-native-image-resizer';
import { DocumentDirectoryPath, exists, mkdir, moveFile, readDir } from 'react-native-fs';
import { PHOTO_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX } from '@/domain/records/photo';
import type { ImageInput, ImageSize, PhotoStorage, PhotoVariant } from '@/services/PhotoStorage';
import {
  appendBytes,
  convertPathToUri,
  convertUriToPath,
  createTemporaryDirectoryFactory,
  deletePath,
  readBytes,
} from './fileSystem';

const PHOTOS_PATH = `${DocumentDirectoryPath}/photos`;
// On iOS the resizer writes only under the documents directory.
const STAGING_PATH = `${DocumentDirectoryPath}/photo-staging`;

const JPEG_QUALITY = 80;
const ROTATION_DEGREES = 0;
const KEEP_METADATA = false;
const LONG_EDGES_PX: Record<PhotoVariant, number> = {
  full: PHOTO_LONG_EDGE_PX,
  thumbnail: THUMBNAIL_LONG_EDGE_PX,
};

function getPhotoDirectory(photoId: string): string {
  return `${PHOTOS_PATH}/${photoId}`;
}

function getVariantPath(directory: string, variant: PhotoVariant): string {
  return `${directory}/${variant}.jpg`;
}

/** Writes `variant` into `directory`. The resizer applies the EXIF orientation to the pixels. */
async function writeVariant(
  sourcePath: string,
  directory: string,
  variant: PhotoVariant,
): Promise<ImageSize> {
  const { path, width, height } = await ImageResizer.createResizedImage(
    convertPathToUri(sourcePath),
    LONG_EDGES_PX[variant],
    LONG_EDGES_PX[variant],
    'JPEG',
    JPEG_QUALITY,
    ROTATION_DEGREES,
    directory,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  await moveFile(path, getVariantPath(directory, variant));
  return { width, height };
}

/** Deletes the source afterwards: it is a temporary copy that may hold location metadata. */
async function writeResizedImage(image: ImageInput, directory: string): Promise<ImageSize> {
  const sourcePath = 'uri' in image ? convertUriToPath(image.uri) : `${directory}/source`;
  try {
    if ('bytes' in image) {
      await appendBytes(sourcePath, image.bytes);
    }
    return await writeVariant(sourcePath, directory, 'full');
  } finally {
    await deletePath(sourcePath);
  }
}

/** Keeps each photo as a directory that holds `full.jpg` and `thumbnail.jpg`. */
export function createNativePhotoStorage(): PhotoStorage {
  const createStagingDirectory = createTemporaryDirectoryFactory(STAGING_PATH);

  /** Builds the photo in a staging directory and renames it, so that it is whole or absent. */
  async function storePhoto<Result>(
    photoId: string,
    writeFullVariant: (directory: string) => Promise<Result>,
  ): Promise<Result> {
    const directory = await createStagingDirectory();
    try {
      const result = await writeFullVariant(directory);
      await writeVariant(getVariantPath(directory, 'full'), directory, 'thumbnail');
      await mkdir(PHOTOS_PATH);
      await deletePath(getPhotoDirectory(photoId));
      await moveFile(directory, getPhotoDirectory(photoId));
      return result;
    } catch (error) {
      await deletePath(directory);
      throw error;
    }
  }

  return {
    importImage: (photoId, image) =>
      storePhoto(photoId, directory => writeResizedImage(image, directory)),
    writePhoto: (photoId, jpegBytes) =>
      storePhoto(photoId, directory => appendBytes(getVariantPath(directory, 'full'), jpegBytes)),
    readPhoto: photoId => readBytes(getVariantPath(getPhotoDirectory(photoId), 'full')),
    async getPhotoUri(photoId, variant) {
      const path = getVariantPath(getPhotoDirectory(photoId), variant);
      if (!(await exists(path))) {
        throw new Error(`Photo ${photoId} has no file on this device.`);
      }
      return convertPathToUri(path);
    },
    async deletePhotos(photoIds) {
      await Promise.all(photoIds.map(photoId => deletePath(getPhotoDirectory(photoId))));
    },
    async listPhotoIds() {
      const entries = (await exists(PHOTOS_PATH)) ? await readDir(PHOTOS_PATH) : [];
      return entries.map(entry => entry.name);
    },
  };
}
