import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { undeleteRecord } from '@/database/records/writeRecords';
import { getSyncCounts, listPushableRecords } from '@/database/sync/outbox';
import { getSyncState } from '@/database/sync/syncState';
import { InMemorySqlDriver } from '../../test/database/InMemorySqlDriver';
import { openTestDatabase } from '../../test/database/openTestDatabase';
import { InMemoryPhotoStorage } from '../../test/fakes/InMemoryPhotoStorage';
import { exportJson, openLogbook, restoreFile } from '../../test/files/exportLogbook';

// Release 1.0.0 wrote these files, and every later release must open them. Never edit them.
function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../../test/fixtures/1.0.0', fileName));
}

async function openDeviceDatabase() {
  const sqlDriver = new InMemorySqlDriver(new Uint8Array(readFixture('device.sqlite')));
  const database = await openTestDatabase({ sqlDriver });
  return { database, photoStorage: new InMemoryPhotoStorage() };
}

async function restoreFixture(fileName: string) {
  const logbook = await openLogbook();
  await restoreFile(logbook, new Uint8Array(readFixture(fileName)));
  return logbook;
}

describe.each([
  ['device database', openDeviceDatabase],
  ['JSON backup', () => restoreFixture('backup.json')],
  ['ZIP backup', () => restoreFixture('backup.zip')],
])('the %s of release 1.0.0', (_name, openFixture) => {
  it('keeps every field of every record', async () => {
    // A JSON backup has no photo files, so it restores no photos.
    const { formatVersion, photos, ...expected } = JSON.parse(
      readFixture('backup.json').toString(),
    );

    expect(await exportJson(await openFixture())).toMatchObject(expected);
  });

  it('gives the same print, cost and stock', async () => {
    expect(await exportJson(await openFixture())).toMatchObject({
      printJobs: [{ name: 'Würfel, "190°C"', costTotal: 1.52, suggestedPrice: 5.75 }],
      spools: [{ colorName: 'Forest Green', remainingG: 850 }],
    });
  });
});

it.each([
  ['device database', openDeviceDatabase],
  ['ZIP backup', () => restoreFixture('backup.zip')],
])('keeps the photo record in the %s of release 1.0.0', async (_name, openFixture) => {
  const { photos } = await exportJson(await openFixture());

  expect(photos).toMatchObject([{ width: 16, height: 12, sortIndex: 0 }]);
});

it('restores the photo file in the ZIP backup of release 1.0.0', async () => {
  const { photoStorage } = await restoreFixture('backup.zip');

  const jpegBytes = await photoStorage.readPhoto('5d2c9b1e-8f43-4a76-b0d5-1e7a3c9f2b68');

  expect(jpegBytes).toHaveLength(269);
});

describe('the sync data in the device database of release 1.0.0', () => {
  it('keeps the account and the cursor', async () => {
    const { database } = await openDeviceDatabase();

    expect(await getSyncState(database)).toMatchObject({
      accountEmail: 'maker@example.com',
      datasetId: 'b3e4a1c8-62f7-4d1b-8c0a-2f9d7e5b6a44',
      cursor: 7,
    });
  });

  it('counts the photo that waits for its upload as pending', async () => {
    const { database } = await openDeviceDatabase();

    expect(await getSyncCounts(database)).toMatchObject({ pendingCount: 5 });
  });

  it('still pushes the queued writes and tombstones', async () => {
    const { database } = await openDeviceDatabase();

    expect(await listPushableRecords(database, 10)).toMatchObject([
      { type: 'printJob', deletedAt: null, data: { name: 'Würfel, "190°C"' } },
      { type: 'todo', deletedAt: null, data: { status: 'printing' } },
      { type: 'printJob', deletedAt: expect.any(String), data: { name: 'Deleted print' } },
      { type: 'todo', deletedAt: expect.any(String), data: { title: 'Deleted to-do' } },
    ]);
  });

  it('deducts a deleted print again when its tombstone is reversed', async () => {
    const logbook = await openDeviceDatabase();
    const [, , deletedPrint] = await listPushableRecords(logbook.database, 10);

    await undeleteRecord(logbook.database, 'printJob', deletedPrint.id);

    expect((await exportJson(logbook)).spools).toMatchObject([{ remainingG: 650 }]);
  });
});
