import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ServerAddress } from '@/api/client';
import type { Database } from '@/database/Database';
import { getSyncCounts } from '@/database/sync/outbox';
import { getSyncState } from '@/database/sync/syncState';
import type { AppServices } from '@/services/AppServices';
import type { LiveUpdateConnection } from '@/services/ServerTransport';
import type { Unsubscribe } from '@/services/Subscription';
import { MS_PER_MINUTE } from '@/utils/units';
import { RunScheduler } from './RunScheduler';
import { runSync } from './runSync';
import type { SyncPhase } from './SyncRun';
import { advanceProgress, classifySyncError, type SyncProblem, type SyncStore } from './syncStore';

/** Covers a network that blocks WebSockets, and an event that the server failed to send. */
const POLL_INTERVAL_MS = 5 * MS_PER_MINUTE;

export interface SyncSessionOptions {
  database: Database;
  services: Pick<AppServices, 'clock' | 'networkMonitor' | 'photoStorage' | 'secureStorage'>;
  server: ServerAddress;
  queryClient: QueryClient;
  store: SyncStore;
}

/** Keeps a signed-in device in sync, from construction until `close`. */
export class SyncSession {
  private readonly scheduler: RunScheduler;
  private readonly subscriptions: Unsubscribe[];
  private readonly downloadRetryTimes = new Map<string, number>();
  private liveUpdates: LiveUpdateConnection | null = null;
  private token: string | null = null;
  private isOnline = false;
  private isClosed = false;

  constructor(private readonly options: SyncSessionOptions) {
    const { database, services, queryClient, store } = options;
    this.scheduler = new RunScheduler({
      queryClient,
      run: signal => this.run(signal),
      onIdle: () => store.setState({ status: 'idle', progress: null }),
      onError: error => this.reportProblem(classifySyncError(error)),
    });
    const pollTimer = setInterval(() => this.requestRun(), POLL_INTERVAL_MS);
    this.subscriptions = [
      () => clearInterval(pollTimer),
      database.subscribe(({ hasLocalChanges }) => {
        if (hasLocalChanges) {
          void this.refreshState();
          this.requestRun();
        }
      }),
      services.networkMonitor.subscribe(isOnline => this.handleConnectivity(isOnline)),
    ];
  }

  requestRun(): void {
    if (this.isOnline && !this.isClosed) {
      this.scheduler.requestRun();
    }
  }

  /** Requests a run that also tries the postponed photo downloads. */
  requestFullRun(): void {
    this.downloadRetryTimes.clear();
    this.requestRun();
  }

  /** Once this resolves, the session writes nothing more to the database, the files or the store. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.closeLiveUpdates();
    await this.scheduler.cancelRuns();
  }

  /** A failed read keeps the previous values; the run reports a database that does not work. */
  async refreshState(): Promise<void> {
    const { database, store } = this.options;
    const reads = Promise.all([getSyncCounts(database), getSyncState(database)]);
    const values = await reads.catch(() => null);
    if (values !== null && !this.isClosed) {
      const [counts, { lastPulledAt }] = values;
      store.setState({ ...counts, lastPulledAt });
    }
  }

  private handleConnectivity(isOnline: boolean): void {
    this.isOnline = isOnline;
    const { store } = this.options;
    if (!isOnline) {
      this.closeLiveUpdates();
      void this.scheduler.cancelRuns();
      this.reportProblem('offline');
      return;
    }
    if (store.getState().problem === 'offline') {
      store.setState({ problem: null });
    }
    this.requestRun();
  }

  private async run(signal: AbortSignal): Promise<boolean> {
    const { database, services, server, store } = this.options;
    store.setState({ status: 'syncing' });
    this.token ??= await services.secureStorage.getToken();
    try {
      const hasMoreWork = await runSync({
        database,
        client: createApiClient(server, { token: this.token, signal }),
        photoStorage: services.photoStorage,
        clock: services.clock,
        downloadRetryTimes: this.downloadRetryTimes,
        isNextRunRequested: () => this.scheduler.isRunRequested,
        onProgress: (phase, remainingCount) => this.reportProgress(phase, remainingCount),
      });
      if (!signal.aborted) {
        store.setState({ problem: null });
        this.openLiveUpdates();
      }
      return hasMoreWork;
    } finally {
      await this.refreshState();
    }
  }

  private reportProgress(phase: SyncPhase, remainingCount: number): void {
    this.options.store.setState(({ progress }) => ({
      progress: advanceProgress(progress, phase, remainingCount),
    }));
    void this.refreshState();
  }

  private reportProblem(problem: SyncProblem): void {
    this.options.store.setState({ status: 'error', problem, progress: null });
  }

  private openLiveUpdates(): void {
    if (this.token === null || this.liveUpdates?.isActive()) {
      return;
    }
    const { baseUrl, transport } = this.options.server;
    this.closeLiveUpdates();
    this.liveUpdates = transport.connectLiveUpdates({
      baseUrl,
      token: this.token,
      onChange: () => this.requestRun(),
    });
  }

  private closeLiveUpdates(): void {
    this.liveUpdates?.close();
    this.liveUpdates = null;
  }
}
