import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';
import { useUpgrade } from '@/contexts/UpgradeContext';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useSyncSummary } from '@/hooks/sync/useSyncSummary';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuRow } from './MenuRow';

export function SyncRow(): ReactNode {
  const { navigate } = useAppNavigation();
  const { showUpgrade } = useUpgrade();
  const isPro = useIsPro();
  const { isSignedIn, label, icon } = useSyncSummary();

  async function turnOnSync(): Promise<void> {
    if (isPro || (await showUpgrade())) {
      navigate('SignIn');
    }
  }

  if (isSignedIn) {
    return <MenuRow icon={icon} title="Sync" subtitle={label} onPress={() => navigate('Sync')} />;
  }

  return (
    <MenuRow
      icon={Cloud}
      title="Sync"
      subtitle={isPro ? 'Off. Sign in to turn it on' : 'Included with Pro'}
      onPress={() => void turnOnSync()}
    />
  );
}
