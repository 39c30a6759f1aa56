import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { ListCard } from '@/components/common/ListCard';
import { RECORD_TYPE_LABELS } from '@/components/common/recordTypeLabels';
import { RowContainer } from '@/components/common/RowContainer';
import { StatusPill } from '@/components/common/StatusPill';
import { countChangedRecords, hasChanges, type RestorePlan } from '@/importers/backup/planRestore';
import { SPACING } from '@/theme';
import { formatFullDate, formatTime } from '@/utils/formatDate';
import { formatCount, formatNumber } from '@/utils/formatNumber';

interface RestorePreviewProps {
  exportedAt: string;
  plan: RestorePlan;
}

export function RestorePreview({ exportedAt, plan }: RestorePreviewProps): ReactNode {
  const shownChanges = Object.keys(RECORD_TYPE_LABELS)
    .flatMap(type => plan.changes.filter(changes => changes.type === type))
    .filter(changes => countChangedRecords(changes) + changes.unchangedCount > 0);
  const outcome = hasChanges(plan)
    ? 'Nothing is removed, and your newer edits are kept.'
    : 'Your logbook already has everything in it.';

  return (
    <>
      <AppText color="textSecondary">
        {`Exported ${formatFullDate(exportedAt)} at ${formatTime(exportedAt)}. ${outcome}`}
      </AppText>
      {plan.unavailablePhotoCount > 0 && (
        <Banner
          tone="warning"
          icon={ImageOff}
          title={`${formatCount(plan.unavailablePhotoCount, 'photo')} not in this file`}
          message="Restore a full backup to get photos back."
        />
      )}
      {shownChanges.length > 0 && (
        <ListCard>
          {shownChanges.map(({ type, missing, deleted, newer, unchangedCount }) => (
            <RowContainer key={type} style={styles.row}>
              <AppText variant="bodyStrong" style={styles.label}>
                {RECORD_TYPE_LABELS[type]}
              </AppText>
              {unchangedCount > 0 && (
                <StatusPill label={`${formatNumber(unchangedCount)} already here`} />
              )}
              {newer.length > 0 && (
                <StatusPill tone="info" label={`${formatNumber(newer.length)} to update`} />
              )}
              {missing.length + deleted.length > 0 && (
                <StatusPill
                  tone="success"
                  label={`${formatNumber(missing.length + deleted.length)} to add`}
                />
              )}
            </RowContainer>
          ))}
        </ListCard>
      )}
      {plan.photoFileIds.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {`${formatCount(plan.photoFileIds.length, 'photo')} will be copied to this device.`}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: SPACING.xs,
    minHeight: 44,
    paddingVertical: SPACING.sm,
  },
  label: { flexGrow: 1 },
});
