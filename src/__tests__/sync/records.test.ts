import { getLimitUsage } from '@/database/limits';
import { updatePrintJob } from '@/database/printJobs/writePrintJobs';
import { getLiveRecord, getRecordOrThrow } from '@/database/records/readRecords';
import { deleteRecord, updateRecord } from '@/database/records/writeRecords';
import { adjustSpoolWeight } from '@/database/spools/writeSpools';
import { listFailedRecords } from '@/database/sync/listFailedRecords';
import { clearFailures } from '@/database/sync/outbox';
import { recoverUnreadableRecords } from '@/database/sync/pulledRecords';
import { getSyncState } from '@/database/sync/syncState';
import { convertToSyncRecord, type SyncRecord } from '@/domain/records/syncRecord';
import { createId } from '@/utils/ids';
import { MS_PER_DAY } from '@/utils/units';
import type { InMemoryDataset } from '../../../dev/shared/inMemoryServer/InMemoryDataset';
import { generateLogbook } from '../../../dev/shared/sampleLogbook/generateLogbook';
import { SCENARIO_SIZES, storeLogbook } from '../../../dev/shared/sampleLogbook/seedScenario';
import {
  buildProjectFields,
  seedMaintenance,
  seedPrintJob,
  seedProject,
} from '../../../test/factories';
import {
  createSyncedDevices,
  dropResponses,
  runDuringRequest,
  syncInOrder,
} from '../../../test/sync/createSyncedDevices';
import { createProSession, TestDevice } from '../../../test/sync/TestDevice';

function storeProjects(dataset: InMemoryDataset, count: number) {
  const instant = '2027-01-01T00:00:00.000Z';
  const metadata = { createdAt: instant, updatedAt: instant, writeId: createId(), deletedAt: null };
  Array.from({ length: count }, () => createId()).forEach(id =>
    dataset.storeRecord({ ...metadata, type: 'project', id, data: buildProjectFields() }),
  );
}

describe('stock', () => {
  it('deducts both prints when two offline devices use one spool', async () => {
    const { phone, desktop, printer, spool } = await createSyncedDevices();
    await seedPrintJob(phone.database, { printer, spool, grams: 100 });
    await seedPrintJob(desktop.database, { printer, spool, grams: 25 });

    await syncInOrder(phone, desktop, phone);

    expect(await phone.getRemainingWeight(spool.id)).toBe(825);
    expect(await desktop.getRemainingWeight(spool.id)).toBe(825);
  });

  it('does not deduct an unsynced print again after another device weighs the spool', async () => {
    const { clock, phone, desktop, printer, spool } = await createSyncedDevices();
    await seedPrintJob(phone.database, { printer, spool, grams: 200 });
    clock.advanceTime(1000);
    await adjustSpoolWeight(desktop.database, spool.id, { remainingG: 750, reason: 'weighed' });

    await syncInOrder(phone, desktop, phone);

    expect(await phone.getRemainingWeight(spool.id)).toBe(750);
    expect(await desktop.getRemainingWeight(spool.id)).toBe(750);
  });

  it('restores the grams of a print that another device deleted', async () => {
    const { phone, desktop, spool, printJob } = await createSyncedDevices();
    await deleteRecord(phone.database, 'printJob', printJob.id);

    await syncInOrder(phone, desktop);

    expect(await desktop.getRemainingWeight(spool.id)).toBe(1000);
  });
});

describe('conflicts', () => {
  it('keeps the later edit, although the earlier one is pushed last', async () => {
    const { clock, phone, desktop, printJob } = await createSyncedDevices();
    await updatePrintJob(phone.database, printJob.id, { name: 'Earlier' });
    clock.advanceTime(1000);
    await updatePrintJob(desktop.database, printJob.id, { name: 'Later' });

    await syncInOrder(desktop, phone);

    expect(await getLiveRecord(phone.database, 'printJob', printJob.id)).toMatchObject({
      name: 'Later',
    });
  });

  it('keeps the later edit of a device whose clock is an hour slow', async () => {
    const { clock, phone, desktop, printJob } = await createSyncedDevices();
    desktop.clockSkewMs = -3_600_000;
    await desktop.sync();
    await updatePrintJob(phone.database, printJob.id, { name: 'Earlier' });
    clock.advanceTime(1000);
    await updatePrintJob(desktop.database, printJob.id, { name: 'Later' });

    await syncInOrder(phone, desktop, phone);

    expect(await getLiveRecord(phone.database, 'printJob', printJob.id)).toMatchObject({
      name: 'Later',
    });
  });

  it('restamps and delivers an edit that a wrong clock dated a year ahead', async () => {
    const { phone, desktop, printJob } = await createSyncedDevices();
    phone.clockSkewMs = 365 * MS_PER_DAY;
    await updatePrintJob(phone.database, printJob.id, { name: 'Renamed' });

    await syncInOrder(phone, desktop);

    expect(await getLiveRecord(desktop.database, 'printJob', printJob.id)).toMatchObject({
      name: 'Renamed',
      updatedAt: '2027-01-15T12:00:01.000Z',
    });
  });
});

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

describe('pull', () => {
  it('commits nothing when there are no changes', async () => {
    const { phone } = await createSyncedDevices();
    const onCommit = jest.fn();
    phone.database.subscribe(onCommit);

    await phone.sync();

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('notifies subscribers once for a page of several transactions', async () => {
    const { account, phone } = await createSyncedDevices();
    storeProjects(account.dataset, 600);
    const onCommit = jest.fn();
    phone.database.subscribe(onCommit);

    await phone.sync();

    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  it('completes a page that failed after its first transaction', async () => {
    const { account, phone } = await createSyncedDevices();
    storeProjects(account.dataset, 600);
    let commitCount = 0;
    phone.sqlDriver.shouldFail = sql => sql === 'commit' && ++commitCount === 2;
    await expect(phone.sync()).rejects.toThrow('disk I/O error');

    await phone.sync();

    expect(await getLimitUsage(phone.database)).toMatchObject({ project: 600 });
  });

  it('keeps the previous cursor when storing a page fails', async () => {
    const { phone, desktop, printer, spool } = await createSyncedDevices();
    await seedPrintJob(phone.database, { printer, spool });
    await phone.sync();
    desktop.sqlDriver.shouldFail = sql => sql.startsWith('insert into spoolUsages');

    await expect(desktop.sync()).rejects.toThrow('disk I/O error');

    expect(await getSyncState(desktop.database)).toMatchObject({ cursor: 3 });
  });

  it('reports the remaining records of each page but the last', async () => {
    const { clock, server } = await createSyncedDevices();
    server.pullPageSize = 1;
    const tablet = await TestDevice.create(server, clock);

    await tablet.sync();

    expect(tablet.onProgress.mock.calls).toEqual([
      ['pull', 3],
      ['pull', 2],
    ]);
  });
});

describe('a pulled record that fails validation', () => {
  async function createDevicesWithUnreadableSpool() {
    const devices = await createSyncedDevices();
    const { account, phone, desktop, spool } = devices;
    const version = { updatedAt: '2027-01-15T12:00:00.500Z', writeId: createId() };
    const record = convertToSyncRecord('spool', { ...spool, ...version });
    account.dataset.storeRecord({ ...record, data: { material: 'PEEK' } } as unknown as SyncRecord);
    const project = await seedProject(phone.database);
    await syncInOrder(phone, desktop);
    return { ...devices, project, record };
  }

  it('does not block the records after it', async () => {
    const { desktop, project } = await createDevicesWithUnreadableSpool();

    expect(await getLiveRecord(desktop.database, 'project', project.id)).toEqual(project);
  });

  it('is kept and counted', async () => {
    const { desktop } = await createDevicesWithUnreadableSpool();

    expect(await desktop.getCounts()).toMatchObject({ unreadableCount: 1 });
  });

  it('is replaced by a later valid version', async () => {
    const { phone, desktop, spool } = await createDevicesWithUnreadableSpool();
    await updateRecord(phone.database, 'spool', spool.id, { brand: 'Prusament' });

    await syncInOrder(phone, desktop);

    expect(await desktop.getCounts()).toMatchObject({ unreadableCount: 0 });
  });

  it('is merged once the app can read it', async () => {
    const { desktop, spool, record } = await createDevicesWithUnreadableSpool();
    const json = JSON.stringify({ ...record, data: { ...record.data, brand: 'Prusament' } });
    await desktop.database.sql.updateTable('unreadableRecords').set({ json }).execute();

    await recoverUnreadableRecords(desktop.database);

    expect(await getRecordOrThrow(desktop.database, 'spool', spool.id)).toMatchObject({
      brand: 'Prusament',
    });
  });
});

describe('a changed dataset', () => {
  it('refills a server that was restored from an older backup', async () => {
    const { clock, server, account, phone, printer, spool } = await createSyncedDevices();
    const backup = account.dataset.createBackup();
    await seedPrintJob(phone.database, { printer, spool, grams: 100 });
    await phone.sync();
    account.dataset = backup;
    const tablet = await TestDevice.create(server, clock);

    await syncInOrder(phone, tablet);

    expect(await tablet.getRemainingWeight(spool.id)).toBe(850);
  });

  it('merges the logbook into another account', async () => {
    const { server, phone } = await createSyncedDevices();
    const { account, token } = createProSession(server, 'workshop@example.com');
    phone.token = token;

    await phone.sync();

    expect(account.dataset.listRecords()).toHaveLength(3);
  });
});
