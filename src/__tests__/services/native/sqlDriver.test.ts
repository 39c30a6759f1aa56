import { NativeModules } from 'react-native';
import { createNativeSqlDriver } from '@/services/native/sqlDriver';
import type { SqlConnection } from '@/services/SqlDriver';

// The library's JavaScript runs as it does on a phone. Only its native module is replaced.
const nativeModule = { open: jest.fn(), close: jest.fn(), backgroundExecuteSqlBatch: jest.fn() };
const executeBatch = nativeModule.backgroundExecuteSqlBatch;
NativeModules.SQLite = nativeModule;

const SUCCESS = { type: 'success', result: { rowsAffected: 0 } };

function respondOnce(response: object) {
  executeBatch.mockImplementationOnce((_batch, resolve) => resolve([response]));
}

function failOnce(message: string) {
  respondOnce({ type: 'error', result: { message } });
}

/** Leaves the next statement running, and returns a function that completes it. */
function delayResponse() {
  executeBatch.mockImplementationOnce(() => {});
  const callIndex = executeBatch.mock.calls.length;
  return () => executeBatch.mock.calls[callIndex][1]([SUCCESS]);
}

function listStatements() {
  return executeBatch.mock.calls.flatMap(([batch]) => batch.executes.map(({ sql }) => sql));
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  nativeModule.open.mockImplementation((_options, resolve) => resolve('Database opened'));
  nativeModule.close.mockImplementation((_options, resolve) => resolve('DB closed'));
  executeBatch.mockImplementation((_batch, resolve) => resolve([SUCCESS]));
});

describe('open', () => {
  it('uses the Library directory, which iOS backs up', async () => {
    await (await createNativeSqlDriver().open()).close();

    expect(nativeModule.open.mock.calls[0][0]).toMatchObject({ dblocation: 'libs' });
  });

  it('ends a transaction left open before a JavaScript reload', async () => {
    const connection = await createNativeSqlDriver().open();

    expect(listStatements()).toEqual(['rollback']);
    await connection.close();
  });

  it('rejects when the database cannot be opened', async () => {
    nativeModule.open.mockImplementationOnce((_options, _resolve, reject) => reject('Corrupt'));

    await expect(createNativeSqlDriver().open()).rejects.toThrow('Could not open database');
  });

  it('succeeds when retried after a failure', async () => {
    nativeModule.open.mockImplementationOnce((_options, _resolve, reject) => reject('Locked'));
    const driver = createNativeSqlDriver();
    await driver.open().catch(() => {});

    const connection = await driver.open();

    await expect(connection.close()).resolves.toBeUndefined();
  });
});

describe('close', () => {
  it('waits for a statement that is still queued', async () => {
    const connection = await createNativeSqlDriver().open();
    const rows = connection.execute('select 1', []);

    await connection.close();

    await expect(rows).resolves.toEqual([]);
  });
});

describe('execute', () => {
  let connection: SqlConnection;

  beforeEach(async () => {
    connection = await createNativeSqlDriver().open();
    executeBatch.mockClear();
  });

  afterEach(() => connection.close());

  it('runs overlapping statements in the order of the calls', async () => {
    await Promise.all([connection.execute('select 1', []), connection.execute('begin', [])]);

    expect(listStatements()).toEqual(['select 1', 'begin']);
  });

  it('sends one statement with its parameters', async () => {
    await connection.execute('insert into spool values (?, ?, ?)', ['a', 1.5, null]);

    expect(executeBatch.mock.calls[0][0].executes).toMatchObject([
      { sql: 'insert into spool values (?, ?, ?)', params: ['a', 1.5, null] },
    ]);
  });

  it('returns the rows', async () => {
    respondOnce({ type: 'success', result: { rows: [{ id: 'a' }, { id: 'b' }] } });

    expect(await connection.execute('select id from spool', [])).toEqual([
      { id: 'a' },
      { id: 'b' },
    ]);
  });

  it('returns an empty array when Android omits the rows', async () => {
    respondOnce({ type: 'success', result: {} });

    expect(await connection.execute('select id from spool', [])).toEqual([]);
  });

  it("rejects with an Error that has SQLite's message", async () => {
    failOnce('database or disk is full');

    await expect(connection.execute('delete from spool', [])).rejects.toStrictEqual(
      new Error('database or disk is full'),
    );
  });

  it('rejects when the whole batch fails', async () => {
    executeBatch.mockImplementationOnce((_batch, _resolve, reject) => reject('database not open'));

    await expect(connection.execute('select 1', [])).rejects.toThrow('database not open');
  });

  it('runs the next statement after the whole batch failed', async () => {
    executeBatch.mockImplementationOnce((_batch, _resolve, reject) => reject('Unexpected error'));
    await connection.execute('select 1', []).catch(() => {});

    expect(await connection.execute('select 2', [])).toEqual([]);
  });

  it('rolls back a failed commit before the next transaction', async () => {
    failOnce('database is locked');
    await connection.execute('commit', []).catch(() => {});

    await connection.execute('begin', []);

    expect(listStatements()).toEqual(['commit', 'rollback', 'begin']);
  });

  it('rejects after 30 seconds without a response', async () => {
    const completeStatement = delayResponse();
    const result = connection.execute('select 1', []);
    await new Promise(setImmediate);

    jest.advanceTimersByTime(30_000);

    await expect(result).rejects.toThrow('SQLite did not respond within 30000 ms.');
    completeStatement();
  });

  it('rolls back a begin that completes after its timeout', async () => {
    const completeStatement = delayResponse();
    const result = connection.execute('begin', []).catch(() => {});
    await new Promise(setImmediate);
    jest.advanceTimersByTime(30_000);
    await result;
    completeStatement();

    await connection.execute('begin', []);

    expect(listStatements()).toEqual(['begin', 'rollback', 'begin']);
  });
});
