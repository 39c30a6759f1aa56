import type { ReactNode } from 'react';
import { StockAlerts } from '@/components/alerts/StockAlerts';
import { Columns } from '@/components/common/Columns';
import { ColumnSection } from '@/components/common/ColumnSection';
import { MaintenanceBanners } from '@/components/printers/MaintenanceBanners';
import type { HomeSummary } from '@/hooks/home/useHomeSummary';
import { useIsWideLayout } from '@/theme';
import { FirstSteps } from './FirstSteps';
import { LatestPrintsSection } from './LatestPrintsSection';
import { LowStockSection } from './LowStockSection';
import { MonthSection } from './MonthSection';
import { SuccessRateCard } from './SuccessRateCard';
import { UpNextSection } from './UpNextSection';

interface DashboardProps {
  summary: HomeSummary;
}

export function Dashboard({ summary }: DashboardProps): ReactNode {
  const { recordCounts, outcomeCounts, month } = summary;
  const isWide = useIsWideLayout();
  const hasPrints = recordCounts.printJob > 0;

  return (
    <>
      {!hasPrints && <FirstSteps recordCounts={recordCounts} />}
      <MaintenanceBanners />
      <Columns
        first={
          <>
            <ColumnSection title="All time">
              <SuccessRateCard outcomeCounts={outcomeCounts} />
            </ColumnSection>
            <MonthSection month={month} />
            {isWide && hasPrints && <LatestPrintsSection />}
          </>
        }
        second={
          <>
            {recordCounts.spool > 0 && <LowStockSection />}
            <StockAlerts />
            <UpNextSection />
          </>
        }
      />
    </>
  );
}
