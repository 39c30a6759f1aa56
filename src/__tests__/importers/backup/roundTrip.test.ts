import fc from 'fast-check';
import { updateCostSettings } from '@/database/costSettings';
import { updatePrintJob } from '@/database/printJobs/writePrintJobs';
import { deleteRecord } from '@/database/records/writeRecords';
import { listAllSpools } from '@/database/spools/readSpools';
import { adjustSpoolWeight } from '@/database/spools/writeSpools';
import { generateLogbook } from '../../../../dev/common/sampleLogbook/generateLogbook';
import { SCENARIO_SIZES, storeLogbook } from '../../../../dev/common/sampleLogbook/seedScenario';
import {
  exportBytes,
  exportJson,
  openLogbook,
  restoreFile,
} from '../../../../test/files/exportLogbook';
import { seedPrintWithPhoto } from '../../../../test/seedPrintWithPhoto';

const NOW_MS = Date.parse('2027-01-10T12:00:00.000Z');
const DELETABLE_TYPES = ['printJob', 'spool', 'printer', 'project', 'todo', 'maintenance'];

const pickRecord = (records, index) => records[index % records.length];
const textArbitrary = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 });

/** Each edit is a function of the database and of the records that it started with. */
const editArbitrary = fc.oneof(
  fc.tuple(fc.constantFrom(...DELETABLE_TYPES), fc.nat()).map(
    ([type, index]) =>
      (database, records) =>
        deleteRecord(database, type, pickRecord(records[type], index).id),
  ),
  fc.tuple(fc.nat(), fc.nat(100_000)).map(
    ([index, centigrams]) =>
      (database, records) =>
        adjustSpoolWeight(database, pickRecord(records.spool, index).id, {
          remainingG: centigrams / 100,
          reason: 'weighed',
        }),
  ),
  fc.tuple(fc.nat(), textArbitrary, textArbitrary).map(
    ([index, name, notes]) =>
      (database, records) =>
        updatePrintJob(database, pickRecord(records.printJob, index).id, { name, notes }),
  ),
  fc
    .double({ min: 0, max: 100, noNaN: true })
    .map(kwhPrice => database => updateCostSettings(database, { kwhPrice })),
);

async function buildLogbook(size, edits) {
  const logbook = await openLogbook();
  const records = generateLogbook(size, NOW_MS);
  await storeLogbook(logbook.database, records);
  await seedPrintWithPhoto(logbook);
  for (const applyEdit of edits) {
    await applyEdit(logbook.database, records);
  }
  return logbook;
}

it('returns any logbook unchanged, stock and photos included', async () => {
  const sizeArbitrary = fc
    .integer({ min: 1, max: 40 })
    .map(printCount => ({ ...SCENARIO_SIZES['free-limit'], printerCount: 2, printCount }));

  await fc.assert(
    fc.asyncProperty(
      sizeArbitrary,
      fc.array(editArbitrary, { size: '+1', maxLength: 25 }),
      async (size, edits) => {
        const source = await buildLogbook(size, edits);
        const target = await openLogbook();

        await restoreFile(target, await exportBytes(source, 'backup'));

        expect(await exportJson(target)).toEqual(await exportJson(source));
        expect(await listAllSpools(target.database)).toEqual(await listAllSpools(source.database));
        expect(target.photoStorage.photos).toEqual(source.photoStorage.photos);
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

it('returns every print of a logbook that spans several pages', async () => {
  const source = await buildLogbook(SCENARIO_SIZES.usual, []);
  const target = await openLogbook();

  await restoreFile(target, await exportBytes(source, 'data'));

  expect((await exportJson(target)).printJobs).toHaveLength(1001);
});
