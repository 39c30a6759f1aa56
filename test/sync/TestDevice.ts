import type { AxiosAdapter } from 'axios';
import { createApiClient } from '@/api/client';
import type { Database } from '@/database/Database';
import { updatePrintJob } from '@/database/printJobs/writePrintJobs';
import { getSpool } from '@/database/spools/readSpools';
import { getSyncCounts } from '@/database/sync/outbox';
import type { Clock } from '@/services/Clock';
import { purgeLogbook } from '@/sync/purgeLogbook';
import { runSync } from '@/sync/runSync';
import { createId } from '@/utils/ids';
import {
  IN_MEMORY_SERVER_URL,
  type InMemoryServer,
} from '../../dev/common/inMemoryServer/InMemoryServer';
import { InMemorySqlDriver } from '../database/InMemorySqlDriver';
import { openTestDatabase } from '../database/openTestDatabase';
import { InMemoryPhotoStorage } from '../fakes/InMemoryPhotoStorage';

export const TEST_EMAIL = 'maker@example.com';

/** Stands between a device and the server. `send` delivers the request. */
export type RequestInterceptor = (
  route: string,
  send: () => ReturnType<AxiosAdapter>,
) => ReturnType<AxiosAdapter>;

/** Returns a session of the Pro account of `email`, which is created if needed. */
export function createProSession(server: InMemoryServer, email = TEST_EMAIL) {
  const { account, token } = server.accounts.createSession(email);
  server.accounts.claimPurchase(account, `dev-receipt:${account.id}`);
  return { account, token, accountId: account.id, email };
}

/** A signed-in device that runs the real sync code only when told to. */
export class TestDevice {
  readonly sqlDriver = new InMemorySqlDriver();
  readonly photoStorage = new InMemoryPhotoStorage();
  readonly onProgress = jest.fn();
  /** Set by `launch`. */
  database = undefined as unknown as Database;
  /** How far this device's clock is ahead of the server's. */
  clockSkewMs = 0;
  token: string;
  private readonly clock: Clock;

  private constructor(
    private readonly server: InMemoryServer,
    serverClock: Clock,
  ) {
    this.clock = { getTime: () => serverClock.getTime() + this.clockSkewMs };
    this.token = createProSession(server).token;
  }

  static async create(server: InMemoryServer, serverClock: Clock): Promise<TestDevice> {
    const device = new TestDevice(server, serverClock);
    await device.launch();
    return device;
  }

  /** Opens the database afresh and purges it, as a launch of the app does. */
  async launch(): Promise<void> {
    const { sqlDriver, clock, photoStorage } = this;
    this.database = await openTestDatabase({ sqlDriver, clock });
    await purgeLogbook(this.database, { clock, photoStorage });
  }

  /** Runs sync until it is idle, or rejects with the first failure. */
  async sync(intercept: RequestInterceptor = (_route, send) => send()): Promise<void> {
    const { server, database, photoStorage, clock, token, onProgress } = this;
    const transport = {
      httpAdapter: (config => {
        const route = `${config.method?.toUpperCase()} ${config.url}`;
        return intercept(route, () => server.httpAdapter(config));
      }) satisfies AxiosAdapter,
      connectLiveUpdates: server.connectLiveUpdates,
    };
    const client = createApiClient({ baseUrl: IN_MEMORY_SERVER_URL, transport }, { token });
    const downloadRetryTimes = new Map<string, number>();
    const run = { database, client, photoStorage, clock, downloadRetryTimes, onProgress };
    let hasMoreWork = true;
    while (hasMoreWork) {
      hasMoreWork = await runSync({ ...run, isNextRunRequested: () => false });
    }
  }

  /** Adds a photo with a file of its own to the print, and returns its id. */
  async addPhoto(printJobId: string): Promise<string> {
    const id = createId();
    const size = await this.photoStorage.importImage(id, { uri: id });
    const photoChanges = { photos: [{ id, ...size }], removedPhotoIds: [] };
    await updatePrintJob(this.database, printJobId, {}, { photoChanges });
    return id;
  }

  async getRemainingWeight(spoolId: string) {
    return (await getSpool(this.database, spoolId))?.remainingG;
  }

  getCounts() {
    return getSyncCounts(this.database);
  }

  async getUploadState(photoId: string) {
    const row = await this.database.sql
      .selectFrom('photoFiles')
      .select('uploadState')
      .where('photoId', '=', photoId)
      .executeTakeFirst();
    return row?.uploadState;
  }
}
