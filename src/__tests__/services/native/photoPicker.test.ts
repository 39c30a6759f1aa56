import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { nativePhotoPicker } from '@/services/native/photoPicker';
import { createFile, deleteAllFiles, listFiles } from '../../../../test/native/reactNativeFs';

jest.mock('react-native-fs', () => jest.requireActual('../../../../test/native/reactNativeFs'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

afterEach(deleteAllFiles);

function createAsset(name: string) {
  return { uri: `file://${createFile(`Caches/${name}`, 'pixels')}` };
}

it('returns the URI of a camera photo', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: 'file:///cache/a.jpg' }] });

  expect(await nativePhotoPicker.pickPhotos('camera', 10)).toEqual({
    status: 'picked',
    uris: ['file:///cache/a.jpg'],
  });
});

it('limits the selection to maxCount photos', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  await nativePhotoPicker.pickPhotos('library', 3);

  expect(launchImageLibrary).toHaveBeenLastCalledWith({ mediaType: 'photo', selectionLimit: 3 });
});

it('returns only maxCount photos when the picker ignores the limit', async () => {
  const assets = [createAsset('a.jpg'), createAsset('b.jpg')];
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });

  expect(await nativePhotoPicker.pickPhotos('library', 1)).toEqual({
    status: 'picked',
    uris: [assets[0].uri],
  });
});

it('deletes the copies beyond maxCount', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ assets: [createAsset('a.jpg'), createAsset('b.jpg')] });

  await nativePhotoPicker.pickPhotos('library', 1);

  expect(listFiles()).toEqual(['Caches/a.jpg']);
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
] as const)('maps the response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await nativePhotoPicker.pickPhotos('camera', 1)).toEqual({ status });
});

it('rejects for any other error', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(nativePhotoPicker.pickPhotos('library', 1)).rejects.toThrow('Unsupported file type');
});
