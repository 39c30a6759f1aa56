import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { CostAndPrice } from '@/components/prints/CostAndPrice';
import {
  calculateTodoEstimate,
  getQuotePrice,
  type TodoEstimateInput,
} from '@/domain/todos/todoEstimate';
import { useLiveRecord } from '@/hooks/records/useLiveRecord';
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
      <CostAndPrice
        cost={estimate?.allPieces.costTotal ?? null}
        suggestedPrice={suggestedPrice}
        currency={currency}
      />
    </View>
  );
}
