import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { IconBadge } from '@/components/common/IconBadge';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useSyncEngine, useSyncState } from '@/contexts/SyncContext';
import { listFailedRecords } from '@/database/sync/listFailedRecords';
import type { RecordType } from '@/domain/records/recordTypes';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRunAction } from '@/hooks/useRunAction';
import { FILE_UNREADABLE } from '@/sync/transferPhotos';
import { formatNumber } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

const MAX_LISTED_COUNT = 20;

const TYPE_LABELS: Record<RecordType, string> = {
  costSettings: 'Cost settings',
  printer: 'Printer',
  spool: 'Spool',
  project: 'Project',
  todo: 'To-do',
  printJob: 'Print',
  spoolAdjustment: 'Weight adjustment',
  maintenance: 'Maintenance',
  photo: 'Photo',
};

const DEFAULT_REASON = 'The server didn’t accept it. Edit and save it, or update the app.';
const REASONS: Record<string, string> = {
  quota_exceeded: 'Your cloud storage is full. Deleted photos free their space after 30 days.',
  record_too_large: 'It is too large to sync.',
  payload_too_large: 'The photo is too large to sync.',
  unsupported_media_type: 'The photo’s file is damaged. Remove it and add it again.',
  [FILE_UNREADABLE]: 'The photo’s file can’t be read. Remove it and add it again.',
};

export function FailedRecordsSection(): ReactNode {
  const engine = useSyncEngine();
  const { failedCount, lastPulledAt } = useSyncState();
  const runAction = useRunAction();
  // A push marks failures without a commit event, so the key changes with each run instead.
  const { data: records = [] } = useDatabaseQuery(
    {
      key: ['failedRecords', failedCount, lastPulledAt],
      read: database => listFailedRecords(database, MAX_LISTED_COUNT),
    },
    { keepsPreviousData: true },
  );

  const retryRecords = (): void => runAction(() => engine.retryFailedRecords());

  return (
    <Section title="Not synced" action={{ label: 'Retry', onPress: retryRecords }}>
      <ListCard>
        {records.map(({ type, id, name, errorCode }) => (
          <ListRow
            key={id}
            leading={<IconBadge icon={CircleAlert} tone="warning" />}
            title={joinDetails([TYPE_LABELS[type], name])}
            subtitle={REASONS[errorCode] ?? DEFAULT_REASON}
          />
        ))}
        {failedCount > MAX_LISTED_COUNT && (
          <ListRow title={`and ${formatNumber(failedCount - MAX_LISTED_COUNT)} more`} />
        )}
      </ListCard>
    </Section>
  );
}
