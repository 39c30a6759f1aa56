import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useSyncEngine, useSyncState } from '@/contexts/SyncContext';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/theme';
import { StatusHeading } from './StatusHeading';
import { SyncProgressBar } from './SyncProgressBar';

export function SyncStatusCard(): ReactNode {
  const engine = useSyncEngine();
  const { status, problem, progress } = useSyncState();
  const { label, message, tone, icon } = useSyncSummary();
  const { navigate } = useAppNavigation();
  const isSyncing = status === 'syncing';

  return (
    <Card style={styles.card}>
      <StatusHeading icon={icon} tone={tone} title={label}>
        {message}
      </StatusHeading>
      {isSyncing && progress && <SyncProgressBar {...progress} />}
      {problem === 'unauthorized' ? (
        <Button label="Sign in" onPress={() => navigate('SignIn')} />
      ) : (
        <Button
          variant="tonal"
          label="Sync now"
          icon={RefreshCw}
          isLoading={isSyncing}
          disabled={problem === 'offline'}
          onPress={() => engine.syncNow()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg, paddingTop: SPACING.xl } });
