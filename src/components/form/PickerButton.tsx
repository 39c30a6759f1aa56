import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { ICON_SIZE, SPACING } from '@/theme';
import { FieldMessage } from './FieldMessage';
import { useFieldStyles } from './useFieldStyles';

interface PickerButtonProps {
  ref?: Ref<View>;
  label: string;
  /** The text of the current choice, or null for none. */
  valueText: string | null;
  placeholder?: string;
  /** Replaces the chevron. It is on the label's line, which leaves the value the whole width. */
  icon?: LucideIcon;
  leading?: ReactNode;
  error?: string;
  hint?: string;
  onPress: () => void;
}

/** A field that opens a picker. Its accessible name is "`label`: `valueText`". */
export function PickerButton({
  ref,
  label,
  valueText,
  placeholder = 'None',
  icon,
  leading,
  error,
  hint,
  onPress,
}: PickerButtonProps): ReactNode {
  const fieldStyles = useFieldStyles();

  return (
    <View>
      <Touchable
        ref={ref}
        aria-label={`${label}: ${valueText ?? placeholder}`}
        onPress={onPress}
        style={[fieldStyles.box, styles.button, error !== undefined && fieldStyles.invalid]}
      >
        {leading}
        <View style={styles.text}>
          <AppText variant="small" color="textSecondary">
            {label}
          </AppText>
          <AppText
            color={valueText === null ? 'textSecondary' : 'text'}
            numberOfLines={2}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </AppText>
        </View>
        {icon ? (
          <View style={styles.labelIcon}>
            <Icon icon={icon} size={ICON_SIZE.sm} />
          </View>
        ) : (
          <Icon icon={ChevronDown} size={16} />
        )}
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  labelIcon: { position: 'absolute', top: SPACING.sm, right: SPACING.md },
  value: { paddingVertical: 1 },
});
