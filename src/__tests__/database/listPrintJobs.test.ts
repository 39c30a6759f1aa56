import { listPrintJobs, listPrintJobsByMonth } from '@/database/printJobs/listPrintJobs';
import { deleteRecord, updateRecord } from '@/database/records/writeRecords';
import { ALL_ROWS } from '../../../test/database/allRows';
import { openTestDatabase } from '../../../test/database/openTestDatabase';
import { seedPrinter, seedPrintJob, seedProject, seedSpool } from '../../../test/factories';

async function seedLogbook() {
  const database = await openTestDatabase();
  const printer = await seedPrinter(database);
  const spool = await seedSpool(database);
  const otherPrinter = await seedPrinter(database, { name: 'Voron' });
  const otherSpool = await seedSpool(database, { material: 'PETG' });
  const project = await seedProject(database);
  const hook = await seedPrintJob(database, {
    printer,
    spool,
    name: 'Hook',
    grams: 10,
    startedAt: new Date(2026, 11, 31, 23, 59).toISOString(),
  });
  await seedPrintJob(database, {
    printer,
    spool,
    name: 'Vase',
    grams: 20,
    startedAt: new Date(2027, 0, 1).toISOString(),
  });
  await seedPrintJob(database, {
    printer: otherPrinter,
    spool: otherSpool,
    name: 'Würfel',
    grams: 40,
    outcome: 'failed',
    projectId: project.id,
    startedAt: new Date(2027, 0, 31, 23, 59).toISOString(),
  });
  return { database, printer, otherPrinter, otherSpool, project, hook };
}

async function listNames(database, filter) {
  return (await listPrintJobs(database, filter, ALL_ROWS)).map(print => print.name);
}

it('lists the newest print first', async () => {
  const { database } = await seedLogbook();

  expect(await listNames(database, {})).toEqual(['Würfel', 'Vase', 'Hook']);
});

it.each([
  ['name', () => ({ searchText: 'WURF' })],
  ['outcome', () => ({ outcome: 'failed' })],
  ['printer', seeded => ({ printerId: seeded.otherPrinter.id })],
  ['spool', seeded => ({ spoolId: seeded.otherSpool.id })],
  ['project', seeded => ({ projectId: seeded.project.id })],
  ['material', () => ({ material: 'PETG' })],
])('filters by %s', async (_name, buildFilter) => {
  const seeded = await seedLogbook();

  expect(await listNames(seeded.database, buildFilter(seeded))).toEqual(['Würfel']);
});

it('includes both local days at the ends of a date range', async () => {
  const { database } = await seedLogbook();

  expect(await listNames(database, { fromDate: '2027-01-01', toDate: '2027-01-31' })).toEqual([
    'Würfel',
    'Vase',
  ]);
});

it('leaves out a deleted print', async () => {
  const { database, hook } = await seedLogbook();
  await deleteRecord(database, 'printJob', hook.id);

  expect(await listNames(database, {})).toEqual(['Würfel', 'Vase']);
});

it('shows the current name of a renamed printer', async () => {
  const { database, printer } = await seedLogbook();
  await updateRecord(database, 'printer', printer.id, { name: 'Core One' });

  expect(await listPrintJobs(database, { searchText: 'Hook' }, ALL_ROWS)).toMatchObject([
    { printerName: 'Core One' },
  ]);
});

it('totals each local month, including its prints on other pages', async () => {
  const { database } = await seedLogbook();

  expect(await listPrintJobsByMonth(database, {}, { offset: 1, limit: 2 })).toMatchObject([
    { name: 'Vase', month: { printCount: 2, totalGrams: 60 } },
    { name: 'Hook', month: { printCount: 1, totalGrams: 10 } },
  ]);
});
