import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Columns } from '@/components/common/Columns';
import { DeferredContent } from '@/components/common/DeferredContent';
import { EmptyState } from '@/components/common/EmptyState';
import type { Statistics } from '@/database/statistics/getStatistics';
import { METRICS, sumPrintTotals, type Metric } from '@/domain/statistics/printTotals';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import type { PrintListParams } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { SPACING } from '@/theme';
import { FailureSection } from './FailureSection';
import { IncomeSection } from './IncomeSection';
import { MaterialSection } from './MaterialSection';
import { MetricTile } from './MetricTile';
import { PrinterSection } from './PrinterSection';
import { METRIC_TEXTS } from './statisticsText';
import { TrendSection } from './TrendSection';

interface StatisticsReportProps {
  statistics: Statistics;
}

export function StatisticsReport({ statistics }: StatisticsReportProps): ReactNode {
  const { range, outcomeTotals, buckets, materials, printers, income } = statistics;
  const currency = useCurrency();
  const { navigate } = useAppNavigation();
  const [selectedMetric, setSelectedMetric] = useState<Metric>('printCount');
  const totals = sumPrintTotals(outcomeTotals);

  function openPrints(filter?: PrintListParams): void {
    navigate('PrintList', { ...range, ...filter });
  }

  if (totals.printCount === 0) {
    return (
      <>
        {income.paid.commissionCount > 0 && <IncomeSection income={income} />}
        <EmptyState
          icon={CalendarSearch}
          tone="neutral"
          title="No prints in this period"
          message="Choose another period above."
        />
      </>
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label="Figure to chart" style={styles.tiles}>
        {METRICS.map(metric => (
          <MetricTile
            key={metric}
            label={METRIC_TEXTS[metric].label}
            value={METRIC_TEXTS[metric].formatValue(totals[metric], currency)}
            isSelected={metric === selectedMetric}
            onPress={() => setSelectedMetric(metric)}
          />
        ))}
      </View>
      <TrendSection buckets={buckets} metric={selectedMetric} onOpenPrints={openPrints} />
      <Columns
        first={<MaterialSection materials={materials} onOpenPrints={openPrints} />}
        second={
          <DeferredContent>
            <PrinterSection printers={printers} onOpenPrints={openPrints} />
          </DeferredContent>
        }
      />
      <DeferredContent>
        <Columns
          first={<FailureSection outcomeTotals={outcomeTotals} onOpenPrints={openPrints} />}
          second={<IncomeSection income={income} />}
        />
      </DeferredContent>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
});
