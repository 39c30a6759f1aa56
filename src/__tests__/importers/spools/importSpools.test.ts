import { deleteRecord } from '@/database/records/writeRecords';
import { listAllSpools } from '@/database/spools/readSpools';
import { updateSpool } from '@/database/spools/writeSpools';
import { LimitError } from '@/domain/limits';
import { importSpools } from '@/importers/spools/importSpools';
import { openTestDatabase } from '../../../../test/database/openTestDatabase';
import { buildSpoolFields, seedSpool } from '../../../../test/factories';
import { exportBytes, openLogbook } from '../../../../test/files/exportLogbook';
import { parseInventoryText } from '../../../../test/files/parseInventoryText';

const HEADER = 'Number,Brand,Material,Colour,Net weight (g),Remaining (g),Quantity\n';
const UNNUMBERED_ROW = ',Sunlu,PLA,Black,1000,1000,\n';

async function importText(database, content) {
  return importSpools(database, (await parseInventoryText(content)).rows);
}

it.each([
  ['ten identical rows', UNNUMBERED_ROW.repeat(10)],
  ['a quantity of ten', ',Sunlu,PLA,Black,1000,1000,10'],
])('adds ten spools once for %s imported twice', async (_, rows) => {
  const database = await openTestDatabase();

  await importText(database, HEADER + rows);
  await importText(database, HEADER + rows);

  expect(await listAllSpools(database)).toHaveLength(10);
});

it('recognises a spool that was renamed after its import', async () => {
  const database = await openTestDatabase();
  const [spool] = await importText(database, HEADER + UNNUMBERED_ROW);
  await updateSpool(database, spool.id, { colorName: 'Jet Black', price: 18 });

  expect(await importText(database, HEADER + UNNUMBERED_ROW)).toEqual([]);
});

it.each(['', '7'])('recognises number "%s" after its weight changed in the file', async number => {
  const database = await openTestDatabase();
  await importText(database, `${HEADER}${number},Sunlu,PLA,Black,1000,800,`);

  expect(await importText(database, `${HEADER}${number},Sunlu,PLA,Black,1000,300,`)).toEqual([]);
});

it('adds the same filament under another number', async () => {
  const database = await openTestDatabase();
  await importText(database, `${HEADER}7,Sunlu,PLA,Black,1000,1000,`);

  expect(await importText(database, `${HEADER}8,Sunlu,PLA,Black,1000,1000,`)).toHaveLength(1);
});

it('adds only the corrected row of a file that was imported with a problem', async () => {
  const database = await openTestDatabase();
  await importText(database, `${HEADER},Sunlu,PLA,Black,1000,4OO,\n${UNNUMBERED_ROW}`);

  const added = await importText(
    database,
    `${HEADER},Sunlu,PLA,Black,1000,400,\n${UNNUMBERED_ROW}`,
  );

  expect(added).toMatchObject([{ initialWeightG: 400 }]);
});

it('adds a deleted spool again, once', async () => {
  const database = await openTestDatabase();
  const [spool] = await importText(database, HEADER + UNNUMBERED_ROW);
  await deleteRecord(database, 'spool', spool.id);

  await importText(database, HEADER + UNNUMBERED_ROW);
  await importText(database, HEADER + UNNUMBERED_ROW);

  expect(await listAllSpools(database)).toHaveLength(1);
});

it('keeps free numbers, and numbers other spools after the highest', async () => {
  const database = await openTestDatabase();
  await seedSpool(database, { spoolNumber: 3 });
  const rows = [
    '3,eSun,ABS,Red,1000,1000,',
    ',eSun,ABS,Blue,1000,1000,',
    '9,eSun,ABS,Grey,1000,1000,',
  ];

  const added = await importText(database, HEADER + rows.join('\n'));

  expect(added.map(spool => spool.spoolNumber)).toEqual([10, 11, 9]);
});

it('adds nothing when the spools exceed the free cap', async () => {
  const { database } = await openLogbook({ isPro: false });

  await expect(importText(database, HEADER + UNNUMBERED_ROW.repeat(6))).rejects.toThrow(LimitError);
  expect(await listAllSpools(database)).toEqual([]);
});

it('adds nothing when the last statement fails', async () => {
  const { database, sqlDriver } = await openLogbook();
  sqlDriver.shouldFail = sql => sql.startsWith('update spools');

  await expect(importText(database, HEADER + UNNUMBERED_ROW)).rejects.toThrow('disk I/O error');
  expect(await listAllSpools(database)).toEqual([]);
});

describe('this app’s own CSV', () => {
  const FIELDS = buildSpoolFields({
    spoolNumber: 41,
    brand: '@Müller; "Söhne"',
    material: 'PETG',
    materialVariant: 'Tough',
    extraColorHexes: ['#112233'],
    initialWeightG: 12.5,
    tareWeightG: 216,
    lowThresholdG: 20,
    price: 24.99,
    purchasedOn: '2026-02-01',
    location: 'Shelf, top',
    notes: '=1+1\n- dry first',
    archived: true,
  });

  it.each(['.', ','])('carries every field with the decimal separator "%s"', async separator => {
    const source = await openLogbook();
    await seedSpool(source.database, FIELDS);
    const csv = await exportBytes(source, 'spools', separator);

    expect(await importText(await openTestDatabase(), csv)).toMatchObject([FIELDS]);
  });

  it('carries text that starts with a full-width formula character', async () => {
    const source = await openLogbook();
    await seedSpool(source.database, { brand: '＠Home' });

    const csv = await exportBytes(source, 'spools');

    expect(await importText(await openTestDatabase(), csv)).toMatchObject([{ brand: '＠Home' }]);
  });

  it('adds nothing to its own logbook, even after an edit', async () => {
    const logbook = await openLogbook();
    const spool = await seedSpool(logbook.database, FIELDS);
    const csv = await exportBytes(logbook, 'spools');
    await updateSpool(logbook.database, spool.id, { brand: 'eSun' });

    expect(await importText(logbook.database, csv)).toEqual([]);
  });
});
