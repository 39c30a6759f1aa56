import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '@/api/ApiError';
import type { SyncCounts } from '@/database/sync/outbox';
import type { SyncPhase } from './SyncRun';

export type SyncProblem =
  | 'offline'
  | 'unreachable'
  | 'unauthorized'
  | 'proRequired'
  | 'updateRequired'
  | 'refused'
  | 'deviceStorage';

export interface SyncProgress {
  phase: SyncPhase;
  remainingCount: number;
  totalCount: number;
}

export interface SyncState extends SyncCounts {
  status: 'off' | 'idle' | 'syncing' | 'error';
  /** Why the last run failed. It stays set while the run is retried. */
  problem: SyncProblem | null;
  progress: SyncProgress | null;
  accountEmail: string | null;
  lastPulledAt: string | null;
}

export type SyncStore = StoreApi<SyncState>;

export const SIGNED_OUT_STATE: SyncState = {
  status: 'off',
  problem: null,
  progress: null,
  accountEmail: null,
  lastPulledAt: null,
  pendingCount: 0,
  failedCount: 0,
  unreadableCount: 0,
};

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => SIGNED_OUT_STATE);
}

export function classifySyncError(error: unknown): SyncProblem {
  if (!(error instanceof ApiError)) {
    return 'deviceStorage';
  }
  switch (error.code) {
    case 'unauthorized':
      return 'unauthorized';
    case 'pro_required':
      return 'proRequired';
    case 'unsupported_schema_version':
      return 'updateRequired';
    default:
      return error.isTransient ? 'unreachable' : 'refused';
  }
}

/** A phase's total is the largest `remainingCount` that it has reported. */
export function advanceProgress(
  previous: SyncProgress | null,
  phase: SyncPhase,
  remainingCount: number,
): SyncProgress {
  const previousTotal = previous?.phase === phase ? previous.totalCount : 0;
  return { phase, remainingCount, totalCount: Math.max(previousTotal, remainingCount) };
}
