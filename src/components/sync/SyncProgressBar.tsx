import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { SyncPhase } from '@/sync/SyncRun';
import type { SyncProgress } from '@/sync/syncStore';
import { SPACING } from '@/theme';
import { formatNumber } from '@/utils/formatNumber';

const PHASE_LABELS: Record<SyncPhase, string> = {
  push: 'Sending your logbook',
  pull: 'Fetching your logbook',
  photos: 'Syncing photos',
};

export function SyncProgressBar({ phase, remainingCount, totalCount }: SyncProgress): ReactNode {
  const completedCount = totalCount - remainingCount;

  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <AppText variant="captionStrong">{PHASE_LABELS[phase]}</AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {`${formatNumber(completedCount)} of ${formatNumber(totalCount)}`}
        </AppText>
      </View>
      <ProgressBar ratio={completedCount / totalCount} label={PHASE_LABELS[phase]} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
