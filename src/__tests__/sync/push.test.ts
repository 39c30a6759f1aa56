import { updatePrintJob } from '@/database/printJobs/writePrintJobs';
import { getLiveRecord } from '@/database/records/readRecords';
import { listFailedRecords } from '@/database/sync/listFailedRecords';
import { clearFailures } from '@/database/sync/outbox';
import { generateLogbook } from '../../../dev/common/sampleLogbook/generateLogbook';
import { SCENARIO_SIZES, storeLogbook } from '../../../dev/common/sampleLogbook/seedScenario';
import { seedMaintenance, seedProject } from '../../../test/factories';
import {
  createSyncedDevices,
  dropResponses,
  runDuringRequest,
  syncInOrder,
} from '../../../test/sync/createSyncedDevices';

describe('push', () => {
  it('keeps a change pending when the response is lost', async () => {
    const { phone, printJob } = await createSyncedDevices();
    await updatePrintJob(phone.database, printJob.id, { name: 'Renamed' });

    await expect(phone.sync(dropResponses('POST /sync/push'))).rejects.toMatchObject({
      code: 'no_response',
    });

    expect(await phone.getCounts()).toMatchObject({ pendingCount: 1 });
  });

  it('delivers an edit that is made while the previous one is in flight', async () => {
    const { phone, desktop, printJob } = await createSyncedDevices();
    await updatePrintJob(phone.database, printJob.id, { name: 'First' });
    const editAgain = () => updatePrintJob(phone.database, printJob.id, { name: 'Second' });

    await phone.sync(runDuringRequest('POST /sync/push', editAgain));
    await desktop.sync();

    expect(await getLiveRecord(desktop.database, 'printJob', printJob.id)).toMatchObject({
      name: 'Second',
    });
  });

  it('keeps the type field of a maintenance entry apart from its record type', async () => {
    const { phone, desktop, printer } = await createSyncedDevices();
    const entry = await seedMaintenance(phone.database, { printerId: printer.id });

    await syncInOrder(phone, desktop);

    expect(await getLiveRecord(desktop.database, 'maintenance', entry.id)).toEqual(entry);
  });

  it('reports the remaining records of a push in several batches', async () => {
    const { clock, phone } = await createSyncedDevices();
    await storeLogbook(phone.database, generateLogbook(SCENARIO_SIZES.usual, clock.getTime()));
    const { pendingCount } = await phone.getCounts();

    await phone.sync();

    expect(phone.onProgress).toHaveBeenNthCalledWith(2, 'push', pendingCount - 500);
  });
});

describe('a rejected record', () => {
  async function createDevicesWithRejectedPrint() {
    const devices = await createSyncedDevices();
    const { account, phone, printJob } = devices;
    await updatePrintJob(phone.database, printJob.id, { name: 'Rejected' });
    account.dataset.rejectionCode = 'quota_exceeded';
    await phone.sync();
    account.dataset.rejectionCode = null;
    return devices;
  }

  it('is listed with its name and the reason', async () => {
    const { phone, printJob } = await createDevicesWithRejectedPrint();

    expect(await listFailedRecords(phone.database, 10)).toEqual([
      { type: 'printJob', id: printJob.id, name: 'Rejected', errorCode: 'quota_exceeded' },
    ]);
  });

  it('is skipped while other records sync', async () => {
    const { phone } = await createDevicesWithRejectedPrint();
    await seedProject(phone.database);

    await phone.sync();

    expect(await phone.getCounts()).toMatchObject({ pendingCount: 1, failedCount: 1 });
  });

  it('is pushed again after an edit', async () => {
    const { phone, printJob } = await createDevicesWithRejectedPrint();
    await updatePrintJob(phone.database, printJob.id, { name: 'Edited' });

    await phone.sync();

    expect(await phone.getCounts()).toMatchObject({ pendingCount: 0 });
  });

  it('is pushed again after a retry', async () => {
    const { phone } = await createDevicesWithRejectedPrint();
    await clearFailures(phone.database);

    await phone.sync();

    expect(await phone.getCounts()).toMatchObject({ pendingCount: 0 });
  });

  it('leaves the outbox when a newer version is pulled', async () => {
    const { clock, phone, desktop, printJob } = await createDevicesWithRejectedPrint();
    clock.advanceTime(1000);
    await updatePrintJob(desktop.database, printJob.id, { name: 'Newer' });

    await syncInOrder(desktop, phone);

    expect(await phone.getCounts()).toMatchObject({ pendingCount: 0 });
  });
});
