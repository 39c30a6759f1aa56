import { describeSyncState, type SyncDescription } from '@/components/sync/describeSyncState';
import { useSyncState } from '@/contexts/SyncContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { MS_PER_MINUTE } from '@/utils/units';

export function useSyncSummary(): SyncDescription & { isSignedIn: boolean } {
  const state = useSyncState();
  const isSignedIn = state.status !== 'off';
  const nowMs = useCurrentTime(isSignedIn ? MS_PER_MINUTE : null);
  return { ...describeSyncState(state, nowMs), isSignedIn };
}
