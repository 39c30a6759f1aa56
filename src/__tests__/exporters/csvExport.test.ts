import Papa from 'papaparse';
import { seedPrinter, seedPrintJob, seedProject, seedSpool } from '../../../test/factories';
import { exportBytes, exportText, openLogbook } from '../../../test/files/exportLogbook';

async function exportRows(logbook, kind) {
  return Papa.parse(await exportText(logbook, kind), { header: true, skipEmptyLines: true }).data;
}

it('starts with the byte order mark that Excel needs', async () => {
  const bytes = await exportBytes(await openLogbook(), 'prints');

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it('writes a print with its local time, filament and cost', async () => {
  const logbook = await openLogbook();
  const { database } = logbook;
  await seedPrintJob(database, {
    printer: await seedPrinter(database),
    spool: await seedSpool(database),
    projectId: (await seedProject(database)).id,
    name: 'Würfel, "190°C"',
    startedAt: new Date(2027, 0, 9, 23, 30).toISOString(),
    grams: 12.5,
  });

  expect(await exportRows(logbook, 'prints')).toMatchObject([
    {
      Started: '2027-01-09 23:30',
      Name: 'Würfel, "190°C"',
      Printer: 'MK4S',
      Outcome: 'Success',
      'Filament (g)': '12.5',
      Spools: '#1 Polymaker PLA Forest Green: 12.5 g',
      'Total cost (USD)': '0.25',
      Project: 'Spring market',
    },
  ]);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1+1\nsecond line'])(
  'keeps %j from running as a formula',
  async notes => {
    const logbook = await openLogbook();
    await seedSpool(logbook.database, { notes });

    expect(await exportRows(logbook, 'spools')).toMatchObject([{ Notes: `'${notes}` }]);
  },
);

it('uses semicolons where the decimal separator is a comma', async () => {
  const logbook = await openLogbook();
  await seedSpool(logbook.database, { price: 24.99 });

  expect(await exportText(logbook, 'spools', ',')).toContain(';150;24,99;');
});
