import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useUpgrade } from '@/contexts/UpgradeContext';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function SyncOffState(): ReactNode {
  const isPro = useIsPro();
  const { showUpgrade } = useUpgrade();
  const { navigate } = useAppNavigation();

  return (
    <EmptyState
      icon={CloudOff}
      title={isPro ? 'Sync is off' : 'Sync is part of Pro'}
      message="Keep your logbook and photos the same on your phone and your desktop. Until you sign in, nothing leaves this device."
    >
      {!isPro && <Button label="See Pro" onPress={() => void showUpgrade()} />}
      <Button
        variant={isPro ? 'primary' : 'text'}
        label={isPro ? 'Sign in to sync' : 'Already have Pro? Sign in'}
        onPress={() => navigate('SignIn')}
      />
    </EmptyState>
  );
}
