import type { ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { useSyncState } from '@/contexts/SyncContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { SyncProblem } from '@/sync/syncStore';
import { PROBLEM_DESCRIPTIONS } from './describeSyncState';

/** The other problems pass by themselves, and need no attention. */
const BLOCKING_PROBLEMS: readonly SyncProblem[] = ['unauthorized', 'proRequired', 'updateRequired'];

export function SyncProblemBanner(): ReactNode {
  const { problem } = useSyncState();
  const { navigate } = useAppNavigation();
  if (problem === null || !BLOCKING_PROBLEMS.includes(problem)) {
    return null;
  }
  const { label, tone, icon } = PROBLEM_DESCRIPTIONS[problem];

  return (
    <Banner
      tone={tone}
      icon={icon}
      title={label}
      message="Sync has stopped. Your changes are saved here."
      onPress={() => navigate('Sync')}
    />
  );
}
