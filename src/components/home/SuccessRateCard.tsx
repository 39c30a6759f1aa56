import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { LegendRow } from '@/components/common/LegendRow';
import { OUTCOME_OPTIONS } from '@/components/prints/outcomeAppearances';
import { calculateSuccessRate, type OutcomeCounts } from '@/domain/prints/successRate';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING, useTheme } from '@/theme';
import { formatNumber, formatPercent } from '@/utils/formatNumber';
import { SuccessRing } from './SuccessRing';

const LEGEND_MIN_WIDTH = 110;

interface SuccessRateCardProps {
  outcomeCounts: OutcomeCounts;
}

export function SuccessRateCard({ outcomeCounts }: SuccessRateCardProps): ReactNode {
  const { fills } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { navigate } = useAppNavigation();
  const rateText = formatPercent(calculateSuccessRate(outcomeCounts));
  const segments = OUTCOME_OPTIONS.map(({ value, label, tone }) => ({
    label,
    color: fills[tone],
    count: outcomeCounts[value],
  }));
  const countsText = segments.map(({ label, count }) => `${label}: ${count}`).join(', ');

  return (
    <Card
      aria-label={`Success rate: ${rateText}. ${countsText}`}
      onPress={() => navigate('PrintList')}
      style={styles.card}
    >
      <SuccessRing segments={segments} label={rateText} />
      <View style={[styles.legend, { minWidth: LEGEND_MIN_WIDTH * fontScale }]}>
        <AppText variant="bodyStrong">Success rate</AppText>
        {segments.map(({ label, color, count }) => (
          <LegendRow key={label} markerColor={color} label={label} value={formatNumber(count)} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg + SPACING.xs,
  },
  legend: { flex: 1, gap: SPACING.xs },
});
