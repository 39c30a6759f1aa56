import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FigurePair } from '@/components/common/FigurePair';
import { KeyValueGrid } from '@/components/common/KeyValueGrid';
import type { LinkedPrintTotals } from '@/database/printJobs/getLinkedPrintTotals';
import { calculateBudgetUsage } from '@/domain/budget';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import { SPACING } from '@/theme';
import { formatMoney } from '@/utils/formatMoney';
import { formatHours, formatNumber, formatWeight } from '@/utils/formatNumber';
import { MINUTES_PER_HOUR } from '@/utils/units';
import { BudgetBar } from './BudgetBar';

function describeRemainder(cost: number, budget: number, currency: string): string {
  const { remainingAmount, isOverBudget } = calculateBudgetUsage(cost, budget, currency);
  return `${formatMoney(Math.abs(remainingAmount), currency)} ${isOverBudget ? 'over' : 'left'}`;
}

interface ProjectCostCardProps {
  budget: number | null;
  printTotals: LinkedPrintTotals;
}

export function ProjectCostCard({ budget, printTotals }: ProjectCostCardProps): ReactNode {
  const { printCount, printCost, totalGrams, durationMin } = printTotals;
  const currency = useCurrency();

  return (
    <Card style={styles.card}>
      {budget === null ? (
        <FigurePair leading={{ label: 'Total cost', value: formatMoney(printCost, currency) }} />
      ) : (
        <View>
          <AppText variant="caption" color="textSecondary">
            Total cost · {describeRemainder(printCost, budget, currency)}
          </AppText>
          <BudgetBar cost={printCost} budget={budget} costVariant="title" />
        </View>
      )}
      <KeyValueGrid
        entries={[
          { label: 'Prints', value: formatNumber(printCount) },
          { label: 'Print time', value: formatHours(durationMin / MINUTES_PER_HOUR) },
          { label: 'Filament', value: formatWeight(totalGrams) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
