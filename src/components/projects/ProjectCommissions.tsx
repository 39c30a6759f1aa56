import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { FigurePair } from '@/components/common/FigurePair';
import { LegendRow } from '@/components/common/LegendRow';
import { Section } from '@/components/common/Section';
import { buildProfitFigure } from '@/components/todos/buildProfitFigure';
import type { CommissionTotals } from '@/domain/todos/commission';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import { formatMoney } from '@/utils/formatMoney';
import { formatCount } from '@/utils/formatNumber';

interface ProjectCommissionsProps {
  totals: CommissionTotals;
}

export function ProjectCommissions({ totals }: ProjectCommissionsProps): ReactNode {
  const { commissionCount, paidAmount, unpaidAmount, printCost, profit } = totals;
  const currency = useCurrency();

  return (
    <Section title="Commissions" detail={formatCount(commissionCount, 'to-do')}>
      <Card>
        <FigurePair
          leading={{ label: 'Agreed', value: formatMoney(paidAmount + unpaidAmount, currency) }}
          trailing={
            printCost > 0 ? buildProfitFigure('Profit so far', profit, currency) : undefined
          }
        />
        <LegendRow label="Paid" value={formatMoney(paidAmount, currency)} />
        <LegendRow label="Unpaid" value={formatMoney(unpaidAmount, currency)} />
        <LegendRow label="Cost of their prints" value={formatMoney(printCost, currency)} />
      </Card>
    </Section>
  );
}
