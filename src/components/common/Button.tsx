import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  createThemedStyles,
  createTint,
  MIN_TARGET_SIZE,
  RADIUS,
  SPACING,
  useTheme,
  type TextColor,
} from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsSlowLoad } from './useIsSlowLoad';

export type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'text' | 'destructive';

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'onAccent',
  secondary: 'text',
  tonal: 'accent',
  text: 'accent',
  destructive: 'error',
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isPill?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isPill = false,
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasSpinner = useIsSlowLoad(isLoading);
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isPill && styles.pill,
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {hasSpinner && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!hasSpinner && icon && <Icon icon={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: 46,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.accent, outlineColor: colors.text, outlineOffset: 2 },
  secondary: { backgroundColor: colors.elevated },
  tonal: { backgroundColor: colors.elevated },
  text: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  destructive: { backgroundColor: createTint(colors.error) },
  pill: { minHeight: MIN_TARGET_SIZE, borderRadius: RADIUS.pill },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
