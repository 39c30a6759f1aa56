import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { calculatePrintCost } from '@/domain/cost';
import type { CostSettingsFields } from '@/domain/records/costSettings';
import { formatMoney } from '@/utils/formatMoney';
import { formatDuration } from '@/utils/formatNumber';
import { costSettingsFormSchema, type CostSettingsInput } from './costSettingsFormSchema';

const EXAMPLE_COST = 5;
const EXAMPLE_DURATION_MIN = 120;

function calculateExamplePrice(settings: CostSettingsFields): number {
  return calculatePrintCost({
    durationMin: EXAMPLE_DURATION_MIN,
    labourDurationMin: null,
    usages: [{ grams: 1, pricePerGram: EXAMPLE_COST }],
    rates: { ...settings, powerW: 0, wearPerHour: 0 },
  }).suggestedPrice;
}

interface PriceExampleProps {
  control: Control<CostSettingsInput, unknown, CostSettingsFields>;
}

/** Shows what the settings being typed do to the price of a print. */
export function PriceExample({ control }: PriceExampleProps): ReactNode {
  const { data: settings } = costSettingsFormSchema.safeParse(useWatch({ control }));
  if (settings === undefined) {
    return null;
  }

  return (
    <View>
      <AppText variant="caption" color="textSecondary">
        {`A ${formatDuration(EXAMPLE_DURATION_MIN)} print costing ${formatMoney(EXAMPLE_COST, settings.currency)}`}
      </AppText>
      <AppText variant="heading" color="accent" isTabular>
        {`sells for ${formatMoney(calculateExamplePrice(settings), settings.currency)}`}
      </AppText>
    </View>
  );
}
