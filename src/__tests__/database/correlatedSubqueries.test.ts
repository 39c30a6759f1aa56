import { listPrinters } from '@/database/printers/readPrinters';
import { listPrintJobs } from '@/database/printJobs/listPrintJobs';
import { getStockLedgers } from '@/database/stock/stockLedgers';
import { InMemorySqlDriver } from '../../../test/database/InMemorySqlDriver';
import { openTestDatabase } from '../../../test/database/openTestDatabase';

/** Returns the sort steps inside the correlated subqueries of the driver's latest statement. */
async function listSubquerySorts(sqlDriver: InMemorySqlDriver) {
  const connection = await sqlDriver.open();
  const steps = await connection.execute(`explain query plan ${sqlDriver.statements.at(-1)}`, []);
  const subqueryIds = steps.filter(step => /^CORRELATED/.test(step.detail)).map(step => step.id);
  return steps.filter(step => subqueryIds.includes(step.parent) && /ORDER BY/.test(step.detail));
}

// SQLite 3.28 returns wrong rows from a correlated subquery that an index sorts only in part.
it.each([
  ['a printer’s last maintenance', database => listPrinters(database)],
  ['a print’s cover photo', database => listPrintJobs(database, {}, { offset: 0, limit: 30 })],
  ['a spool’s latest adjustment', database => getStockLedgers(database, ['spool-id'])],
])('finds %s in index order', async (_name, readRows) => {
  const sqlDriver = new InMemorySqlDriver();

  await readRows(await openTestDatabase({ sqlDriver }));

  expect(await listSubquerySorts(sqlDriver)).toEqual([]);
});
