import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { useToast } from '@/contexts/ToastContext';
import { useProPurchase } from '@/hooks/pro/useProPurchase';
import { ICON_SIZE } from '@/theme';

export function RestorePurchaseRow(): ReactNode {
  const { pendingAction, requestPro } = useProPurchase();
  const { showToast } = useToast();
  const isRestoring = pendingAction !== null;

  return (
    <ListRow
      leading={<IconBadge icon={RotateCcw} tone="neutral" />}
      title="Restore purchase"
      subtitle="Gets Pro back from your store account"
      trailing={isRestoring && <ActivityIndicator aria-label="Restoring" size={ICON_SIZE.md} />}
      disabled={isRestoring}
      onPress={() => void requestPro('restore').then(showToast)}
    />
  );
}
