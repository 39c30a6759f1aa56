import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { OUTCOME_OPTIONS } from '@/components/prints/outcomeAppearances';
import type { BucketStatistics } from '@/database/statistics/getStatistics';
import { METRICS, sumPrintTotals, type Metric } from '@/domain/statistics/printTotals';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import type { PrintListParams } from '@/navigation/types';
import { SPACING, useTheme } from '@/theme';
import { joinDetails } from '@/utils/formatText';
import { ColumnChart } from './ColumnChart';
import { OutcomeLegend } from './OutcomeLegend';
import { formatBucketTick, formatBucketTitle, METRIC_TEXTS } from './statisticsText';

interface TrendSectionProps {
  buckets: BucketStatistics[];
  metric: Metric;
  onOpenPrints: (filter?: PrintListParams) => void;
}

/** Pressing a column shows its figures. Pressing it again, or the figures, opens its prints. */
export function TrendSection({ buckets, metric, onOpenPrints }: TrendSectionProps): ReactNode {
  const currency = useCurrency();
  const { fills } = useTheme();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selected =
    buckets.find(bucket => bucket.fromDate === selectedDate) ??
    buckets.filter(bucket => bucket.outcomeTotals.length > 0).at(-1);
  if (selected === undefined) {
    return null;
  }

  const title = `${METRIC_TEXTS[metric].label} by ${selected.unit}`;
  const hasSelectedPrints = selected.outcomeTotals.length > 0;
  const openSelected = (): void =>
    onOpenPrints({ fromDate: selected.fromDate, toDate: selected.toDate });
  const describeMetric = (bucket: BucketStatistics, key: Metric): string =>
    METRIC_TEXTS[key].describeValue(sumPrintTotals(bucket.outcomeTotals)[key], currency);
  const columns = buckets.map(bucket => ({
    label: `${formatBucketTitle(bucket)}: ${describeMetric(bucket, metric)}`,
    value: METRIC_TEXTS[metric].formatValue(sumPrintTotals(bucket.outcomeTotals)[metric], currency),
    tick: formatBucketTick(bucket),
    segments: OUTCOME_OPTIONS.map(({ value: outcome, tone }) => ({
      color: fills[tone],
      value: sumPrintTotals(bucket.outcomeTotals, [outcome])[metric],
    })),
  }));

  function handleColumnPress(index: number): void {
    if (buckets[index] === selected && hasSelectedPrints) {
      openSelected();
    } else {
      setSelectedDate(buckets[index]?.fromDate);
    }
  }

  return (
    <Section title={title} action={{ label: 'See prints', onPress: () => onOpenPrints() }}>
      <ListCard>
        <View style={styles.chart}>
          <ColumnChart
            label={title}
            columns={columns}
            selectedIndex={buckets.indexOf(selected)}
            formatTick={value => METRIC_TEXTS[metric].formatTick(value, currency)}
            onPressColumn={handleColumnPress}
          />
          <OutcomeLegend />
        </View>
        {hasSelectedPrints ? (
          <ListRow
            title={formatBucketTitle(selected)}
            subtitle={joinDetails(METRICS.map(key => describeMetric(selected, key)))}
            hasChevron
            onPress={openSelected}
          />
        ) : (
          <ListRow title={formatBucketTitle(selected)} subtitle="No prints" />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
