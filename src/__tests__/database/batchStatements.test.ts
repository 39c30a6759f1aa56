import { upsertRows } from '@/database/batchStatements';
import { InMemorySqlDriver } from '../../../test/database/InMemorySqlDriver';
import { openTestDatabase } from '../../../test/database/openTestDatabase';

it('fills each statement up to the maxParameterCount of the transaction', async () => {
  const sqlDriver = new InMemorySqlDriver();
  const database = await openTestDatabase({ sqlDriver });
  const rows = ['a', 'b', 'c'].map(photoId => ({ photoId, uploadState: 'local' as const }));

  await database.write(transaction =>
    upsertRows({ ...transaction, maxParameterCount: 5 }, 'photoFiles', ['photoId'], rows),
  );

  expect(sqlDriver.statements.filter(sql => sql.startsWith('insert into photoFiles'))).toEqual([
    expect.stringContaining('values (?,?),(?,?) on conflict'),
    expect.stringContaining('values (?,?) on conflict'),
  ]);
});
