import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { Columns } from '@/components/common/Columns';
import { ColumnSection } from '@/components/common/ColumnSection';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { AccountSection } from '@/components/sync/AccountSection';
import { FailedRecordsSection } from '@/components/sync/FailedRecordsSection';
import { SyncFigures } from '@/components/sync/SyncFigures';
import { SyncOffState } from '@/components/sync/SyncOffState';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { useSyncState } from '@/contexts/SyncContext';
import { formatCount } from '@/utils/formatNumber';

export function SyncScreen(): ReactNode {
  const { accountEmail, failedCount, unreadableCount } = useSyncState();

  return (
    <ScrollScreen header={<ScreenHeader title="Sync" />}>
      {accountEmail === null ? (
        <SyncOffState />
      ) : (
        <Columns
          first={
            <>
              <ColumnSection title="Status">
                <SyncStatusCard />
              </ColumnSection>
              {unreadableCount > 0 && (
                <Banner
                  tone="warning"
                  icon={CircleArrowUp}
                  title="Update the app to see everything"
                  message={`This version can’t read ${formatCount(unreadableCount, 'change')} from another device. Nothing is lost.`}
                />
              )}
              <SyncFigures />
            </>
          }
          second={
            <>
              {failedCount > 0 && <FailedRecordsSection />}
              <AccountSection email={accountEmail} />
            </>
          }
        />
      )}
    </ScrollScreen>
  );
}
