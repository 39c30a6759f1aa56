import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { StatusPill } from '@/components/common/StatusPill';
import { calculateBudgetUsage } from '@/domain/budget';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import { SPACING, type TextVariant } from '@/theme';
import { formatMoney } from '@/utils/formatMoney';

interface BudgetBarProps {
  cost: number;
  budget: number;
  costVariant: TextVariant;
}

/** `€11.00 of €10.00`, above a bar of the share that is spent. */
export function BudgetBar({ cost, budget, costVariant }: BudgetBarProps): ReactNode {
  const currency = useCurrency();
  const { isOverBudget, spentRatio } = calculateBudgetUsage(cost, budget, currency);

  return (
    <View style={styles.budget}>
      <View style={styles.line}>
        <AppText variant={costVariant} style={styles.amounts}>
          {formatMoney(cost, currency)}
          <AppText
            variant="caption"
            color="textSecondary"
          >{` of ${formatMoney(budget, currency)}`}</AppText>
        </AppText>
        {isOverBudget && <StatusPill tone="error" icon={TriangleAlert} label="Over budget" />}
      </View>
      <ProgressBar ratio={spentRatio} tone={isOverBudget ? 'error' : 'accent'} />
    </View>
  );
}

const styles = StyleSheet.create({
  budget: { gap: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs },
  amounts: { flexGrow: 1, flexShrink: 1 },
});
