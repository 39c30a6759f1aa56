import {
  createPrintJob,
  deletePrintJob,
  updatePrintJob,
} from '@/database/printJobs/writePrintJobs';
import { getRecords } from '@/database/records/readRecords';
import { storeRecords } from '@/database/records/storeRecords';
import { undeleteRecord } from '@/database/records/writeRecords';
import { getSpool } from '@/database/spools/readSpools';
import { adjustSpoolWeight, updateSpool } from '@/database/spools/writeSpools';
import { buildSpoolSnapshot } from '@/domain/spools/spoolLabel';
import { openTestDatabase } from '../../../test/database/openTestDatabase';
import { buildPrintJobInput, seedPrinter, seedPrintJob, seedSpool } from '../../../test/factories';

/** Opens a device whose clock stands still at `time`. */
async function openDevice(time, spool) {
  const database = await openTestDatabase({ clock: { getTime: () => Date.parse(time) } });
  await database.write(transaction => storeRecords(transaction, 'spool', [spool]));
  const printer = await seedPrinter(database);
  return {
    database,
    printer,
    spool,
    logPrint: grams => seedPrintJob(database, { printer, spool, grams }),
    weighSpool: remainingG =>
      adjustSpoolWeight(database, spool.id, { remainingG, reason: 'weighed' }),
    getStock: async () => (await getSpool(database, spool.id)).remainingG,
  };
}

async function openDevices(initialWeightG = 1000) {
  const spool = await seedSpool(await openTestDatabase(), { initialWeightG });
  return [
    await openDevice('2027-01-10T10:00:00Z', spool),
    await openDevice('2027-01-10T11:00:00Z', spool),
  ];
}

async function copyRecords(source, target, type, tableName) {
  const rows = await source.database.sql.selectFrom(tableName).select('id').execute();
  const ids = rows.map(row => row.id);
  const records = await getRecords(source.database, type, ids);
  await target.database.write(transaction => storeRecords(transaction, type, records));
}

async function exchangeRecords(first, second) {
  await copyRecords(first, second, 'printJob', 'printJobs');
  await copyRecords(second, first, 'printJob', 'printJobs');
  await copyRecords(first, second, 'spoolAdjustment', 'spoolAdjustments');
  await copyRecords(second, first, 'spoolAdjustment', 'spoolAdjustments');
}

describe('stock on one device', () => {
  it('deducts the grams of a saved print', async () => {
    const [device] = await openDevices();

    await device.logPrint(50);

    expect(await device.getStock()).toBe(950);
  });

  it('leaves no float residue', async () => {
    const [device] = await openDevices();

    await device.logPrint(333.3);
    await device.logPrint(333.3);
    await device.logPrint(333.4);

    expect(await device.getStock()).toBe(0);
  });

  it('stops at 0 when a print uses more than the stock', async () => {
    const [device] = await openDevices(30);

    await device.logPrint(50);

    expect(await device.getStock()).toBe(0);
  });

  it('restores only the previous stock when an excessive print is deleted', async () => {
    const [device] = await openDevices(30);
    const printJob = await device.logPrint(50);

    await deletePrintJob(device.database, printJob.id);

    expect(await device.getStock()).toBe(30);
  });

  it('reapplies later prints when an earlier one is corrected', async () => {
    const [device] = await openDevices();
    const printJob = await device.logPrint(950);
    await device.logPrint(200);

    const usages = [{ ...buildSpoolSnapshot(device.spool), grams: 95 }];
    await updatePrintJob(device.database, printJob.id, { usages });

    expect(await device.getStock()).toBe(705);
  });

  it('restores the grams when an edit moves a print to another spool', async () => {
    const [device] = await openDevices();
    const printJob = await device.logPrint(50);
    const otherSpool = await seedSpool(device.database);

    const usages = [{ ...buildSpoolSnapshot(otherSpool), grams: 50 }];
    await updatePrintJob(device.database, printJob.id, { usages });

    expect(await device.getStock()).toBe(1000);
  });

  it('deducts a print that is saved in the same millisecond as a weigh-in', async () => {
    const [device] = await openDevices();
    await device.weighSpool(500);

    await device.logPrint(50);

    expect(await device.getStock()).toBe(450);
  });

  it('takes a changed remaining weight from the spool editor', async () => {
    const [device] = await openDevices();
    await device.logPrint(50);

    await updateSpool(device.database, device.spool.id, { remainingG: 600 });

    expect(await device.getStock()).toBe(600);
  });
});

describe('stock after a weigh-in', () => {
  it('returns the grams when an earlier print is deleted', async () => {
    const [device] = await openDevices();
    const printJob = await device.logPrint(100);
    await device.weighSpool(880);

    await deletePrintJob(device.database, printJob.id);

    expect(await device.getStock()).toBe(980);
  });

  it('keeps the weight when an earlier print is deleted and its spool is preserved', async () => {
    const [device] = await openDevices();
    const printJob = await device.logPrint(100);
    await device.weighSpool(880);

    await deletePrintJob(device.database, printJob.id, { preservedSpoolIds: [device.spool.id] });

    expect(await device.getStock()).toBe(880);
  });

  it('keeps the weight when that delete is undone', async () => {
    const [device] = await openDevices();
    const printJob = await device.logPrint(100);
    await device.weighSpool(880);
    await deletePrintJob(device.database, printJob.id, { preservedSpoolIds: [device.spool.id] });

    await undeleteRecord(device.database, 'printJob', printJob.id);

    expect(await device.getStock()).toBe(880);
  });

  it('keeps the weight when an earlier print is logged afterwards', async () => {
    const [{ database, printer, spool, weighSpool, getStock }] = await openDevices();
    await weighSpool(880);

    const input = buildPrintJobInput({ printer, spool, grams: 100 });
    await createPrintJob(database, input, { preservedSpoolIds: [spool.id] });

    expect(await getStock()).toBe(880);
  });
});

describe('stock on two devices', () => {
  it('deducts both offline prints', async () => {
    const [first, second] = await openDevices();
    await first.logPrint(100);
    await second.logPrint(50);

    await exchangeRecords(first, second);

    expect([await first.getStock(), await second.getStock()]).toEqual([850, 850]);
  });

  it('does not deduct an unsynced print that a later weigh-in already includes', async () => {
    const [first, second] = await openDevices();
    await first.logPrint(200);
    await second.weighSpool(800);

    await exchangeRecords(first, second);

    expect([await first.getStock(), await second.getStock()]).toEqual([800, 800]);
  });

  it('applies two equal offline weigh-ins once', async () => {
    const [first, second] = await openDevices();
    await first.weighSpool(400);
    await second.weighSpool(400);

    await exchangeRecords(first, second);

    expect([await first.getStock(), await second.getStock()]).toEqual([400, 400]);
  });
});
