import { readFileSync } from 'node:fs';
import { strToU8 } from 'fflate';
import Share from 'react-native-share';
import { createNativeFileSharing } from '@/services/native/fileSharing';
import { createFile, deleteAllFiles, listFiles } from '../../../../test/native/reactNativeFs';

jest.mock('react-native-fs', () => jest.requireActual('../../../../test/native/reactNativeFs'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const openShareSheet = jest.mocked(Share.open);
const DISMISSED = { success: false, dismissedAction: true, message: '' };

async function createExport() {
  const file = await createNativeFileSharing().createFile('My spools.csv', 'text/csv');
  await file.append(strToU8('brand,'));
  await file.append(strToU8('Würfel'));
  return file;
}

beforeEach(() => {
  openShareSheet.mockReset().mockResolvedValue({ success: true, message: 'OK' });
});
afterEach(deleteAllFiles);

it('shares the appended chunks as one file', async () => {
  await (await createExport()).share();

  const [{ url }] = openShareSheet.mock.calls[0];
  expect(readFileSync(decodeURI(url.replace('file://', '')), 'utf8')).toBe('brand,Würfel');
});

it('shares from the cache directory, with the name and type', async () => {
  await (await createExport()).share();

  expect(openShareSheet).toHaveBeenCalledWith({
    url: expect.stringMatching(/^file:.*\/Caches\/.*\/My%20spools\.csv$/),
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('reports a dismissed share sheet as cancelled', async () => {
  openShareSheet.mockResolvedValue(DISMISSED);

  expect(await (await createExport()).share()).toBe('cancelled');
});

it('rejects when the share sheet fails', async () => {
  openShareSheet.mockRejectedValue(new Error('activityError'));

  await expect((await createExport()).share()).rejects.toThrow('activityError');
});

it('deletes a discarded file', async () => {
  await (await createExport()).discard();

  expect(listFiles()).toEqual([]);
});

it('keeps a shared file for the receiving app', async () => {
  const file = await createExport();
  await file.share();

  await file.discard();

  expect(listFiles()).toHaveLength(1);
});

it('deletes the exports of an earlier launch', async () => {
  createFile('Caches/exports/earlier/backup.zip', 'zip');

  await createNativeFileSharing().createFile('spools.csv', 'text/csv');

  expect(listFiles()).toEqual([]);
});

it('shares text as a message', async () => {
  await createNativeFileSharing().shareText('Dice tower: €12.00');

  expect(openShareSheet).toHaveBeenCalledWith({
    message: 'Dice tower: €12.00',
    failOnCancel: false,
  });
});
