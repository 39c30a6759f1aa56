import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { SpoolGauge } from '@/components/common/SpoolGauge';
import { getMaterialName } from '@/domain/spoolLabel';
import type { SpoolRow } from '@/importers/spools/readSpoolRow';
import { formatFullDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { formatGrams, formatWeight } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

interface ImportSpoolRowProps {
  row: SpoolRow;
  /** The number that the spool will get, or null if it is not imported. */
  spoolNumber: number | null;
  currency: string;
}

export function ImportSpoolRow({ row, spoolNumber, currency }: ImportSpoolRowProps): ReactNode {
  const { fields } = row;
  const isRenumbered = fields.spoolNumber !== null && fields.spoolNumber !== spoolNumber;
  const warnings = [
    ...row.warnings,
    ...(isRenumbered ? [`#${fields.spoolNumber} is taken, so it gets a new number.`] : []),
  ];

  return (
    <ListRow
      title={fields.colorName}
      subtitle={joinDetails([
        fields.brand,
        getMaterialName(fields),
        spoolNumber !== null && `#${spoolNumber}`,
      ])}
      leading={
        <SpoolGauge spool={fields} remainingRatio={fields.initialWeightG / fields.netWeightG} />
      }
      value={formatGrams(fields.initialWeightG)}
    >
      <AppText variant="caption" color="textSecondary">
        {joinDetails([
          `${formatMoney(fields.price, currency)} for ${formatWeight(fields.netWeightG)}`,
          fields.purchasedOn && formatFullDate(fields.purchasedOn),
          fields.archived && 'Archived',
        ])}
      </AppText>
      {spoolNumber !== null && warnings.length > 0 && (
        <AppText variant="caption" color="warning" numberOfLines={6}>
          {warnings.join(' ')}
        </AppText>
      )}
    </ListRow>
  );
}
