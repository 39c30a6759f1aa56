import { unzipSync } from 'fflate';
import { updatePrintJob } from '@/database/printJobs/writePrintJobs';
import { deleteRecord } from '@/database/records/writeRecords';
import { seedProject, seedTodo } from '../../../test/factories';
import { exportBytes, exportJson, openLogbook } from '../../../test/files/exportLogbook';
import { seedPrintWithPhoto } from '../../../test/seedPrintWithPhoto';

it('states its format, and has a list for every record type', async () => {
  expect(await exportJson(await openLogbook())).toEqual({
    format: 'nozzlebook',
    formatVersion: 1,
    exportedAt: '2027-01-10T12:00:00.000Z',
    costSettings: [],
    printers: [],
    spools: [],
    projects: [],
    todos: [],
    printJobs: [],
    spoolAdjustments: [],
    maintenances: [],
    photos: [],
  });
});

it('includes each spool’s remaining weight', async () => {
  const logbook = await openLogbook();
  await seedPrintWithPhoto(logbook);

  expect((await exportJson(logbook)).spools).toMatchObject([{ remainingG: 950 }]);
});

it.each([
  ['project', seedProject, 'projectId'],
  ['todo', seedTodo, 'todoId'],
])('exports a link to a deleted %s as no link', async (type, seedTarget, field) => {
  const logbook = await openLogbook();
  const { printJob } = await seedPrintWithPhoto(logbook);
  const target = await seedTarget(logbook.database);
  await updatePrintJob(logbook.database, printJob.id, { [field]: target.id });
  await deleteRecord(logbook.database, type, target.id);

  expect((await exportJson(logbook)).printJobs).toMatchObject([{ [field]: null }]);
});

it('leaves out a deleted print and its photos', async () => {
  const logbook = await openLogbook();
  const { printJob } = await seedPrintWithPhoto(logbook);
  await deleteRecord(logbook.database, 'printJob', printJob.id);

  expect(await exportJson(logbook)).toMatchObject({ printJobs: [], photos: [] });
});

it('goes into the full backup beside the photos', async () => {
  const logbook = await openLogbook();
  const { photo } = await seedPrintWithPhoto(logbook);

  const entries = unzipSync(await exportBytes(logbook, 'backup'));

  expect(Object.keys(entries)).toEqual(['logbook.json', `photos/${photo.id}.jpg`]);
});
