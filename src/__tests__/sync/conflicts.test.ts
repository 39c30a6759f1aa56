import { updatePrintJob } from '@/database/printJobs/writePrintJobs';
import { getLiveRecord } from '@/database/records/readRecords';
import { deleteRecord } from '@/database/records/writeRecords';
import { adjustSpoolWeight } from '@/database/spools/writeSpools';
import { MS_PER_DAY } from '@/utils/units';
import { seedPrintJob } from '../../../test/factories';
import { createSyncedDevices, syncInOrder } from '../../../test/sync/createSyncedDevices';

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
