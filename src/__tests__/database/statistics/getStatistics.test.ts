import { deletePrintJob } from '@/database/printJobs/writePrintJobs';
import { updateRecord } from '@/database/records/writeRecords';
import { getStatistics } from '@/database/statistics/getStatistics';
import { sumPrintTotals } from '@/domain/statistics/printTotals';
import { openTestDatabase } from '../../../../test/database/openTestDatabase';
import { seedPrinter, seedPrintJob, seedSpool, seedTodo } from '../../../../test/factories';

const TODAY = '2027-01-15';

let database, printer, spool;

beforeEach(async () => {
  database = await openTestDatabase();
  printer = await seedPrinter(database);
  spool = await seedSpool(database);
});

/** Logs a print of 1 hour and 50 g, which costs 1, at `localTime`. */
function logPrint({ localTime = '2027-01-10T12:00', ...overrides } = {}) {
  const startedAt = new Date(localTime).toISOString();
  return seedPrintJob(database, { printer, spool, startedAt, ...overrides });
}

function readStatistics(period = 'sixMonths') {
  return getStatistics(database, period, TODAY);
}

it('totals the prints of the period', async () => {
  await logPrint({ durationMin: 90, grams: 100 });
  await logPrint({ outcome: 'failed' });
  await logPrint({ localTime: '2026-07-31T23:59' });

  expect(sumPrintTotals((await readStatistics()).outcomeTotals)).toEqual({
    printCount: 2,
    hours: 2.5,
    grams: 150,
    cost: 3,
  });
});

it('divides months at local midnight', async () => {
  await logPrint({ localTime: '2026-12-31T23:59', grams: 10 });
  await logPrint({ localTime: '2027-01-01T00:00', grams: 20 });

  expect((await readStatistics()).buckets.slice(-2)).toMatchObject([
    { fromDate: '2026-12-01', outcomeTotals: [{ grams: 10 }] },
    { fromDate: '2027-01-01', outcomeTotals: [{ grams: 20 }] },
  ]);
});

it('charts all time from the first print to the last', async () => {
  await logPrint({ localTime: '2020-03-05T12:00' });
  await logPrint({ localTime: '2020-04-30T12:00' });

  expect((await readStatistics('allTime')).buckets).toMatchObject([
    { fromDate: '2020-03-01', outcomeTotals: [{ printCount: 1 }] },
    { fromDate: '2020-04-01', outcomeTotals: [{ printCount: 1 }] },
  ]);
});

it('keeps the prints of an archived spool in the totals', async () => {
  await logPrint();
  await updateRecord(database, 'spool', spool.id, { archived: true });

  expect(sumPrintTotals((await readStatistics()).outcomeTotals)).toMatchObject({
    grams: 50,
    cost: 1,
  });
});

it('leaves out a deleted print', async () => {
  await deletePrintJob(database, (await logPrint()).id);

  expect(await readStatistics('allTime')).toMatchObject({
    hasAnyPrint: false,
    outcomeTotals: [],
    materials: [],
    printers: [],
  });
});

it('lists materials by their total weight', async () => {
  await logPrint({ grams: 40 });
  await logPrint({ grams: 40 });
  await logPrint({ spool: await seedSpool(database, { material: 'ABS' }), grams: 60 });

  expect((await readStatistics()).materials).toEqual([
    { material: 'PLA', grams: 80 },
    { material: 'ABS', grams: 60 },
  ]);
});

it('compares printers, with a partial print as unsuccessful', async () => {
  await logPrint();
  await logPrint({ outcome: 'partial' });
  await logPrint({ printer: await seedPrinter(database, { name: 'Voron' }), durationMin: 240 });

  expect((await readStatistics()).printers).toMatchObject([
    { printerName: 'Voron', printCount: 1, hours: 4, successRate: 1, costPerHour: 0.25 },
    { printerName: 'MK4S', printCount: 2, hours: 2, successRate: 0.5, costPerHour: 1 },
  ]);
});

it('names a printer by its current name', async () => {
  await logPrint();
  await updateRecord(database, 'printer', printer.id, { name: 'Workshop' });

  expect((await readStatistics()).printers).toMatchObject([{ printerName: 'Workshop' }]);
});

describe('income', () => {
  it('subtracts every print of a paid to-do, failed and earlier ones too', async () => {
    const { id: todoId } = await seedTodo(database, { agreedPrice: 30, paidOn: '2027-01-12' });
    await logPrint({ todoId });
    await logPrint({ todoId, outcome: 'failed', localTime: '2026-12-20T12:00' });

    expect((await readStatistics('thisMonth')).income.paid).toMatchObject({
      paidAmount: 30,
      profit: 28,
    });
  });

  it.each([
    ['thisMonth', 0],
    ['lastYear', 30],
    ['allTime', 30],
  ])('counts a December payment in %s as %d', async (period, expectedAmount) => {
    await seedTodo(database, { agreedPrice: 30, paidOn: '2026-12-31' });

    expect((await readStatistics(period)).income.paid.paidAmount).toBe(expectedAmount);
  });

  it('totals what is owed, without cancelled to-dos', async () => {
    await seedTodo(database, { agreedPrice: 12 });
    await seedTodo(database, { agreedPrice: 50, status: 'cancelled' });

    expect((await readStatistics()).income.unpaidAmount).toBe(12);
  });
});
