import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { useDeleteAllData } from '@/hooks/settings/useDeleteAllData';
import { useRunAction } from '@/hooks/useRunAction';

export function DeleteAllDataRow(): ReactNode {
  const runAction = useRunAction();
  const deleteAllData = useDeleteAllData();

  return (
    <ListRow
      leading={<IconBadge icon={Trash} tone="error" />}
      tone="error"
      title="Delete all data"
      subtitle="Erases the logbook on this device"
      onPress={() => runAction(deleteAllData)}
    />
  );
}
