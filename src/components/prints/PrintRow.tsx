import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { RowContainer } from '@/components/common/RowContainer';
import { StarRating } from '@/components/common/StarRating';
import { StatusPill } from '@/components/common/StatusPill';
import { PrintCover } from '@/components/photos/PrintCover';
import { useStartOfToday } from '@/contexts/TodayContext';
import type { PrintListItem } from '@/database/printJobs/listPrintJobs';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING, useIsRowStacked } from '@/theme';
import { formatDate } from '@/utils/formatDate';
import { formatDuration, formatGrams } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';
import { OUTCOME_APPEARANCES } from './outcomeAppearances';

interface PrintRowProps {
  print: PrintListItem;
}

export const PrintRow = memo(function PrintRow({ print }: PrintRowProps): ReactNode {
  const { navigate } = useAppNavigation();
  const todayMs = useStartOfToday();
  const isStacked = useIsRowStacked();

  const result = (
    <View style={isStacked ? styles.stackedResult : styles.result}>
      <StatusPill {...OUTCOME_APPEARANCES[print.outcome]} />
      {print.rating !== null && <StarRating rating={print.rating} />}
    </View>
  );

  return (
    <RowContainer onPress={() => navigate('PrintDetail', { printJobId: print.id })}>
      <PrintCover
        coverPhotoId={print.coverPhotoId}
        printJobId={print.id}
        colorHexes={print.colorHexes}
      />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {print.name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails([formatDate(print.startedAt, todayMs), print.printerName])}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([formatGrams(print.totalGrams), formatDuration(print.durationMin)])}
        </AppText>
        {isStacked && result}
      </View>
      {!isStacked && result}
    </RowContainer>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1 },
  result: { alignItems: 'flex-end', gap: 6 },
  stackedResult: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
