import { listBestSettings } from '@/database/printJobs/listBestSettings';
import { openTestDatabase } from '../../../test/database/openTestDatabase';
import { seedPrinter, seedPrintJob, seedSpool } from '../../../test/factories';

async function seedRatedPrint() {
  const database = await openTestDatabase();
  const printer = await seedPrinter(database);
  const spool = await seedSpool(database);
  await seedPrintJob(database, { printer, spool, rating: 4, nozzleC: 215 });
  return { database, printer, spool };
}

it.each([
  ['a lower rating', { rating: 3, nozzleC: 190 }],
  ['no rating', { rating: null, nozzleC: 190 }],
  ['a failed outcome', { rating: 5, nozzleC: 190, outcome: 'failed' }],
  ['no settings', { rating: 5 }],
])('passes over a later print with %s', async (_name, fields) => {
  const { database, printer, spool } = await seedRatedPrint();
  await seedPrintJob(database, { printer, spool, ...fields });

  expect(await listBestSettings(database, spool.id)).toMatchObject([{ nozzleC: 215 }]);
});

it('applies to a new spool of the same filament', async () => {
  const { database } = await seedRatedPrint();
  const spare = await seedSpool(database);

  expect(await listBestSettings(database, spare.id)).toMatchObject([{ nozzleC: 215 }]);
});

it('does not apply to another filament', async () => {
  const { database } = await seedRatedPrint();
  const petgSpool = await seedSpool(database, { material: 'PETG' });

  expect(await listBestSettings(database, petgSpool.id)).toEqual([]);
});

it('returns one print for each printer, the best first', async () => {
  const { database, spool } = await seedRatedPrint();
  const printer = await seedPrinter(database, { name: 'Voron' });
  await seedPrintJob(database, { printer, spool, rating: 5, nozzleC: 225 });

  expect(await listBestSettings(database, spool.id)).toMatchObject([
    { printerName: 'Voron', nozzleC: 225 },
    { printerName: 'MK4S', nozzleC: 215 },
  ]);
});
