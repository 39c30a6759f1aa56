import type { ReactNode } from 'react';
import { Section } from '@/components/common/Section';
import { StatTile } from '@/components/common/StatTile';
import { TileRow } from '@/components/common/TileRow';
import type { MonthSummary } from '@/hooks/home/useHomeSummary';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatHoursValue, formatNumber, formatWeightParts } from '@/utils/formatNumber';
import { MINUTES_PER_HOUR } from '@/utils/units';

interface MonthSectionProps {
  month: MonthSummary;
}

export function MonthSection({ month }: MonthSectionProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { printCount, durationMin, grams, fromDate, toDate } = month;
  const openPrints = (): void => navigate('PrintList', { fromDate, toDate });

  return (
    <Section title="This month">
      <TileRow>
        <StatTile label="Prints" value={formatNumber(printCount)} onPress={openPrints} />
        <StatTile
          label="Print time"
          value={formatHoursValue(durationMin / MINUTES_PER_HOUR)}
          unit="h"
          onPress={openPrints}
        />
        <StatTile label="Filament" {...formatWeightParts(Math.round(grams))} onPress={openPrints} />
      </TileRow>
    </Section>
  );
}
