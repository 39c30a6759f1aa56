import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { SpoolGauge } from '@/components/common/SpoolGauge';
import { Touchable } from '@/components/common/Touchable';
import { FieldMessage } from '@/components/form/FieldMessage';
import { InputBox } from '@/components/form/InputBox';
import { useField } from '@/components/form/useField';
import type { PrintEditorData } from '@/database/printJobs/getPrintEditorData';
import { getAvailableGrams } from '@/domain/prints/printStock';
import type { SpoolWithStock } from '@/domain/records/spool';
import { describeSpool } from '@/domain/spools/spoolLabel';
import { RADIUS, SPACING, useIsRowStacked, useTheme } from '@/theme';
import { formatGrams } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';
import { parseNumberOrNull } from '@/utils/parseNumber';
import { roundGrams } from '@/utils/rounding';
import { isUsageSkipped, type PrintForm, type PrintInput, type PrintValues } from './printForm';

const GAUGE_SIZE = 40;
const GRAMS_INPUT_WIDTH = 88;

function describeStock(availableG: number, grams: number): string {
  if (grams > availableG) {
    return `Only ${formatGrams(availableG)} left`;
  }
  return grams > 0
    ? `${formatGrams(availableG - grams)} after this`
    : `${formatGrams(availableG)} left`;
}

interface UsageRowProps {
  form: PrintForm;
  data: PrintEditorData;
  spools: readonly SpoolWithStock[];
  index: number;
  unavailableSpoolName: string | undefined;
  onPressSpool: () => void;
}

export function UsageRow({
  form: { control },
  data,
  spools,
  index,
  unavailableSpoolName,
  onPressSpool,
}: UsageRowProps): ReactNode {
  const { colors } = useTheme();
  const isStacked = useIsRowStacked();
  const { fontScale } = useWindowDimensions();
  const { ref: spoolRef, ...spoolField } = useField<PrintInput, PrintValues, string | null>({
    control,
    name: `usages.${index}.spoolId`,
    label: 'Spool',
  });
  const spool = spools.find(({ id }) => id === spoolField.value);
  const spoolLabel =
    spool ?? data.storedPrint?.usages.find(usage => usage.spoolId === spoolField.value)?.spool;
  const gramsLabel = spoolLabel ? `Grams of ${spoolLabel.colorName}` : 'Grams';
  const { ref: gramsRef, ...gramsField } = useField<PrintInput, PrintValues, string>({
    control,
    name: `usages.${index}.grams`,
    label: gramsLabel,
  });
  const usages = useWatch({ control, name: 'usages' });
  const isSkipped = usages[index] !== undefined && isUsageSkipped(usages[index], usages);
  const gramsError = isSkipped ? undefined : gramsField.error;
  const spoolError = isSkipped ? undefined : spoolField.error && 'Choose a spool';

  const grams = roundGrams(Math.max(0, parseNumberOrNull(gramsField.value) ?? 0));
  const availableG = spool ? getAvailableGrams(spool, data.stockReturns) : 0;
  const subtitle = spoolLabel
    ? describeSpool(spoolLabel)
    : unavailableSpoolName && `Replaces ${unavailableSpoolName}, which is no longer in use`;
  const stockText = isSkipped ? 'Not used' : spool && describeStock(availableG, grams);
  const captions = (
    <>
      {subtitle !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      )}
      {stockText !== undefined && (
        <AppText variant="caption" color={grams > availableG ? 'warning' : 'textSecondary'}>
          {stockText}
        </AppText>
      )}
    </>
  );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable
          ref={spoolRef}
          aria-label={`Spool: ${spoolLabel?.colorName ?? 'Choose'}`}
          accessibilityHint={joinDetails([subtitle, stockText])}
          onPress={onPressSpool}
          style={styles.spoolButton}
        >
          <SpoolGauge
            spool={spoolLabel ?? { colorHex: colors.textSecondary, extraColorHexes: [] }}
            remainingRatio={spool ? (availableG - grams) / spool.netWeightG : 0}
            size={GAUGE_SIZE}
          />
          <View style={styles.text}>
            <AppText variant="bodyStrong" color={spoolLabel ? 'text' : 'accent'} numberOfLines={2}>
              {spoolLabel?.colorName ?? 'Choose a spool'}
            </AppText>
            {!isStacked && captions}
          </View>
        </Touchable>
        <View style={{ width: GRAMS_INPUT_WIDTH * Math.min(fontScale, 1.5) }}>
          <InputBox
            ref={gramsRef}
            label={gramsLabel}
            isLabelHidden
            unit="g"
            inputMode="decimal"
            placeholder="0"
            selectTextOnFocus
            value={gramsField.value}
            isInvalid={gramsError !== undefined}
            onChangeText={gramsField.onChange}
            onBlur={gramsField.onBlur}
            style={styles.gramsInput}
          />
        </View>
      </View>
      {isStacked && <View style={styles.stackedCaptions}>{captions}</View>}
      <View style={styles.message}>
        <FieldMessage error={gramsError ?? spoolError} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingLeft: SPACING.md, paddingRight: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  spoolButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
  stackedCaptions: { paddingLeft: SPACING.xs + GAUGE_SIZE + SPACING.md },
  gramsInput: { textAlign: 'right' },
  message: { alignItems: 'flex-end', marginRight: -SPACING.md },
});
