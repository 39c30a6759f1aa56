import { selectFromTables } from '@/database/selectFromTables';
import { openTestDatabase } from '../../../test/database/openTestDatabase';
import { seedPrinter, seedSpool } from '../../../test/factories';

it('returns each selection’s rows under their own column names', async () => {
  const database = await openTestDatabase();
  const printer = await seedPrinter(database, { name: 'Voron' });
  const spool = await seedSpool(database, { colorName: 'Navy', initialWeightG: 750.5 });

  const rows = await selectFromTables(database, [
    { tableName: 'printers', columnNames: ['name'], ids: [printer.id] },
    { tableName: 'todos', columnNames: ['title'], ids: [] },
    { tableName: 'spools', columnNames: ['remainingG', 'colorName', 'deletedAt'], ids: [spool.id] },
  ]);

  expect(rows).toEqual([
    [{ name: 'Voron' }],
    [],
    [{ remainingG: 750.5, colorName: 'Navy', deletedAt: null }],
  ]);
});

it('returns no rows when no selection has an id', async () => {
  const database = await openTestDatabase();

  const rows = await selectFromTables(database, [
    { tableName: 'todos', columnNames: ['title'], ids: [] },
  ]);

  expect(rows).toEqual([[]]);
});
