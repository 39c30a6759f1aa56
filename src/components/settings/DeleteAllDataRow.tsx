import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { useRunAction } from '@/hooks/useRunAction';

export function DeleteAllDataRow(): ReactNode {
  const runAction = useRunAction();
  const deleteAllData = useDeleteAllData();
  return (
    <ListRow
      leading={<IconBadge icon={Trash2} tone="error" />}
      tone="error"
      title="Delete all data"
      subtitle="Erases the logbook on this device"
      onPress={() => runAction(deleteAllData)}
    />
  );
}
