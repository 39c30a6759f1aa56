import type { ReactNode } from 'react';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { useSyncState } from '@/contexts/SyncContext';
import { useStartOfToday } from '@/contexts/TodayContext';
import { formatDateTime } from '@/utils/formatDate';
import { formatCount } from '@/utils/formatNumber';

export function SyncFigures(): ReactNode {
  const { lastPulledAt, pendingCount } = useSyncState();
  const todayMs = useStartOfToday();

  return (
    <ListCard>
      <ListRow
        title="Last sync"
        value={lastPulledAt === null ? 'Not yet' : formatDateTime(lastPulledAt, todayMs)}
      />
      <ListRow
        title="Waiting to sync"
        value={pendingCount === 0 ? 'Nothing' : formatCount(pendingCount, 'change')}
      />
    </ListCard>
  );
}
