import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { RADIUS, SPACING } from '@/theme';

interface SidebarSyncStatusProps {
  isCompact: boolean;
}

/** Renders nothing while signed out. Only a state that needs attention is coloured. */
export function SidebarSyncStatus({ isCompact }: SidebarSyncStatusProps): ReactNode {
  const { isSignedIn, label, tone, icon } = useSyncSummary();
  const { navigate } = useAppNavigation();
  if (!isSignedIn) {
    return null;
  }
  const color = tone === 'warning' || tone === 'error' ? tone : 'textSecondary';

  return (
    <Touchable
      aria-label={`Sync: ${label}`}
      onPress={() => navigate('Sync')}
      style={[styles.status, isCompact && styles.compactStatus]}
    >
      <Icon icon={icon} color={color} />
      {!isCompact && (
        <AppText variant="caption" color={color} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  compactStatus: { justifyContent: 'center' },
  label: { flex: 1 },
});
