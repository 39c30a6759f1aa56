import type { ReactNode } from 'react';
import { Icon } from '@/components/common/Icon';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { OUTCOME_APPEARANCES } from '@/components/prints/outcomeAppearances';
import { sumPrintTotals, type OutcomeTotals } from '@/domain/statistics/printTotals';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import type { PrintListParams } from '@/navigation/types';
import { ICON_SIZE } from '@/theme';
import { sumBy } from '@/utils/collections';
import { formatMoney, roundMoney } from '@/utils/formatMoney';
import { formatCount, formatHours, formatPercent, formatWeight } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';
import { HeadlineFigure } from './HeadlineFigure';

const UNSUCCESSFUL_OUTCOMES = ['failed', 'partial'] as const;

interface FailureSectionProps {
  outcomeTotals: OutcomeTotals[];
  onOpenPrints: (filter: PrintListParams) => void;
}

export function FailureSection({ outcomeTotals, onOpenPrints }: FailureSectionProps): ReactNode {
  const currency = useCurrency();
  const lost = sumPrintTotals(outcomeTotals, UNSUCCESSFUL_OUTCOMES);
  const totalCost = sumPrintTotals(outcomeTotals).cost;
  const caption = joinDetails([
    totalCost > 0 && `${formatPercent(lost.cost / totalCost)} of all cost`,
    formatWeight(lost.grams),
    formatHours(lost.hours),
  ]);
  const rows = UNSUCCESSFUL_OUTCOMES.map(outcome => ({
    outcome,
    ...OUTCOME_APPEARANCES[outcome],
    ...sumPrintTotals(outcomeTotals, [outcome]),
  })).filter(row => row.printCount > 0);
  // The rows are rounded first, so that they add up to the headline.
  const displayedCost = sumBy(rows, row => roundMoney(row.cost, currency));

  return (
    <Section title="What failures cost">
      <ListCard>
        <HeadlineFigure
          value={formatMoney(displayedCost, currency)}
          caption={rows.length > 0 ? caption : 'Every print succeeded'}
        />
        {rows.map(({ outcome, label, icon, tone, printCount, cost }) => (
          <ListRow
            key={outcome}
            leading={<Icon icon={icon} color={tone} size={ICON_SIZE.lg} />}
            title={label}
            subtitle={formatCount(printCount, 'print')}
            value={formatMoney(cost, currency)}
            hasChevron
            onPress={() => onOpenPrints({ outcome })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
