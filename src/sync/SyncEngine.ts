import type { QueryClient } from '@tanstack/react-query';
import { deleteAccount } from '@/api/account';
import { revokeToken, type Session } from '@/api/auth';
import { createApiClient, type ApiClient, type ServerAddress } from '@/api/client';
import { networkTransport } from '@/api/networkTransport';
import type { Database } from '@/database/Database';
import { clearFailures } from '@/database/sync/outbox';
import { recoverUnreadableRecords } from '@/database/sync/pulledRecords';
import { getSyncState, updateSyncState } from '@/database/sync/syncState';
import type { AppServices } from '@/services/AppServices';
import { purgeLogbook } from './purgeLogbook';
import { SyncSession, type SyncSessionOptions } from './SyncSession';
import { createSyncStore, SIGNED_OUT_STATE } from './syncStore';

export interface SyncEngineOptions {
  database: Database;
  services: SyncSessionOptions['services'] & Pick<AppServices, 'apiBaseUrl' | 'serverTransport'>;
  queryClient: QueryClient;
}

/** Owns the device's account. Without one it only purges tombstones, and makes no request. */
export class SyncEngine {
  readonly store = createSyncStore();
  /** Null in a build without a server. */
  readonly server: ServerAddress | null;
  private session: SyncSession | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: SyncEngineOptions) {
    const { apiBaseUrl, serverTransport = networkTransport } = options.services;
    this.server = apiBaseUrl === null ? null : { baseUrl: apiBaseUrl, transport: serverTransport };
  }

  start(): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.maintainLogbook();
      await this.openSession();
    });
  }

  stop(): Promise<void> {
    return this.enqueueOperation(() => this.closeSession());
  }

  handleForeground(): Promise<void> {
    this.session?.requestRun();
    return this.enqueueOperation(() => this.maintainLogbook());
  }

  syncNow(): void {
    this.session?.requestFullRun();
  }

  async retryFailedRecords(): Promise<void> {
    await clearFailures(this.options.database);
    await this.session?.refreshState();
    this.syncNow();
  }

  createClient(token: string | null = null): ApiClient {
    if (this.server === null) {
      throw new Error('apiBaseUrl is null, so there is no server to call.');
    }
    return createApiClient(this.server, { token });
  }

  /** Starts syncing this logbook with the account of `session`, which must have Pro. */
  signIn({
    token,
    accountId,
    email,
  }: Pick<Session, 'token' | 'accountId' | 'email'>): Promise<void> {
    const { database, services } = this.options;
    return this.changeAccount(async () => {
      // If a later step fails, the new token must not be used under the previous account's name.
      await updateSyncState(database, { accountEmail: null });
      await services.secureStorage.setToken(token);
      await updateSyncState(database, { accountId, accountEmail: email });
    });
  }

  /** Works offline and keeps the logbook. Once it resolves, no run is in flight. */
  signOut(): Promise<void> {
    const { database, services } = this.options;
    return this.changeAccount(async () => {
      const { accountEmail } = await getSyncState(database);
      if (accountEmail === null) {
        return;
      }
      const token = await services.secureStorage.getToken().catch(() => null);
      await updateSyncState(database, { accountEmail: null });
      await services.secureStorage.removeToken();
      this.discardToken(token);
    });
  }

  /** Revokes `token` in the background. If that fails, it expires unused. */
  discardToken(token: string | null): void {
    if (token !== null && this.server !== null) {
      revokeToken(this.createClient(token)).catch(() => {});
    }
  }

  /** Deletes the account and its cloud copy, and keeps the logbook. On failure, sync resumes. */
  deleteAccount(): Promise<void> {
    const { database, services } = this.options;
    return this.changeAccount(async () => {
      await deleteAccount(this.createClient(await services.secureStorage.getToken()));
      await updateSyncState(database, { accountId: null, accountEmail: null, datasetId: null });
      await services.secureStorage.removeToken();
    });
  }

  /** Runs `change` while no run is in flight, and then syncs with the account that it leaves. */
  private changeAccount(change: () => Promise<void>): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.closeSession();
      try {
        await change();
      } finally {
        await this.openSession();
      }
    });
  }

  private async openSession(): Promise<void> {
    const { server, store } = this;
    const { accountEmail, lastPulledAt } = await getSyncState(this.options.database);
    if (accountEmail === null || server === null) {
      store.setState(SIGNED_OUT_STATE);
      return;
    }
    store.setState({ ...SIGNED_OUT_STATE, status: 'idle', accountEmail, lastPulledAt });
    this.session = new SyncSession({ ...this.options, server, store });
    await this.session.refreshState();
  }

  private async closeSession(): Promise<void> {
    await this.session?.close();
    this.session = null;
  }

  private async maintainLogbook(): Promise<void> {
    const { database, services } = this.options;
    // Either step is repeated at the next launch or foreground, so a failure must not stop sync.
    await Promise.allSettled([
      recoverUnreadableRecords(database),
      purgeLogbook(database, services),
    ]);
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => {});
    return result;
  }
}
