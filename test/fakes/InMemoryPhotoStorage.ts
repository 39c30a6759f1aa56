import { strToU8 } from 'fflate';
import type { ImageInput, ImageSize, PhotoStorage, PhotoVariant } from '@/services/PhotoStorage';

const JPEG_START = [0xff, 0xd8, 0xff];
const JPEG_END = [0xff, 0xd9];

/** Decodes nothing: an imported image is stored as its input between JPEG markers. */
export class InMemoryPhotoStorage implements PhotoStorage {
  readonly photos = new Map<string, Uint8Array>();
  /** While set, each write rejects with it. */
  writeError: Error | null = null;

  async importImage(photoId: string, image: ImageInput): Promise<ImageSize> {
    const content = 'bytes' in image ? image.bytes : strToU8(image.uri);
    await this.writePhoto(photoId, Uint8Array.from([...JPEG_START, ...content, ...JPEG_END]));
    return { width: 1600, height: 1200 };
  }

  async writePhoto(photoId: string, jpegBytes: Uint8Array): Promise<void> {
    if (this.writeError !== null) {
      throw this.writeError;
    }
    this.photos.set(photoId, jpegBytes);
  }

  async readPhoto(photoId: string): Promise<Uint8Array> {
    const jpegBytes = this.photos.get(photoId);
    if (jpegBytes === undefined) {
      throw new Error(`No file is stored for photoId ${photoId}.`);
    }
    return jpegBytes;
  }

  async getPhotoUri(photoId: string, variant: PhotoVariant): Promise<string> {
    return `memory://${variant}/${photoId}.jpg`;
  }

  async deletePhotos(photoIds: readonly string[]): Promise<void> {
    photoIds.forEach(photoId => this.photos.delete(photoId));
  }

  async listPhotoIds(): Promise<string[]> {
    return [...this.photos.keys()];
  }
}
