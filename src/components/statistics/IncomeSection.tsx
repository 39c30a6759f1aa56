import type { ReactNode } from 'react';
import { LegendRow } from '@/components/common/LegendRow';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import type { IncomeStatistics } from '@/database/statistics/getStatistics';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatMoney, roundMoney } from '@/utils/formatMoney';
import { formatCount } from '@/utils/formatNumber';
import { HeadlineFigure } from './HeadlineFigure';

interface IncomeSectionProps {
  income: IncomeStatistics;
}

export function IncomeSection({ income: { paid, unpaidAmount } }: IncomeSectionProps): ReactNode {
  const currency = useCurrency();
  const { navigate } = useAppNavigation();
  const isLoss = roundMoney(paid.profit, currency) < 0;

  return (
    <Section title="Income and profit">
      <ListCard>
        {paid.commissionCount > 0 ? (
          <HeadlineFigure
            value={formatMoney(paid.profit, currency)}
            color={isLoss ? 'error' : 'success'}
            caption={`${isLoss ? 'Loss' : 'Profit'} on ${formatCount(paid.commissionCount, 'paid to-do')}`}
          >
            <LegendRow label="Income" value={formatMoney(paid.paidAmount, currency)} />
            <LegendRow label="Cost of their prints" value={formatMoney(paid.printCost, currency)} />
          </HeadlineFigure>
        ) : (
          <ListRow
            title="Nothing paid in this period"
            subtitle="Give a to-do an agreed price and mark it paid to see your profit."
          />
        )}
        {unpaidAmount > 0 && (
          <ListRow
            title="Still unpaid"
            value={formatMoney(unpaidAmount, currency)}
            hasChevron
            onPress={() => navigate('TodoList', { status: 'unpaid' })}
          />
        )}
      </ListCard>
    </Section>
  );
}
