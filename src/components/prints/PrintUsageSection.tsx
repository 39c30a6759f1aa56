import type { ReactNode } from 'react';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { SpoolGauge } from '@/components/common/SpoolGauge';
import type { PrintDetail } from '@/database/printJobs/getPrintDetail';
import { describeSpool } from '@/domain/spools/spoolLabel';
import { getRemainingRatio, sumGrams } from '@/domain/spools/stock';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatGrams } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

interface PrintUsageSectionProps {
  detail: PrintDetail;
}

export function PrintUsageSection({
  detail: { printJob, spools },
}: PrintUsageSectionProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { usages } = printJob;

  return (
    <Section
      title="Filament"
      detail={usages.length > 1 ? `${formatGrams(sumGrams(usages))} in all` : undefined}
    >
      <ListCard>
        {usages.map(usage => {
          const spool = spools.find(({ id }) => id === usage.spoolId);
          const label = spool ?? usage.spool;

          return (
            <ListRow
              key={usage.id}
              leading={
                <SpoolGauge
                  spool={label}
                  remainingRatio={spool && getRemainingRatio(spool)}
                  size={40}
                />
              }
              title={label.colorName}
              subtitle={joinDetails([
                describeSpool(label),
                !spool && 'Deleted',
                spool?.archived && 'Archived',
              ])}
              value={formatGrams(usage.grams)}
              onPress={spool && (() => navigate('SpoolDetail', { spoolId: spool.id }))}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
