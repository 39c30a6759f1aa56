import { existsSync } from 'node:fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { strFromU8 } from 'fflate';
import { nativeFilePicker } from '@/services/native/filePicker';
import {
  CachesDirectoryPath,
  createFile,
  deleteAllFiles,
  read,
} from '../../../../test/native/reactNativeFs';

jest.mock('react-native-fs', () => jest.requireActual('../../../../test/native/reactNativeFs'));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const DOCUMENT = { uri: 'content://downloads/7', name: 'Würfel #2.gcode', size: null };

beforeEach(() => {
  const localUri = `file://${createFile('Caches/copy/picked-file', '0123456789')}`;
  jest.mocked(pick).mockResolvedValue([DOCUMENT]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', sourceUri: DOCUMENT.uri, localUri }]);
});
afterEach(deleteAllFiles);

it('reports the original name, and the size even when the provider does not', async () => {
  expect(await nativeFilePicker.pickFile()).toMatchObject({
    name: 'Würfel #2.gcode',
    sizeBytes: 10,
  });
});

it.each([
  [2, 3, '234'],
  [8, 100, '89'],
  [10, 5, ''],
  [4, 0, ''],
])('reads offset %i and length %i as "%s"', async (offset, length, expected) => {
  const file = await nativeFilePicker.pickFile();

  expect(strFromU8(await file.readRange(offset, length))).toBe(expected);
});

it('passes only the requested range across the bridge', async () => {
  const file = await nativeFilePicker.pickFile();

  await file.readRange(2, 3);

  expect(read).toHaveBeenLastCalledWith(expect.any(String), 3, 2, 'base64');
});

it("deletes the copy's directory on release", async () => {
  const file = await nativeFilePicker.pickFile();

  await file.release();

  expect(existsSync(`${CachesDirectoryPath}/copy`)).toBe(false);
});

it('returns an empty file, which Android cannot copy', async () => {
  jest.mocked(pick).mockResolvedValue([{ ...DOCUMENT, size: 0 }]);

  expect(await nativeFilePicker.pickFile()).toMatchObject({ sizeBytes: 0 });
});

it('returns null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await nativeFilePicker.pickFile()).toBeNull();
});

it('rejects when the picker fails', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });

  await expect(nativeFilePicker.pickFile()).rejects.toEqual({ code: 'ASYNC_OP_IN_PROGRESS' });
});

it('rejects when the copy fails', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri: DOCUMENT.uri, copyError: 'No space left' }]);

  await expect(nativeFilePicker.pickFile()).rejects.toThrow('No space left');
});
