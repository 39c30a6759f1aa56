import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ChipBar } from '@/components/common/ChipBar';
import { EmptyState } from '@/components/common/EmptyState';
import { FilterChip } from '@/components/common/FilterChip';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { StatisticsReport } from '@/components/statistics/StatisticsReport';
import { PERIOD_LABELS } from '@/components/statistics/statisticsText';
import { useStartOfToday } from '@/contexts/TodayContext';
import { DEFAULT_PERIOD, PERIODS, type Period } from '@/domain/statistics/periods';
import { defineStatisticsQuery } from '@/hooks/statistics/statisticsQuery';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function StatisticsScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const [selectedPeriod, setSelectedPeriod] = useState<Period>(DEFAULT_PERIOD);
  const statisticsQuery = useDatabaseQuery(
    defineStatisticsQuery(selectedPeriod, useStartOfToday()),
    { keepsPreviousData: true },
  );

  return (
    <ScrollScreen header={<ScreenHeader title="Statistics" variant="large" />}>
      <QueryBoundary query={statisticsQuery}>
        {statistics =>
          statistics.hasAnyPrint ? (
            <>
              <ChipBar>
                {PERIODS.map(period => (
                  <FilterChip
                    key={period}
                    role="radio"
                    label={PERIOD_LABELS[period]}
                    isSelected={period === selectedPeriod}
                    onPress={() => setSelectedPeriod(period)}
                  />
                ))}
              </ChipBar>
              <StatisticsReport statistics={statistics} />
            </>
          ) : (
            <EmptyState
              icon={ChartColumn}
              title="No statistics yet"
              message="Log a print to see your hours, filament and costs month by month."
            >
              <Button label="Log print" icon={Plus} onPress={() => navigate('PrintEditor')} />
            </EmptyState>
          )
        }
      </QueryBoundary>
    </ScrollScreen>
  );
}
