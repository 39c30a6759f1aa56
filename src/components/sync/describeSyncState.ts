import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { SyncProblem, SyncState } from '@/sync/syncStore';
import type { Tone } from '@/theme';
import { formatDateTime } from '@/utils/formatDate';
import { formatCount } from '@/utils/formatNumber';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/utils/units';

export interface SyncDescription {
  /** Short enough for the sidebar and the Settings row. */
  label: string;
  message: string;
  tone: Tone;
  icon: LucideIcon;
}

export const PROBLEM_DESCRIPTIONS: Record<SyncProblem, SyncDescription> = {
  offline: {
    label: 'Offline',
    message: 'Carry on as usual. Your changes are saved here and sync when you’re back online.',
    tone: 'neutral',
    icon: CloudOff,
  },
  unreachable: {
    label: 'Can’t reach the server',
    message: 'Your changes are saved here. Nozzlebook keeps trying by itself.',
    tone: 'warning',
    icon: CloudAlert,
  },
  unauthorized: {
    label: 'Sign in again',
    message: 'Your sign-in has ended. Everything on this device is safe, and syncs once you’re in.',
    tone: 'warning',
    icon: CloudAlert,
  },
  proRequired: {
    label: 'Sync needs Pro',
    message: 'This account no longer has Pro. Everything on this device is safe.',
    tone: 'warning',
    icon: CloudAlert,
  },
  updateRequired: {
    label: 'Update the app',
    message:
      'This version can no longer sync. Your changes are saved here and sync after the update.',
    tone: 'warning',
    icon: CloudAlert,
  },
  refused: {
    label: 'Couldn’t sync',
    message: 'The server turned this device away. Your changes are saved here. Try again later.',
    tone: 'error',
    icon: CloudAlert,
  },
  deviceStorage: {
    label: 'Couldn’t sync',
    message: 'This device couldn’t read or save some data. Check that it has free space.',
    tone: 'error',
    icon: CloudAlert,
  },
};

/** `just now`, `5 min ago`, or from an hour on a date and time. */
function formatSyncTime(instant: string, nowMs: number): string {
  const elapsedMin = Math.floor((nowMs - Date.parse(instant)) / MS_PER_MINUTE);
  if (elapsedMin >= MINUTES_PER_HOUR) {
    return formatDateTime(instant, nowMs);
  }
  return elapsedMin < 1 ? 'just now' : `${elapsedMin} min ago`;
}

export function describeSyncState(state: SyncState, nowMs: number): SyncDescription {
  const { status, problem, progress, lastPulledAt, pendingCount, failedCount } = state;
  if (status === 'off') {
    const message = 'Sign in to keep your logbook and photos the same on all your devices.';
    return { label: 'Off', message, tone: 'neutral', icon: CloudOff };
  }
  if (problem !== null) {
    return PROBLEM_DESCRIPTIONS[problem];
  }
  // A run with nothing to send is over in a moment, and showing it would only flicker.
  if (lastPulledAt === null || progress !== null || pendingCount > failedCount) {
    const message = 'You can keep using Nozzlebook meanwhile.';
    return { label: 'Syncing…', message, tone: 'accent', icon: RefreshCw };
  }
  const unsyncedCount = failedCount + state.unreadableCount;
  if (unsyncedCount > 0) {
    const label = `${formatCount(unsyncedCount, 'change')} not synced`;
    return { label, message: 'Everything else is up to date.', tone: 'warning', icon: CloudAlert };
  }
  return {
    label: `Synced ${formatSyncTime(lastPulledAt, nowMs)}`,
    message: 'Changes reach your other devices as you make them.',
    tone: 'success',
    icon: CloudCheck,
  };
}
