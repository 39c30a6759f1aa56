import { getPrintEditorData } from '@/database/printJobs/getPrintEditorData';
import { updateRecord } from '@/database/records/writeRecords';
import { openTestDatabase } from '../../../test/database/openTestDatabase';
import {
  seedPrinter,
  seedPrintJob,
  seedProject,
  seedSpool,
  seedTodo,
} from '../../../test/factories';

const NOW = '2027-02-01T09:00:00.000Z';

async function seedLogbook() {
  const database = await openTestDatabase();
  await seedPrinter(database, { name: 'Unused printer' });
  const unusedSpool = await seedSpool(database, { colorName: 'Unused spool' });
  const printer = await seedPrinter(database);
  const spool = await seedSpool(database);
  const project = await seedProject(database);
  const todo = await seedTodo(database, {
    quantity: 4,
    estimatedWeightG: 60,
    estimatedDurationMin: 45,
    spoolId: unusedSpool.id,
    projectId: project.id,
  });
  const printJob = await seedPrintJob(database, {
    printer,
    spool,
    projectId: project.id,
    todoId: todo.id,
    outcome: 'failed',
    failureNote: 'Warped',
    rating: 2,
    nozzleC: 215,
  });
  const getDraft = async request => (await getPrintEditorData(database, request, NOW)).draft;
  return { database, printer, spool, unusedSpool, project, todo, printJob, getDraft };
}

it('starts a new print with now, success, the last printer and its last spools', async () => {
  const { printer, spool, getDraft } = await seedLogbook();

  expect(await getDraft({})).toMatchObject({
    startedAt: NOW,
    outcome: 'success',
    printerId: printer.id,
    usages: [{ spoolId: spool.id, grams: null }],
  });
});

it('prefers the requested spool to the last one', async () => {
  const { unusedSpool, getDraft } = await seedLogbook();

  expect((await getDraft({ spoolId: unusedSpool.id })).usages).toEqual([
    { spoolId: unusedSpool.id, grams: null },
  ]);
});

it('duplicates the name, printer, spools, grams, duration, settings and project', async () => {
  const { printer, spool, project, printJob, getDraft } = await seedLogbook();

  expect(await getDraft({ duplicateOfId: printJob.id })).toMatchObject({
    name: 'Spiral planter',
    printerId: printer.id,
    usages: [{ spoolId: spool.id, grams: 50 }],
    durationMin: 60,
    nozzleC: 215,
    projectId: project.id,
  });
});

it('does not duplicate the date, rating, outcome or to-do', async () => {
  const { printJob, getDraft } = await seedLogbook();

  expect(await getDraft({ duplicateOfId: printJob.id })).toMatchObject({
    startedAt: NOW,
    rating: null,
    outcome: 'success',
    failureNote: null,
    todoId: null,
  });
});

it('leaves an archived spool out of a duplicate and keeps its grams', async () => {
  const { database, spool, printJob, getDraft } = await seedLogbook();
  await updateRecord(database, 'spool', spool.id, { archived: true });

  expect((await getDraft({ duplicateOfId: printJob.id })).usages).toEqual([
    { spoolId: null, grams: 50, unavailableSpool: { id: spool.id, colorName: 'Forest Green' } },
  ]);
});

it('fills a print from a to-do, with its estimates times its quantity', async () => {
  const { printer, unusedSpool, project, todo, getDraft } = await seedLogbook();

  expect(await getDraft({ todoId: todo.id })).toMatchObject({
    name: 'Dice tower',
    todoId: todo.id,
    projectId: project.id,
    printerId: printer.id,
    durationMin: 180,
    usages: [{ spoolId: unusedSpool.id, grams: 240 }],
  });
});
