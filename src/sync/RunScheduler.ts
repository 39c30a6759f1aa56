import type { QueryClient } from '@tanstack/react-query';
import { ApiError } from '@/api/ApiError';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/units';

const QUERY_KEY = ['syncRun'];
const MAX_RETRY_DELAY_MS = MS_PER_MINUTE;

interface RunSchedulerOptions {
  queryClient: QueryClient;
  /** Resolves to true if another run is needed. */
  run: (signal: AbortSignal) => Promise<boolean>;
  onIdle: () => void;
  onError: (error: unknown) => void;
}

/** Doubles from 1 s. The jitter spreads out the devices that one outage interrupted together. */
export function calculateRetryDelay(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(MS_PER_SECOND * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  const requestedSeconds = error instanceof ApiError ? error.details.retryAfterSeconds : undefined;
  return Math.max(backoffMs * (1 - Math.random() / 4), (requestedSeconds ?? 0) * MS_PER_SECOND);
}

/** Runs one sync at a time, and has React Query retry a failed one with backoff. */
export class RunScheduler {
  /** True if a run was requested after the current one began. */
  isRunRequested = false;
  private attempt: Promise<void> | null = null;
  private abortController = new AbortController();

  constructor(private readonly options: RunSchedulerOptions) {}

  /** Starts a run now, even during a backoff delay, or else as soon as the current one ends. */
  requestRun(): void {
    this.isRunRequested = true;
    if (this.attempt !== null) {
      return;
    }
    const { queryClient } = this.options;
    queryClient.removeQueries({ queryKey: QUERY_KEY });
    void queryClient.prefetchQuery({
      queryKey: QUERY_KEY,
      queryFn: async () => {
        this.attempt = this.runUntilIdle();
        await this.attempt;
        return null;
      },
      retry: (_failureCount, error) => !(error instanceof ApiError) || error.isTransient,
      retryDelay: calculateRetryDelay,
      networkMode: 'always',
      gcTime: Infinity,
    });
  }

  /** Cancels the retries and the request in flight, and resolves once the run has ended. */
  async cancelRuns(): Promise<void> {
    this.isRunRequested = false;
    this.options.queryClient.removeQueries({ queryKey: QUERY_KEY });
    this.abortController.abort();
    await this.attempt;
  }

  private async runUntilIdle(): Promise<void> {
    const { run, onIdle, onError } = this.options;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    try {
      let hasMoreWork: boolean;
      do {
        this.isRunRequested = false;
        hasMoreWork = await run(signal);
      } while ((hasMoreWork || this.isRunRequested) && !signal.aborted);
      if (!signal.aborted) {
        onIdle();
      }
    } catch (error) {
      if (!signal.aborted) {
        onError(error);
        throw error;
      }
    } finally {
      this.attempt = null;
    }
    // The device went offline and came back before the cancelled run had ended.
    if (signal.aborted && this.isRunRequested) {
      this.requestRun();
    }
  }
}
