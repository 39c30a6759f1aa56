import { getLimitUsage } from '@/database/limits';
import { getLiveRecord, getRecordOrThrow } from '@/database/records/readRecords';
import { updateRecord } from '@/database/records/writeRecords';
import { recoverUnreadableRecords } from '@/database/sync/pulledRecords';
import { getSyncState } from '@/database/sync/syncState';
import { convertToSyncRecord, type SyncRecord } from '@/domain/records/syncRecord';
import { createId } from '@/utils/ids';
import type { InMemoryDataset } from '../../../dev/common/inMemoryServer/InMemoryDataset';
import { buildProjectFields, seedPrintJob, seedProject } from '../../../test/factories';
import { createSyncedDevices, syncInOrder } from '../../../test/sync/createSyncedDevices';
import { createProSession, TestDevice } from '../../../test/sync/TestDevice';

function storeProjects(dataset: InMemoryDataset, count: number) {
  const instant = '2027-01-01T00:00:00.000Z';
  const metadata = { createdAt: instant, updatedAt: instant, writeId: createId(), deletedAt: null };
  Array.from({ length: count }, () => createId()).forEach(id =>
    dataset.storeRecord({ ...metadata, type: 'project', id, data: buildProjectFields() }),
  );
}

describe('pull', () => {
  it('commits nothing when there are no changes', async () => {
    const { phone } = await createSyncedDevices();
    const onCommit = jest.fn();
    phone.database.subscribe(onCommit);

    await phone.sync();

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('notifies no subscriber when it only returns what the device pushed', async () => {
    const { phone } = await createSyncedDevices();
    await seedProject(phone.database);
    const onCommit = jest.fn();
    phone.database.subscribe(onCommit);

    await phone.sync();

    expect(onCommit).not.toHaveBeenCalled();
  });

  it('notifies subscribers of a record from another device', async () => {
    const { account, phone } = await createSyncedDevices();
    storeProjects(account.dataset, 1);
    const onCommit = jest.fn();
    phone.database.subscribe(onCommit);

    await phone.sync();

    expect(onCommit).toHaveBeenCalledTimes(1);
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
    desktop.sqlDriver.shouldFail = sql => sql.startsWith('insert or fail into spoolUsages');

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
