import { QueryClient } from '@tanstack/react-query';
import { eraseLogbook } from '@/database/eraseLogbook';
import { getLiveRecord, getRecords } from '@/database/records/readRecords';
import { deleteRecord } from '@/database/records/writeRecords';
import { SyncEngine } from '@/sync/SyncEngine';
import { MS_PER_DAY } from '@/utils/units';
import { InMemoryServer } from '../../../dev/common/inMemoryServer/InMemoryServer';
import { openTestDatabase } from '../../../test/database/openTestDatabase';
import { seedProject } from '../../../test/factories';
import { createServerServices, signInEngine } from '../../../test/sync/createServerServices';
import { TEST_EMAIL } from '../../../test/sync/TestDevice';

const startedEngines: SyncEngine[] = [];

async function startDevice(server: InMemoryServer) {
  const services = createServerServices(server);
  const database = await openTestDatabase(services);
  const engine = new SyncEngine({ database, services, queryClient: new QueryClient() });
  startedEngines.push(engine);
  await engine.start();
  return { services, database, engine, getState: engine.store.getState };
}

async function startSignedInDevice(server = new InMemoryServer()) {
  const device = await startDevice(server);
  await signInEngine(device.engine, server);
  await advanceTime();
  server.requestLog.length = 0;
  return { ...device, server };
}

/** SQLite and the server answer in microtasks, so this also runs every run that is due. */
function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(async () => {
  // sql.js loads on real timers.
  await openTestDatabase();
  jest.useFakeTimers();
});

afterEach(async () => {
  await Promise.all(startedEngines.splice(0).map(engine => engine.stop()));
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('without an account', () => {
  it('makes no request on any trigger', async () => {
    const server = new InMemoryServer();
    const { services, database, engine } = await startDevice(server);

    await seedProject(database);
    services.networkMonitor.setOnline(true);
    await engine.handleForeground();
    engine.syncNow();
    await engine.signOut();
    await advanceTime(MS_PER_DAY);

    expect(server.requestLog).toEqual([]);
  });

  it('purges expired tombstones on returning to the foreground', async () => {
    const { database, engine } = await startDevice(new InMemoryServer());
    const project = await seedProject(database);
    await deleteRecord(database, 'project', project.id);
    await advanceTime(31 * MS_PER_DAY);

    await engine.handleForeground();

    expect(await getRecords(database, 'project', [project.id])).toEqual([]);
  });
});

describe('triggers', () => {
  it('delivers a write to another device at once, through a live update', async () => {
    const phone = await startSignedInDevice();
    const desktop = await startSignedInDevice(phone.server);

    const project = await seedProject(phone.database);
    await advanceTime();

    expect(await getLiveRecord(desktop.database, 'project', project.id)).toEqual(project);
  });

  it('pulls on returning to the foreground', async () => {
    const { server, engine } = await startSignedInDevice();

    await engine.handleForeground();
    await advanceTime();

    expect(server.requestLog).toEqual(['GET /sync/pull']);
  });

  it('pushes at launch what the previous launch left pending', async () => {
    const { server, database, engine } = await startSignedInDevice();
    await engine.stop();
    await seedProject(database);

    await engine.start();
    await advanceTime();

    expect(server.requestLog).toContain('POST /sync/push');
  });

  it('merges the triggers during a run into one more run', async () => {
    const { server, engine } = await startSignedInDevice();
    server.delayMs = 100;

    engine.syncNow();
    engine.syncNow();
    engine.syncNow();
    await advanceTime(1000);

    expect(server.requestLog).toEqual(['GET /sync/pull', 'GET /sync/pull']);
  });
});

describe('offline', () => {
  it('counts a write as pending and makes no request', async () => {
    const { server, services, database, getState } = await startSignedInDevice();
    services.networkMonitor.setOnline(false);

    await seedProject(database);
    await advanceTime(MS_PER_DAY);

    expect(getState()).toMatchObject({ problem: 'offline', pendingCount: 1 });
    expect(server.requestLog).toEqual([]);
  });

  it('completes a run when the connection drops and returns during it', async () => {
    const { server, services, database, getState } = await startSignedInDevice();
    server.delayMs = 100;
    await seedProject(database);
    await advanceTime(50);

    services.networkMonitor.setOnline(false);
    services.networkMonitor.setOnline(true);
    await advanceTime(500);

    expect(getState()).toMatchObject({ status: 'idle', problem: null, pendingCount: 0 });
  });
});

describe('a failing server', () => {
  it('times out after 15 s and keeps the pending count', async () => {
    const { server, database, getState } = await startSignedInDevice();
    server.delayMs = 60_000;
    await seedProject(database);

    await advanceTime(14_999);
    expect(getState()).toMatchObject({ status: 'syncing' });
    await advanceTime(1);

    expect(getState()).toMatchObject({ status: 'error', problem: 'unreachable', pendingCount: 1 });
  });

  it('is retried after 1, 2, 4 and 8 s', async () => {
    const { server, engine } = await startSignedInDevice();
    jest.spyOn(Math, 'random').mockReturnValue(0);
    server.isOffline = true;
    const startMs = Date.now();
    const attemptTimes: number[] = [];
    engine.store.subscribe(
      (state, previous) =>
        state.status === 'error' &&
        previous.status === 'syncing' &&
        attemptTimes.push(Date.now() - startMs),
    );

    engine.syncNow();
    await advanceTime(20_000);

    expect(attemptTimes).toEqual([0, 1000, 3000, 7000, 15_000]);
  });

  it('receives the pending change once it is back', async () => {
    const { server, database, getState } = await startSignedInDevice();
    server.isOffline = true;
    await seedProject(database);
    await advanceTime(10_000);

    server.isOffline = false;
    await advanceTime(60_000);

    expect(getState()).toMatchObject({ status: 'idle', problem: null, pendingCount: 0 });
  });

  it('is tried at once by Sync now, in the middle of a backoff delay', async () => {
    const { server, engine, getState } = await startSignedInDevice();
    server.isOffline = true;
    engine.syncNow();
    await advanceTime(100_000);
    server.isOffline = false;

    engine.syncNow();
    await advanceTime();

    expect(getState()).toMatchObject({ status: 'idle' });
  });

  it('is not retried after it refuses the token', async () => {
    const { server, database, getState } = await startSignedInDevice();
    server.isUnauthorized = true;

    await seedProject(database);
    await advanceTime(60_000);

    expect(getState()).toMatchObject({ status: 'error', problem: 'unauthorized', pendingCount: 1 });
    expect(server.requestLog).toEqual(['POST /sync/push']);
  });
});

describe('signing out', () => {
  it('revokes and removes the token', async () => {
    const { server, services, engine } = await startSignedInDevice();

    await engine.signOut();
    await advanceTime();

    expect(services.secureStorage.token).toBeNull();
    expect(server.requestLog).toEqual(['POST /auth/sign-out']);
  });

  it('works while the server is unreachable', async () => {
    const { server, engine, getState } = await startSignedInDevice();
    server.isOffline = true;

    await engine.signOut();

    expect(getState()).toMatchObject({ status: 'off', accountEmail: null });
  });

  it('keeps a pull in flight from refilling an erased logbook', async () => {
    const phone = await startSignedInDevice();
    const { server, database, engine } = await startSignedInDevice(phone.server);
    server.delayMs = 100;
    const project = await seedProject(phone.database);
    await advanceTime(150);

    await engine.signOut();
    await eraseLogbook(database);
    await advanceTime(60_000);

    expect(await getLiveRecord(database, 'project', project.id)).toBeNull();
  });
});

describe('deleting the account', () => {
  it('removes the cloud copy and keeps the logbook', async () => {
    const { server, database, engine } = await startSignedInDevice();
    const project = await seedProject(database);

    await engine.deleteAccount();

    expect(server.accounts.findAccount(TEST_EMAIL)).toBeUndefined();
    expect(await getLiveRecord(database, 'project', project.id)).toEqual(project);
  });

  it('stays signed in when the server is unreachable', async () => {
    const { server, engine, getState } = await startSignedInDevice();
    server.isOffline = true;

    await expect(engine.deleteAccount()).rejects.toMatchObject({ code: 'no_response' });

    expect(getState()).toMatchObject({ accountEmail: TEST_EMAIL });
  });
});
