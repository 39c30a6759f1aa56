export type ImageInput = { uri: string } | { bytes: Uint8Array };
export type PhotoVariant = 'full' | 'thumbnail';

export interface ImageSize {
  width: number;
  height: number;
}

/** Keeps one JPEG and one thumbnail for each photo id. A failed write leaves no file. */
export interface PhotoStorage {
  /** Stores `image` upright, without metadata, and no larger than `PHOTO_LONG_EDGE_PX`. */
  importImage(photoId: string, image: ImageInput): Promise<ImageSize>;
  /** Stores `jpegBytes` unchanged and makes its thumbnail. Used by sync and restore. */
  writePhoto(photoId: string, jpegBytes: Uint8Array): Promise<void>;
  readPhoto(photoId: string): Promise<Uint8Array>;
  /** Returns a URI for `Image`. It is valid until the app restarts, so it is never stored. */
  getPhotoUri(photoId: string, variant: PhotoVariant): Promise<string>;
  /** Ignores ids that have no file. */
  deletePhotos(photoIds: readonly string[]): Promise<void>;
  listPhotoIds(): Promise<string[]>;
}
