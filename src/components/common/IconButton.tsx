import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { createThemedStyles, ICON_SIZE, RADIUS, type TextColor } from '@/theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonVariant = 'plain' | 'muted' | 'primary' | 'secondary';

const ICON_COLORS: Record<IconButtonVariant, TextColor> = {
  plain: 'accent',
  muted: 'textSecondary',
  primary: 'onAccent',
  secondary: 'text',
};

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: IconButtonVariant;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        variant === 'primary' && styles.primary,
        variant === 'secondary' && styles.secondary,
        touchableProps.disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon
        icon={icon}
        color={ICON_COLORS[variant]}
        size={variant === 'muted' ? ICON_SIZE.md : ICON_SIZE.lg}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  primary: { backgroundColor: colors.accent, outlineColor: colors.text, outlineOffset: 2 },
  secondary: { backgroundColor: colors.elevated, borderRadius: RADIUS.control },
  disabled: { opacity: 0.45 },
}));
