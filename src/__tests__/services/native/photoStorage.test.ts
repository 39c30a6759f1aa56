import { copyFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import { createNativePhotoStorage } from '@/services/native/photoStorage';
import {
  appendFile,
  createFile,
  deleteAllFiles,
  listFiles,
  rootPath,
} from '../../../../test/native/reactNativeFs';

jest.mock('react-native-fs', () => jest.requireActual('../../../../test/native/reactNativeFs'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

const createResizedImage = jest.mocked(ImageResizer.createResizedImage);
const PHOTO_FILES = ['Documents/photos/a/full.jpg', 'Documents/photos/a/thumbnail.jpg'];
const BYTES = Uint8Array.of(0xff, 0xd8, 0x00, 0xff, 0xd9);

async function resizeImage(uri, maxWidth, _maxHeight, _format, _quality, _rotation, directory) {
  const path = `${directory}/resized.JPEG`;
  copyFileSync(fileURLToPath(uri), path);
  return { path, uri: `file://${path}`, name: '', size: 1, width: maxWidth, height: 900 };
}

function createPickedImage() {
  return { uri: encodeURI(`file://${createFile('Caches/picked image.jpg', 'pixels')}`) };
}

beforeEach(() => {
  createResizedImage.mockReset().mockImplementation(resizeImage);
});
afterEach(deleteAllFiles);

describe('importImage', () => {
  it("replaces the picker's temporary file with a photo and a thumbnail", async () => {
    await createNativePhotoStorage().importImage('a', createPickedImage());

    expect(listFiles()).toEqual(PHOTO_FILES);
  });

  it('accepts bytes', async () => {
    await createNativePhotoStorage().importImage('a', { bytes: BYTES });

    expect(listFiles()).toEqual(PHOTO_FILES);
  });

  it('returns the size of the full photo', async () => {
    const size = await createNativePhotoStorage().importImage('a', createPickedImage());

    expect(size).toEqual({ width: 1600, height: 900 });
  });

  it('requests a JPEG of at most 1600 px, without metadata or upscaling', async () => {
    const image = createPickedImage();

    await createNativePhotoStorage().importImage('a', image);

    expect(createResizedImage).toHaveBeenNthCalledWith(
      1,
      image.uri,
      1600,
      1600,
      'JPEG',
      80,
      0,
      expect.any(String),
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  it('rejects an unreadable image', async () => {
    createResizedImage.mockRejectedValueOnce(new Error('Unable to load source image from path'));

    const result = createNativePhotoStorage().importImage('a', createPickedImage());

    await expect(result).rejects.toThrow('Unable to load source image');
  });

  it('leaves no file when the thumbnail cannot be written', async () => {
    createResizedImage
      .mockImplementationOnce(resizeImage)
      .mockRejectedValueOnce(new Error('ENOSPC'));

    await createNativePhotoStorage()
      .importImage('a', createPickedImage())
      .catch(() => {});

    expect(listFiles()).toEqual([]);
  });

  it('deletes what a crash during an earlier import left', async () => {
    createFile('Documents/photo-staging/interrupted/full.jpg', 'pixels');

    await createNativePhotoStorage().importImage('a', { bytes: BYTES });

    expect(listFiles()).toEqual(PHOTO_FILES);
  });
});

describe('writePhoto', () => {
  it('stores the bytes unchanged', async () => {
    const storage = createNativePhotoStorage();

    await storage.writePhoto('a', BYTES);

    expect(await storage.readPhoto('a')).toEqual(BYTES);
  });

  it('replaces an existing photo', async () => {
    const storage = createNativePhotoStorage();
    await storage.writePhoto('a', Uint8Array.of(1));

    await storage.writePhoto('a', BYTES);

    expect(await storage.readPhoto('a')).toEqual(BYTES);
  });

  it('keeps the existing photo when the disk is full', async () => {
    const storage = createNativePhotoStorage();
    await storage.writePhoto('a', BYTES);
    appendFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await storage.writePhoto('a', Uint8Array.of(1)).catch(() => {});

    expect(await storage.readPhoto('a')).toEqual(BYTES);
  });
});

describe('getPhotoUri', () => {
  it('returns the file URI of the variant', async () => {
    const storage = createNativePhotoStorage();
    await storage.writePhoto('a', BYTES);

    const uri = await storage.getPhotoUri('a', 'thumbnail');

    expect(uri).toBe(`file://${rootPath}/Documents/photos/a/thumbnail.jpg`);
  });

  it('rejects when the photo has no file', async () => {
    await expect(createNativePhotoStorage().getPhotoUri('a', 'full')).rejects.toThrow('no file');
  });
});

describe('deletePhotos', () => {
  it('deletes the given photos and ignores unknown ids', async () => {
    const storage = createNativePhotoStorage();
    await storage.writePhoto('a', BYTES);
    await storage.writePhoto('b', BYTES);

    await storage.deletePhotos(['b', 'unknown']);

    expect(await storage.listPhotoIds()).toEqual(['a']);
  });
});

describe('listPhotoIds', () => {
  it('returns an empty array on a fresh install', async () => {
    expect(await createNativePhotoStorage().listPhotoIds()).toEqual([]);
  });
});
