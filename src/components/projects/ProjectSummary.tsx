import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { StatusPill } from '@/components/common/StatusPill';
import { useStartOfToday } from '@/contexts/TodayContext';
import type { Project } from '@/domain/records/project';
import { SPACING } from '@/theme';
import { formatShortDate } from '@/utils/formatDate';
import { PROJECT_STATUS_APPEARANCES } from './projectStatusAppearances';

function describeDates({ startDate, endDate }: Project, nowMs: number): string | null {
  const start = startDate && formatShortDate(startDate, nowMs);
  const end = endDate && formatShortDate(endDate, nowMs);
  if (start && end) {
    return `${start} – ${end}`;
  }
  return start ? `From ${start}` : end && `Until ${end}`;
}

export function ProjectSummary({ project }: { project: Project }): ReactNode {
  const todayMs = useStartOfToday();
  return (
    <View style={styles.summary}>
      <AppText role="heading" aria-level={2} variant="title">
        {project.name}
      </AppText>
      <View style={styles.details}>
        <StatusPill {...PROJECT_STATUS_APPEARANCES[project.status]} />
        <AppText color="textSecondary">{describeDates(project, todayMs)}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
