import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { PrintThumbnail } from '@/components/common/PrintThumbnail';
import { StarRating } from '@/components/common/StarRating';
import { StatusPill } from '@/components/common/StatusPill';
import { useStartOfToday } from '@/contexts/TodayContext';
import type { PrintDetail } from '@/database/printJobs/getPrintDetail';
import { getColorHexes } from '@/domain/spoolLabel';
import { SPACING } from '@/theme';
import { formatDateTime } from '@/utils/formatDate';
import { formatDuration } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';
import { OUTCOME_APPEARANCES } from './outcomeAppearances';

const LONG_NAME_LENGTH = 32;

interface PrintSummaryProps {
  detail: PrintDetail;
}

export function PrintSummary({ detail: { printJob, printer } }: PrintSummaryProps): ReactNode {
  const todayMs = useStartOfToday();
  return (
    <View style={styles.summary}>
      <PrintThumbnail
        printJobId={printJob.id}
        colorHexes={printJob.usages.flatMap(usage => getColorHexes(usage.spool))}
        size={88}
      />
      <View style={styles.text}>
        <AppText
          role="heading"
          aria-level={2}
          variant={printJob.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
        >
          {printJob.name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([
            formatDateTime(printJob.startedAt, todayMs),
            printer?.name ?? printJob.printerName,
            formatDuration(printJob.durationMin),
          ])}
        </AppText>
        <View style={styles.result}>
          <StatusPill {...OUTCOME_APPEARANCES[printJob.outcome]} />
          {printJob.rating !== null && <StarRating rating={printJob.rating} size={16} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
