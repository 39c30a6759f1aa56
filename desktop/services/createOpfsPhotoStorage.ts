import { PHOTO_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX } from '@/domain/records/photo';
import type { ImageInput, PhotoStorage, PhotoVariant } from '@/services/PhotoStorage';
import { encodeJpeg } from './encodeJpeg';
import { createBlob, getDirectory, listFileNames, readFile, removeFile, writeFile } from './opfs';

const FILE_SUFFIXES: Record<PhotoVariant, string> = {
  full: '.full.jpg',
  thumbnail: '.thumbnail.jpg',
};

function getFileName(photoId: string, variant: PhotoVariant): string {
  return photoId + FILE_SUFFIXES[variant];
}

async function loadImage(image: ImageInput): Promise<Blob> {
  if ('bytes' in image) {
    return createBlob(image.bytes);
  }
  const response = await fetch(image.uri);
  return response.blob();
}

export function createOpfsPhotoStorage(namespace: string): PhotoStorage {
  const objectUrlsByFileName = new Map<string, string>();
  const getPhotoDirectory = (): Promise<FileSystemDirectoryHandle> =>
    getDirectory(namespace, 'photos');

  function revokeObjectUrl(fileName: string): void {
    const objectUrl = objectUrlsByFileName.get(fileName);
    if (objectUrl) {
      URL.revokeObjectURL(objectUrl);
      objectUrlsByFileName.delete(fileName);
    }
  }

  async function readVariant(photoId: string, variant: PhotoVariant): Promise<File> {
    return readFile(await getPhotoDirectory(), getFileName(photoId, variant));
  }

  async function writeVariant(photoId: string, variant: PhotoVariant, jpeg: Blob): Promise<void> {
    const fileName = getFileName(photoId, variant);
    await writeFile(await getPhotoDirectory(), fileName, jpeg);
    revokeObjectUrl(fileName);
  }

  async function deletePhotos(photoIds: readonly string[]): Promise<void> {
    const directory = await getPhotoDirectory();
    const fileNames = photoIds.flatMap(id => [
      getFileName(id, 'full'),
      getFileName(id, 'thumbnail'),
    ]);
    fileNames.forEach(revokeObjectUrl);
    await Promise.all(fileNames.map(fileName => removeFile(directory, fileName)));
  }

  async function storePhoto(photoId: string, jpeg: Blob): Promise<void> {
    const thumbnail = await encodeJpeg(jpeg, THUMBNAIL_LONG_EDGE_PX);
    try {
      // listPhotoIds reads the full files, so a listed photo always has its thumbnail.
      await writeVariant(photoId, 'thumbnail', thumbnail.blob);
      await writeVariant(photoId, 'full', jpeg);
    } catch (error) {
      await deletePhotos([photoId]);
      throw error;
    }
  }

  return {
    deletePhotos,
    writePhoto: (photoId, jpegBytes) => storePhoto(photoId, createBlob(jpegBytes)),

    async importImage(photoId, image) {
      const { blob, width, height } = await encodeJpeg(await loadImage(image), PHOTO_LONG_EDGE_PX);
      await storePhoto(photoId, blob);
      return { width, height };
    },

    async readPhoto(photoId) {
      const file = await readVariant(photoId, 'full');
      return new Uint8Array(await file.arrayBuffer());
    },

    async getPhotoUri(photoId, variant) {
      const fileName = getFileName(photoId, variant);
      const objectUrl =
        objectUrlsByFileName.get(fileName) ??
        URL.createObjectURL(await readVariant(photoId, variant));
      objectUrlsByFileName.set(fileName, objectUrl);
      return objectUrl;
    },

    async listPhotoIds() {
      const fileNames = await listFileNames(await getPhotoDirectory());
      return fileNames
        .filter(fileName => fileName.endsWith(FILE_SUFFIXES.full))
        .map(fileName => fileName.slice(0, -FILE_SUFFIXES.full.length));
    },
  };
}
