import { eraseLogbook } from '@/database/eraseLogbook';
import { deletePrintJob, updatePrintJob } from '@/database/printJobs/writePrintJobs';
import { getLiveRecord } from '@/database/records/readRecords';
import { getSpool, listAllSpools } from '@/database/spools/readSpools';
import { createSpools } from '@/database/spools/writeSpools';
import { buildSpoolFields, seedSpool } from '../../../../test/factories';
import {
  exportBytes,
  exportJson,
  openLogbook,
  restoreFile,
} from '../../../../test/files/exportLogbook';
import { PHOTO_BYTES, seedPrintWithPhoto } from '../../../../test/seedPrintWithPhoto';
import version1Export from './version1.json';

async function openBackedUpLogbook() {
  const logbook = await openLogbook();
  const records = await seedPrintWithPhoto(logbook);
  return { ...logbook, ...records, zipBytes: await exportBytes(logbook, 'backup') };
}

it('brings back the same data and photo once after export, delete all and two restores', async () => {
  const logbook = await openBackedUpLogbook();
  const expectedJson = await exportJson(logbook);
  await eraseLogbook(logbook.database);
  logbook.photoStorage.photos.clear();

  await restoreFile(logbook, logbook.zipBytes);
  await restoreFile(logbook, logbook.zipBytes);

  expect(await exportJson(logbook)).toEqual(expectedJson);
  expect(expectedJson.printJobs).toMatchObject([
    { name: 'Würfel, "190°C"', notes: 'First line\nSecond line' },
  ]);
  expect([...logbook.photoStorage.photos]).toEqual([[logbook.photo.id, PHOTO_BYTES]]);
});

it('restores a file of format version 1', async () => {
  const logbook = await openLogbook();

  await restoreFile(logbook, JSON.stringify(version1Export));

  const { formatVersion, ...expected } = version1Export;
  expect(await exportJson(logbook)).toMatchObject(expected);
});

describe('the merge', () => {
  it('keeps an edit that is newer than the backup', async () => {
    const logbook = await openBackedUpLogbook();
    await updatePrintJob(logbook.database, logbook.printJob.id, { name: 'Dice' });

    await restoreFile(logbook, logbook.zipBytes);

    expect((await exportJson(logbook)).printJobs).toMatchObject([{ name: 'Dice' }]);
  });

  it('takes a newer backup after an older one', async () => {
    const source = await openBackedUpLogbook();
    await updatePrintJob(source.database, source.printJob.id, { name: 'Dice' });
    const target = await openLogbook();
    await restoreFile(target, source.zipBytes);

    await restoreFile(target, await exportBytes(source, 'backup'));

    expect((await exportJson(target)).printJobs).toMatchObject([{ name: 'Dice' }]);
  });

  it('keeps a record that the backup lacks', async () => {
    const logbook = await openBackedUpLogbook();
    await seedSpool(logbook.database);

    await restoreFile(logbook, logbook.zipBytes);

    expect(await listAllSpools(logbook.database)).toHaveLength(2);
  });

  it('deducts the grams of a deleted print that it brings back', async () => {
    const logbook = await openBackedUpLogbook();
    await deletePrintJob(logbook.database, logbook.printJob.id);

    await restoreFile(logbook, logbook.zipBytes);

    expect(await getSpool(logbook.database, logbook.spool.id)).toMatchObject({ remainingG: 950 });
  });

  it('outranks a purged tombstone, even one from the future', async () => {
    const { printJob, zipBytes } = await openBackedUpLogbook();
    const target = await openLogbook();
    const { id, createdAt, writeId } = printJob;
    const deletedAt = '2099-01-01T00:00:00.000Z';
    await target.database.sql
      .insertInto('purgedRecords')
      .values({ type: 'printJob', id, createdAt, writeId, deletedAt, updatedAt: deletedAt })
      .execute();

    await restoreFile(target, zipBytes);

    expect(await getLiveRecord(target.database, 'printJob', id)).toMatchObject({
      updatedAt: '2099-01-01T00:00:00.001Z',
    });
  });

  it('queues the restored records for sync', async () => {
    const { zipBytes } = await openBackedUpLogbook();
    const target = await openLogbook();

    await restoreFile(target, zipBytes);

    const outbox = await target.database.sql.selectFrom('outbox').select('type').execute();
    expect(outbox.map(row => row.type).sort()).toEqual(['photo', 'printJob', 'printer', 'spool']);
  });

  it('drops no record over the free cap', async () => {
    const source = await openLogbook();
    await createSpools(source.database, buildSpoolFields(), 8);
    const target = await openLogbook({ isPro: false });

    await restoreFile(target, await exportBytes(source, 'data'));

    expect(await listAllSpools(target.database)).toHaveLength(8);
  });

  it('leaves out a photo whose file is nowhere', async () => {
    const target = await openLogbook();

    await restoreFile(target, await exportBytes(await openBackedUpLogbook(), 'data'));

    expect((await exportJson(target)).photos).toEqual([]);
  });
});

describe('a restore that fails midway', () => {
  it.each([
    ['a record', 'insert or fail into printJobs'],
    ['the commit', 'commit'],
  ])('changes nothing when %s cannot be written', async (_, statement) => {
    const { zipBytes } = await openBackedUpLogbook();
    const target = await openBackedUpLogbook();
    const expectedJson = await exportJson(target);
    target.sqlDriver.shouldFail = sql => sql.startsWith(statement);

    await expect(restoreFile(target, zipBytes)).rejects.toThrow('disk I/O error');

    target.sqlDriver.shouldFail = null;
    expect(await exportJson(target)).toEqual(expectedJson);
    expect(await target.photoStorage.listPhotoIds()).toEqual([target.photo.id]);
  });

  it('changes nothing when a photo cannot be written', async () => {
    const { zipBytes } = await openBackedUpLogbook();
    const target = await openLogbook();
    target.photoStorage.writeError = new Error('ENOSPC');

    await expect(restoreFile(target, zipBytes)).rejects.toThrow('ENOSPC');

    expect(await listAllSpools(target.database)).toEqual([]);
  });

  it('changes nothing when a photo in the ZIP is corrupted', async () => {
    const { zipBytes } = await openBackedUpLogbook();
    zipBytes[Buffer.from(zipBytes).indexOf(PHOTO_BYTES)] = 0;
    const target = await openLogbook();

    await expect(restoreFile(target, zipBytes)).rejects.toThrow('cut short or damaged');

    expect(await listAllSpools(target.database)).toEqual([]);
  });
});
