import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FigurePair } from '@/components/common/FigurePair';
import { LegendRow } from '@/components/common/LegendRow';
import { calculatePriceBreakdown, type PrintCostInput } from '@/domain/cost';
import type { PrintCost } from '@/domain/records/printJob';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '@/theme';
import { formatMoney } from '@/utils/formatMoney';
import { formatDuration, formatNumber } from '@/utils/formatNumber';

const COST_PARTS = [
  { field: 'costFilament', label: 'Filament', tone: 'accent' },
  { field: 'costPower', label: 'Power', tone: 'warning' },
  { field: 'costWear', label: 'Printer wear', tone: 'info' },
] as const;

interface CostBreakdownProps {
  print: PrintCost & Omit<PrintCostInput, 'usages'>;
  onOpenCostSettings: () => void;
}

/** A print's cost by part, and the steps from that cost to its suggested price. */
export function CostBreakdown({ print, onOpenCostSettings }: CostBreakdownProps): ReactNode {
  const styles = useStyles();
  const { fills } = useTheme();
  const currency = useCurrency();
  const formatAmount = (amount: number): string => formatMoney(amount, currency);
  const price = calculatePriceBreakdown(print.costTotal, print);

  return (
    <View style={styles.breakdown}>
      <FigurePair
        leading={{ label: 'Cost', value: formatAmount(print.costTotal) }}
        trailing={{
          label: 'Suggested price',
          value: formatAmount(print.suggestedPrice),
          color: 'accent',
        }}
      />
      <View style={[styles.bar, print.costTotal === 0 && styles.emptyBar]}>
        {COST_PARTS.filter(({ field }) => print[field] > 0).map(({ field, tone }) => (
          <View
            key={field}
            style={{
              flexGrow: (print[field] / print.costTotal) * 100,
              backgroundColor: fills[tone],
            }}
          />
        ))}
      </View>
      <View style={styles.lines}>
        {COST_PARTS.map(({ field, label, tone }) => (
          <LegendRow
            key={field}
            markerColor={fills[tone]}
            label={label}
            value={formatAmount(print[field])}
          />
        ))}
      </View>
      <View style={[styles.lines, styles.priceLines]}>
        <LegendRow
          label={`Failure allowance, ${formatNumber(print.rates.failurePct)}%`}
          value={formatAmount(price.failureAllowance)}
        />
        <LegendRow
          label={`Labour, ${formatDuration(price.labourDurationMin)}`}
          value={formatAmount(price.labour)}
        />
        <LegendRow
          label={`Markup, ${formatNumber(print.rates.markupPct)}%`}
          value={formatAmount(price.markup)}
        />
      </View>
      <Button
        variant="text"
        label="Cost settings"
        onPress={onOpenCostSettings}
        style={styles.link}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  breakdown: { gap: SPACING.sm },
  bar: { flexDirection: 'row', gap: 2, height: 8, overflow: 'hidden', borderRadius: RADIUS.pill },
  emptyBar: { backgroundColor: colors.elevated },
  lines: { gap: SPACING.xs },
  priceLines: { paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.border },
  link: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
    marginLeft: -SPACING.md,
  },
}));
