import { sql } from 'kysely';
import { getLimitUsage } from '@/database/limits';
import { NewerDatabaseError } from '@/database/migrations/migrateDatabase';
import { InMemorySqlDriver } from '../../../test/database/InMemorySqlDriver';
import { openTestDatabase } from '../../../test/database/openTestDatabase';
import { seedPrinter } from '../../../test/factories';

it('finds the records again after reopening', async () => {
  const sqlDriver = new InMemorySqlDriver();
  await seedPrinter(await openTestDatabase({ sqlDriver }));

  const database = await openTestDatabase({ sqlDriver });

  expect(await getLimitUsage(database)).toMatchObject({ printer: 1 });
});

it('migrates from the start after an interrupted migration', async () => {
  const sqlDriver = new InMemorySqlDriver();
  sqlDriver.shouldFail = statement => statement.startsWith('create trigger');
  await expect(openTestDatabase({ sqlDriver })).rejects.toThrow('disk I/O error');
  sqlDriver.shouldFail = null;

  const database = await openTestDatabase({ sqlDriver });

  expect(await getLimitUsage(database)).toMatchObject({ printer: 0 });
});

it('refuses a database from a newer release', async () => {
  const sqlDriver = new InMemorySqlDriver();
  await sql`pragma user_version = 999`.execute((await openTestDatabase({ sqlDriver })).sql);

  await expect(openTestDatabase({ sqlDriver })).rejects.toThrow(NewerDatabaseError);
});

it('runs concurrent writes one transaction at a time', async () => {
  const database = await openTestDatabase({ getIsPro: () => false });

  const results = await Promise.allSettled([seedPrinter(database), seedPrinter(database)]);

  expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected']);
});

it('keeps a concurrent read out of a transaction that fails', async () => {
  const database = await openTestDatabase();
  let concurrentRead;

  await database
    .write(async transaction => {
      await transaction.sql.updateTable('syncState').set({ clockOffsetMs: 5 }).execute();
      concurrentRead = database.sql.selectFrom('syncState').select('clockOffsetMs').execute();
      await new Promise(resolve => setTimeout(resolve));
      throw new Error('Rolled back.');
    })
    .catch(() => {});

  expect(await concurrentRead).toEqual([{ clockOffsetMs: 0 }]);
});
