import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { RowContainer } from '@/components/common/RowContainer';
import { SpoolGauge } from '@/components/common/SpoolGauge';
import { getMaterialName } from '@/domain/spools/spoolLabel';
import type { InventoryRow } from '@/importers/spools/readSpoolRow';
import { SPACING } from '@/theme';
import { formatFullDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { formatGrams, formatWeight } from '@/utils/formatNumber';
import { joinDetails, preventWrapping } from '@/utils/formatText';

interface ImportSpoolRowProps {
  row: InventoryRow;
  /** The number that the spool will get, or null if it is not imported. */
  spoolNumber: number | null;
  currency: string;
}

export function ImportSpoolRow({ row, spoolNumber, currency }: ImportSpoolRowProps): ReactNode {
  const { fields } = row;
  const isNew = spoolNumber !== null;
  const isRenumbered = fields.spoolNumber !== null && fields.spoolNumber !== spoolNumber;
  const warnings = [
    ...row.warnings,
    ...(isRenumbered ? [`#${fields.spoolNumber} is taken, so it gets a new number.`] : []),
  ];

  return (
    <RowContainer>
      <SpoolGauge spool={fields} remainingRatio={fields.initialWeightG / fields.netWeightG} />
      <View style={styles.fill}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.fill}>
            {fields.colorName}
          </AppText>
          <AppText variant="bodyStrong" isTabular>
            {formatGrams(fields.initialWeightG)}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([fields.brand, getMaterialName(fields), isNew && `#${spoolNumber}`])}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails([
            `${formatMoney(fields.price, currency)} for ${formatWeight(fields.netWeightG)}`,
            fields.purchasedOn && preventWrapping(formatFullDate(fields.purchasedOn)),
            fields.archived && 'Archived',
          ])}
        </AppText>
        {isNew && warnings.length > 0 && (
          <AppText variant="caption" color="warning" numberOfLines={6}>
            {warnings.join(' ')}
          </AppText>
        )}
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleLine: { flexDirection: 'row', gap: SPACING.sm },
});
