import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { KeyValueGrid } from '@/components/common/KeyValueGrid';
import { calculatePricePerGram } from '@/domain/cost';
import type { SpoolWithStock } from '@/domain/records/spool';
import { getColorHexes } from '@/domain/spools/spoolLabel';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import { formatFullDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { formatGrams } from '@/utils/formatNumber';
import { GRAMS_PER_KILOGRAM } from '@/utils/units';

interface SpoolFactsProps {
  spool: SpoolWithStock;
}

export function SpoolFacts({ spool }: SpoolFactsProps): ReactNode {
  const currency = useCurrency();
  const { tareWeightG, purchasedOn } = spool;
  const pricePerGram = calculatePricePerGram(spool);

  return (
    <Card>
      <KeyValueGrid
        columnCount={2}
        entries={[
          { label: 'Price', value: formatMoney(spool.price, currency) },
          { label: 'Per kg', value: formatMoney(pricePerGram * GRAMS_PER_KILOGRAM, currency) },
          { label: 'Value left', value: formatMoney(pricePerGram * spool.remainingG, currency) },
          { label: 'Low at', value: formatGrams(spool.lowThresholdG) },
          { label: 'Empty spool', value: tareWeightG === null ? null : formatGrams(tareWeightG) },
          { label: 'Colour', value: getColorHexes(spool).join(', ') },
          { label: 'Bought on', value: purchasedOn && formatFullDate(purchasedOn) },
          { label: 'Location', value: spool.location },
        ]}
      />
      {spool.notes !== null && <AppText selectable>{spool.notes}</AppText>}
    </Card>
  );
}
