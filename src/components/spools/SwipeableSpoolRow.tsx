import Archive from 'lucide-react-native/icons/archive';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { SwipeableRow } from '@/components/common/SwipeableRow';
import type { SpoolListItem } from '@/database/spools/listSpools';
import { useSpoolActions } from '@/hooks/spools/useSpoolActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SpoolRow } from './SpoolRow';

interface SwipeableSpoolRowProps {
  spool: SpoolListItem;
}

export const SwipeableSpoolRow = memo(function SwipeableSpoolRow({
  spool,
}: SwipeableSpoolRowProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { toggleArchived, deleteSpool } = useSpoolActions();

  return (
    <SwipeableRow
      recordId={spool.id}
      title={spool.colorName}
      actions={[
        {
          label: 'Weigh',
          icon: Scale,
          onPress: () => navigate('AdjustWeight', { spoolId: spool.id }),
        },
        {
          label: spool.archived ? 'Unarchive' : 'Archive',
          icon: Archive,
          tone: 'neutral',
          onPress: () => toggleArchived(spool),
        },
        { label: 'Delete', icon: Trash, tone: 'error', onPress: () => deleteSpool(spool) },
      ]}
    >
      <SpoolRow spool={spool} />
    </SwipeableRow>
  );
});
