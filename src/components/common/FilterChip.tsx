import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, createTint, RADIUS, SPACING } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CHIP_ICON_SIZE = 16;

interface FilterChipProps {
  label: string;
  'aria-label'?: string;
  /** Use `radio` or `checkbox` where the chip is one of a set of choices. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Shows a chevron, for a chip that opens a picker. */
  hasMenu?: boolean;
  onPress: () => void;
}

export function FilterChip({
  label,
  'aria-label': accessibleName = label,
  role = 'button',
  icon,
  isSelected = false,
  hasMenu = false,
  onPress,
}: FilterChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={CHIP_ICON_SIZE} />}
        <AppText
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
          style={styles.label}
        >
          {label}
        </AppText>
        {hasMenu && <Icon icon={ChevronDown} color={color} size={CHIP_ICON_SIZE} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The border is the part of the 44 pt target that lies outside the 36 pt chip.
  target: {
    maxWidth: 240,
    borderWidth: SPACING.xs,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.elevated,
  },
  selected: { borderColor: colors.accent, backgroundColor: createTint(colors.accent) },
  label: { flexShrink: 1 },
}));
