import { getSpoolDetail } from '@/database/spools/getSpoolDetail';
import {
  getSpoolTabTotals,
  listLowStockSpools,
  listSelectableSpools,
  listSpools,
} from '@/database/spools/listSpools';
import { adjustSpoolWeight, createSpools } from '@/database/spools/writeSpools';
import { ALL_ROWS } from '../../../test/database/allRows';
import { openTestDatabase } from '../../../test/database/openTestDatabase';
import { buildSpoolFields, seedPrinter, seedPrintJob, seedSpool } from '../../../test/factories';
import { FakeClock } from '../../../test/fakes/FakeClock';

async function openInventory() {
  const database = await openTestDatabase();
  await seedSpool(database, { colorName: 'Grün', location: 'Dry box', materialVariant: 'PLA-CF' });
  await seedSpool(database, { colorName: 'Amber', initialWeightG: 150 });
  await seedSpool(database, { colorName: 'Cobalt', initialWeightG: 0 });
  await seedSpool(database, { colorName: 'Slate', initialWeightG: 20, archived: true });
  return database;
}

function getNames(spools) {
  return spools.map(spool => spool.colorName);
}

async function listNames(filter) {
  const defaults = { tab: 'active', searchText: '', sort: 'number' };
  return getNames(await listSpools(await openInventory(), { ...defaults, ...filter }, ALL_ROWS));
}

it.each([
  { tab: 'active', expectedNames: ['Grün', 'Amber'] },
  { tab: 'low', expectedNames: ['Amber'] },
  { tab: 'empty', expectedNames: ['Cobalt'] },
  { tab: 'archived', expectedNames: ['Slate'] },
])('lists the $tab tab', async ({ tab, expectedNames }) => {
  expect(await listNames({ tab })).toEqual(expectedNames);
});

it.each(['GRUN', 'dry box', '#1', 'pla-cf', 'grün polymaker'])('finds "%s"', async searchText => {
  expect(await listNames({ searchText })).toEqual(['Grün']);
});

it('treats a SQL wildcard in the search as text', async () => {
  expect(await listNames({ searchText: '%' })).toEqual([]);
});

it.each(['lightest', 'color'])('sorts by %s', async sort => {
  expect(await listNames({ sort })).toEqual(['Amber', 'Grün']);
});

it('totals the spools and the stock of each tab', async () => {
  const totals = await getSpoolTabTotals(await openInventory(), '');

  expect(totals).toEqual({
    active: { spoolCount: 2, stockG: 1150 },
    low: { spoolCount: 1, stockG: 150 },
    empty: { spoolCount: 1, stockG: 0 },
    archived: { spoolCount: 1, stockG: 20 },
  });
});

it('lists low and empty spools for Home, without archived ones', async () => {
  const spools = await listLowStockSpools(await openInventory(), 5);

  expect(getNames(spools).sort()).toEqual(['Amber', 'Cobalt']);
});

it('leaves archived spools out of the picker', async () => {
  const spools = await listSelectableSpools(await openInventory(), {}, ALL_ROWS);

  expect(getNames(spools).sort()).toEqual(['Amber', 'Cobalt', 'Grün']);
});

it('lists the same filament, then the same material, first for a spool that is replaced', async () => {
  const database = await openTestDatabase({ clock: new FakeClock() });
  await seedSpool(database, { material: 'PLA', colorName: 'Amber' });
  await seedSpool(database, { material: 'PETG', colorName: 'Cobalt' });
  await seedSpool(database, { material: 'PETG', colorName: 'Slate' });
  const { id } = await seedSpool(database, {
    material: 'PETG',
    colorName: 'Slate',
    archived: true,
  });

  const spools = await listSelectableSpools(database, { replacedSpoolId: id }, ALL_ROWS);

  expect(getNames(spools)).toEqual(['Slate', 'Cobalt', 'Amber']);
});

it('counts the full spares of a low spool', async () => {
  const database = await openTestDatabase();
  await seedSpool(database, { initialWeightG: 90 });
  await createSpools(database, buildSpoolFields({ spoolNumber: 2 }), 3);

  expect(await listLowStockSpools(database, 5)).toMatchObject([{ remainingG: 90, spareCount: 3 }]);
});

it('charts the stock after each print and weigh-in', async () => {
  const database = await openTestDatabase();
  const [printer, spool] = [await seedPrinter(database), await seedSpool(database)];
  await seedPrintJob(database, {
    printer,
    spool,
    grams: 100,
    startedAt: '2020-01-01T10:00:00.000Z',
  });
  await adjustSpoolWeight(database, spool.id, { remainingG: 880, reason: 'weighed' });
  await seedPrintJob(database, {
    printer,
    spool,
    grams: 30,
    startedAt: '2999-01-01T10:00:00.000Z',
  });

  const { weightSeries } = await getSpoolDetail(database, spool.id);

  expect(weightSeries.map(point => point.remainingG)).toEqual([900, 880, 850]);
});

it('offers the spool whose number is searched before spools that contain it', async () => {
  const database = await openTestDatabase();
  await seedSpool(database, { spoolNumber: 7, initialWeightG: 0 });
  await seedSpool(database, { spoolNumber: 70 });

  const spools = await listSelectableSpools(database, { searchText: '#7' }, ALL_ROWS);

  expect(spools.map(spool => spool.spoolNumber)).toEqual([7, 70]);
});
