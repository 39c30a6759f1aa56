import { getLiveRecord } from '@/database/records/readRecords';
import { deleteRecord } from '@/database/records/writeRecords';
import { listFailedRecords } from '@/database/sync/listFailedRecords';
import {
  createSyncedDevices,
  dropRequests,
  runDuringRequest,
  syncInOrder,
} from '../../../test/sync/createSyncedDevices';

async function createDevicesWithLocalPhoto() {
  const devices = await createSyncedDevices();
  return { ...devices, photoId: await devices.phone.addPhoto(devices.printJob.id) };
}

it('delivers a photo to the second device', async () => {
  const { phone, desktop, photoId } = await createDevicesWithLocalPhoto();

  await syncInOrder(phone, desktop);

  expect(await desktop.photoStorage.readPhoto(photoId)).toEqual(
    await phone.photoStorage.readPhoto(photoId),
  );
});

it('moves a photo through local, uploading, failed and uploaded', async () => {
  const { phone, photoId } = await createDevicesWithLocalPhoto();
  const states: unknown[] = [];
  const recordState = async () => states.push(await phone.getUploadState(photoId));

  await recordState();
  await expect(phone.sync(dropRequests('PUT /media'))).rejects.toThrow('Network Error');
  await recordState();
  await phone.sync(runDuringRequest('PUT /media', recordState));
  await recordState();

  expect(states).toEqual(['local', 'failed', 'uploading', 'uploaded']);
});

it('pushes the other records, but not the photo, while its upload fails', async () => {
  const { phone, desktop, photoId } = await createDevicesWithLocalPhoto();

  await expect(phone.sync(dropRequests('PUT /media'))).rejects.toThrow('Network Error');
  await desktop.sync();

  expect(await phone.getCounts()).toMatchObject({ pendingCount: 1 });
  expect(await getLiveRecord(desktop.database, 'photo', photoId)).toBeNull();
});

it('pushes the tombstone of a photo that was never uploaded', async () => {
  const { server, phone, photoId } = await createDevicesWithLocalPhoto();
  await deleteRecord(phone.database, 'photo', photoId);

  await phone.sync();

  expect(await phone.getCounts()).toMatchObject({ pendingCount: 0 });
  expect(server.requestLog).not.toContain('PUT /media');
});

it('does not revive a photo that is deleted during its upload', async () => {
  const { phone, photoId } = await createDevicesWithLocalPhoto();
  const deletePhoto = () => deleteRecord(phone.database, 'photo', photoId);

  await phone.sync(runDuringRequest('PUT /media', deletePhoto));

  expect(await getLiveRecord(phone.database, 'photo', photoId)).toBeNull();
});

it('lists a file that the server refuses under the name of its print', async () => {
  const { phone, photoId } = await createDevicesWithLocalPhoto();
  await phone.photoStorage.writePhoto(photoId, Uint8Array.of(1, 2, 3));

  await phone.sync();

  expect(await listFailedRecords(phone.database, 10)).toEqual([
    { type: 'photo', id: photoId, name: 'Spiral planter', errorCode: 'unsupported_media_type' },
  ]);
});

it('uploads the other photos when one file cannot be read', async () => {
  const { phone, printJob, photoId } = await createDevicesWithLocalPhoto();
  const otherPhotoId = await phone.addPhoto(printJob.id);
  await phone.photoStorage.deletePhotos([photoId]);

  await phone.sync();

  expect(await phone.getUploadState(otherPhotoId)).toBe('uploaded');
  expect(await phone.getCounts()).toMatchObject({ failedCount: 1 });
});

it('finishes a run when the server has no file for a photo', async () => {
  const { account, phone, desktop, photoId } = await createDevicesWithLocalPhoto();
  await phone.sync();
  account.dataset.media.clear();

  await desktop.sync();

  expect(await desktop.getUploadState(photoId)).toBeUndefined();
});

it('uploads a photo again to a server that was restored without it', async () => {
  const { account, phone, photoId } = await createDevicesWithLocalPhoto();
  const backup = account.dataset.createBackup();
  await phone.sync();
  account.dataset = backup;

  await phone.sync();

  expect([...backup.media.keys()]).toEqual([photoId]);
});

it('downloads no photo of a deleted print', async () => {
  const { server, phone, desktop, printJob } = await createDevicesWithLocalPhoto();
  await deleteRecord(phone.database, 'printJob', printJob.id);

  await syncInOrder(phone, desktop);

  expect(server.requestLog).not.toContain('GET /media');
});
