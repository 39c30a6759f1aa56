import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/IconBadge';
import { ListRow } from '@/components/common/ListRow';
import type { RowError } from '@/importers/spools/parseInventory';
import type { InventoryTable } from '@/importers/spools/table/InventoryTable';
import { joinDetails } from '@/utils/formatText';

interface ImportProblemRowProps {
  error: RowError;
  format: InventoryTable['format'];
}

export function ImportProblemRow({ error, format }: ImportProblemRowProps): ReactNode {
  return (
    <ListRow
      title={joinDetails([`${format === 'csv' ? 'Line' : 'Entry'} ${error.line}`, error.label])}
      leading={<IconBadge icon={CircleAlert} tone="error" />}
    >
      <AppText variant="caption" color="error" numberOfLines={4}>
        {error.message}
      </AppText>
    </ListRow>
  );
}
