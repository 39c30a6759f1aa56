import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/theme';
import { formatMoney } from '@/utils/formatMoney';
import { MISSING_VALUE } from '@/utils/formatNumber';

interface CostAndPriceProps {
  cost: number | null;
  suggestedPrice: number | null;
  currency: string;
}

/** `€1.00 sell for €1.43`, for an editor's footer. */
export function CostAndPrice({ cost, suggestedPrice, currency }: CostAndPriceProps): ReactNode {
  return (
    <View style={styles.amounts}>
      <AppText variant="title" isTabular maxFontSizeMultiplier={1.3}>
        {cost === null ? MISSING_VALUE : formatMoney(cost, currency)}
      </AppText>
      {suggestedPrice !== null && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {`sell for ${formatMoney(suggestedPrice, currency)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
