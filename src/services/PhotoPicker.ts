export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface PhotoPicker {
  readonly sources: readonly PhotoSource[];
  /** Returns at most `maxCount` temporary URIs, for `PhotoStorage.importImage`. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
}
