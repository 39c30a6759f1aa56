import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FilterChip } from '@/components/common/FilterChip';
import { SPACING } from '@/theme';
import { FieldMessage } from './FieldMessage';
import { useField, type FieldProps } from './useField';

/** In a narrower window the chips drop their icons, so that three fit on a line. */
const ICON_MIN_WINDOW_WIDTH = 370;

interface ChoiceFieldProps<Input extends FieldValues, Output> extends FieldProps<
  Input,
  Output,
  string
> {
  options: readonly { value: string; label: string; icon?: LucideIcon }[];
  /** Centres the chips and keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
}

/** One of a few values, as radio chips. */
export function ChoiceField<Input extends FieldValues, Output>(
  props: ChoiceFieldProps<Input, Output>,
): ReactNode {
  const { label, hint, options, isLabelHidden = false } = props;
  const field = useField<Input, Output, string>(props);
  const hasIcons = useWindowDimensions().width >= ICON_MIN_WINDOW_WIDTH;

  return (
    <View>
      {!isLabelHidden && (
        <AppText variant="small" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      )}
      <ChipGroup role="radiogroup" aria-label={label} style={isLabelHidden && styles.centered}>
        {options.map(option => (
          <FilterChip
            key={option.value}
            role="radio"
            label={option.label}
            icon={hasIcons ? option.icon : undefined}
            isSelected={option.value === field.value}
            onPress={() => field.commitValue(option.value)}
          />
        ))}
      </ChipGroup>
      <FieldMessage error={field.error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  centered: { justifyContent: 'center' },
});
