import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import {
  calculateTodoEstimate,
  getQuotePrice,
  type TodoEstimateInput,
} from '@/domain/todoEstimate';
import { useLiveRecord } from '@/hooks/useLiveRecord';
import { SPACING } from '@/theme';
import { formatMoney } from '@/utils/formatMoney';
import { MISSING_VALUE } from '@/utils/formatNumber';
import { todoEstimateSchema, type TodoFormControl } from './todoFormSchema';

interface LiveEstimateProps extends Pick<TodoEstimateInput, 'printer' | 'costSettings'> {
  control: TodoFormControl;
}

/** The cost and suggested price of all pieces, for the editor's footer. */
export function LiveEstimate({ control, printer, costSettings }: LiveEstimateProps): ReactNode {
  const input = useWatch({ control });
  const spool = useLiveRecord('spool', input.spoolId ?? null);
  const todo = todoEstimateSchema.safeParse(input).data;
  const estimate = todo ? calculateTodoEstimate({ todo, spool, printer, costSettings }) : null;
  const suggestedPrice = getQuotePrice({ agreedPrice: null }, estimate);
  const { currency } = costSettings;

  return (
    <View accessible>
      <AppText variant="caption" color="textSecondary">
        {estimate?.missingInputs.length ? 'Costs at least' : 'Estimated cost'}
      </AppText>
      <View style={styles.amounts}>
        <AppText variant="title" isTabular maxFontSizeMultiplier={1.3}>
          {estimate ? formatMoney(estimate.allPieces.costTotal, currency) : MISSING_VALUE}
        </AppText>
        {suggestedPrice !== null && (
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {`sell for ${formatMoney(suggestedPrice, currency)}`}
          </AppText>
        )}
      </View>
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
