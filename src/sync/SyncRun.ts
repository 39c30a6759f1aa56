import type { ApiClient } from '@/api/client';
import type { Database } from '@/database/Database';
import type { Clock } from '@/services/Clock';
import type { PhotoStorage } from '@/services/PhotoStorage';

export type SyncPhase = 'push' | 'pull' | 'photos';

/** What the steps of one sync run share. */
export interface SyncRun {
  database: Database;
  client: ApiClient;
  photoStorage: PhotoStorage;
  clock: Clock;
  /** For each photo whose download failed, the clock's time before which it is skipped. */
  downloadRetryTimes: Map<string, number>;
  /** True while another run is waiting, which ends a batch of photo transfers early. */
  isNextRunRequested: () => boolean;
  /** Called only when a phase takes more than one request. */
  onProgress: (phase: SyncPhase, remainingCount: number) => void;
}
