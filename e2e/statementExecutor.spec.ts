import { test as base, expect } from '@playwright/test';
import { StatementExecutor } from '../desktop/database/StatementExecutor';

// sqlite-wasm is an ES module that Jest cannot load, so these tests run in Playwright's Node.
const test = base.extend<{ executor: StatementExecutor }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires an object pattern here.
  executor: async ({}, provide) => {
    const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
    const sqlite = await initializeSqlite();
    const executor = new StatementExecutor(sqlite, new sqlite.oo1.DB());
    executor.execute('create table notes (text text not null)', []);
    await provide(executor);
    executor.close();
  },
});

test('returns bound text unchanged', ({ executor }) => {
  const rows = executor.execute('select ? as empty, ? as wide, ? as marked', [
    '',
    'aé漢🧵',
    '\uFEFFa',
  ]);

  expect(rows).toEqual([{ empty: '', wide: 'aé漢🧵', marked: '\uFEFFa' }]);
});

test('returns bound numbers and null unchanged', ({ executor }) => {
  const rows = executor.execute('select ? as small, ? as large, ? as fraction, ? as absent', [
    -7,
    1_800_000_000_000,
    0.1,
    null,
  ]);

  expect(rows).toEqual([{ small: -7, large: 1_800_000_000_000, fraction: 0.1, absent: null }]);
});

test('runs a cached statement with its new parameters', ({ executor }) => {
  executor.execute('select ? as value', ['first']);

  expect(executor.execute('select ? as value', [2])).toEqual([{ value: 2 }]);
});

test('runs a statement again after it failed', ({ executor }) => {
  expect(() => executor.execute('insert into notes values (?)', [null])).toThrow('NOT NULL');

  executor.execute('insert into notes values (?)', ['kept']);

  expect(executor.execute('select * from notes', [])).toEqual([{ text: 'kept' }]);
});

test('refuses more parameters than the statement has', ({ executor }) => {
  expect(() => executor.execute('select ?', [1, 2])).toThrow('SQLITE_RANGE');
});

test('returns a column that was added after the statement was cached', ({ executor }) => {
  executor.execute('insert into notes values (?)', ['kept']);
  executor.execute('select * from notes', []);

  executor.execute('alter table notes add column rating', []);

  expect(executor.execute('select * from notes', [])).toEqual([{ text: 'kept', rating: null }]);
});

test('runs a statement again after it left the cache', ({ executor }) => {
  Array.from({ length: 200 }, (_, index) => executor.execute(`select ${index} as value`, []));

  expect(executor.execute('select 0 as value', [])).toEqual([{ value: 0 }]);
});
