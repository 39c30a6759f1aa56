import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { MaintenanceSchedule } from '@/domain/maintenanceSchedule';
import { SPACING } from '@/theme';
import { formatHours } from '@/utils/formatNumber';

interface MaintenanceProgressProps {
  schedule: MaintenanceSchedule;
}

export function MaintenanceProgress({ schedule }: MaintenanceProgressProps): ReactNode {
  const { isDue, hoursUntilDue, hoursSinceLast, intervalHours } = schedule;

  return (
    <Card>
      <View style={styles.line}>
        <AppText variant="bodyStrong" color={isDue ? 'warning' : undefined}>
          {isDue ? 'Maintenance is due' : `Due in ${formatHours(hoursUntilDue)}`}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {`${formatHours(hoursSinceLast)} of ${formatHours(intervalHours)}`}
        </AppText>
      </View>
      <ProgressBar ratio={hoursSinceLast / intervalHours} tone={isDue ? 'warning' : 'accent'} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
