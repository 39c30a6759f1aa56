import { updatePrintJob } from '@/database/printJobs/writePrintJobs';
import { getLiveRecord, getRecords } from '@/database/records/readRecords';
import { deleteRecord, updateRecord } from '@/database/records/writeRecords';
import { adjustSpoolWeight } from '@/database/spools/writeSpools';
import { getPurgedRecords } from '@/database/sync/purgedRecords';
import { MS_PER_DAY } from '@/utils/units';
import { createSyncedDevices, syncInOrder } from '../../../test/sync/createSyncedDevices';
import { TestDevice } from '../../../test/sync/TestDevice';

/** The print has a photo on both devices, and the phone has deleted it without syncing since. */
async function createDevicesWithDeletedPrint() {
  const devices = await createSyncedDevices();
  const { phone, desktop, printJob } = devices;
  const photoId = await phone.addPhoto(printJob.id);
  await syncInOrder(phone, desktop);
  devices.clock.advanceTime(1000);
  await deleteRecord(phone.database, 'printJob', printJob.id);
  return { ...devices, photoId };
}

it('keeps a tombstone whole for 30 days', async () => {
  const { clock, phone, printJob } = await createDevicesWithDeletedPrint();
  clock.advanceTime(30 * MS_PER_DAY);

  await phone.launch();

  expect(await getRecords(phone.database, 'printJob', [printJob.id])).toHaveLength(1);
});

it('reduces an older tombstone to its id and version', async () => {
  const { clock, phone, printJob } = await createDevicesWithDeletedPrint();
  clock.advanceTime(31 * MS_PER_DAY);

  await phone.launch();

  expect(await getRecords(phone.database, 'printJob', [printJob.id])).toEqual([]);
  expect(await getPurgedRecords(phone.database, 'printJob', [printJob.id])).toMatchObject([
    { updatedAt: '2027-01-15T12:00:02.000Z', data: null },
  ]);
});

it('deletes the photos of a purged print, with their files', async () => {
  const { clock, phone, photoId } = await createDevicesWithDeletedPrint();
  clock.advanceTime(31 * MS_PER_DAY);

  await phone.launch();

  expect(await getRecords(phone.database, 'photo', [photoId])).toEqual([]);
  expect(await phone.photoStorage.listPhotoIds()).toEqual([]);
});

it('pushes a delete that was purged before the device came online', async () => {
  const { clock, phone, desktop, printJob } = await createDevicesWithDeletedPrint();
  clock.advanceTime(40 * MS_PER_DAY);
  await phone.launch();

  await syncInOrder(phone, desktop);

  expect(await getLiveRecord(desktop.database, 'printJob', printJob.id)).toBeNull();
});

it('does not let an edit from before the delete bring a purged record back', async () => {
  const { clock, account, phone, desktop, printJob } = await createSyncedDevices();
  await updatePrintJob(desktop.database, printJob.id, { name: 'Stale' });
  clock.advanceTime(1000);
  await deleteRecord(phone.database, 'printJob', printJob.id);
  await phone.sync();
  clock.advanceTime(40 * MS_PER_DAY);
  account.dataset.purgeTombstones();

  await desktop.sync();

  expect(await getLiveRecord(desktop.database, 'printJob', printJob.id)).toBeNull();
});

it('restores the photo everywhere when a later edit revives its purged print', async () => {
  const { clock, account, phone, desktop, printJob, photoId } =
    await createDevicesWithDeletedPrint();
  await phone.sync();
  clock.advanceTime(40 * MS_PER_DAY);
  account.dataset.purgeTombstones();
  await phone.launch();
  await updatePrintJob(desktop.database, printJob.id, { name: 'Revived' });

  await syncInOrder(desktop, phone);

  expect(await phone.photoStorage.listPhotoIds()).toEqual([photoId]);
});

it('restores a weigh-in that the device purged with a spool that another device kept', async () => {
  const { clock, phone, desktop, spool } = await createSyncedDevices();
  await adjustSpoolWeight(phone.database, spool.id, { remainingG: 400, reason: 'weighed' });
  await syncInOrder(phone, desktop);
  await deleteRecord(phone.database, 'spool', spool.id);
  clock.advanceTime(40 * MS_PER_DAY);
  await phone.launch();
  await updateRecord(desktop.database, 'spool', spool.id, { location: 'Dry box' });

  await syncInOrder(desktop, phone);

  expect(await phone.getRemainingWeight(spool.id)).toBe(400);
});

it('keeps a purged record deleted after the server is restored from before the delete', async () => {
  const { clock, server, account, phone, printJob } = await createDevicesWithDeletedPrint();
  const backup = account.dataset.createBackup();
  await phone.sync();
  clock.advanceTime(40 * MS_PER_DAY);
  await phone.launch();
  account.dataset = backup;
  const tablet = await TestDevice.create(server, clock);

  await syncInOrder(phone, tablet);

  expect(await getLiveRecord(tablet.database, 'printJob', printJob.id)).toBeNull();
});
