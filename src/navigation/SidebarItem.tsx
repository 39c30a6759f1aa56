import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles, createTint, RADIUS, SPACING } from '@/theme';
import { useAppNavigation } from './useAppNavigation';

export const SECTION_NAMES = [
  'Home',
  'PrintList',
  'SpoolList',
  'TodoList',
  'PrinterList',
  'ProjectList',
  'Statistics',
  'Settings',
] as const;

export type SidebarRouteName = (typeof SECTION_NAMES)[number] | 'Extra';

interface SidebarItemProps {
  name: SidebarRouteName;
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  isCompact: boolean;
}

export const SidebarItem = memo(function SidebarItem({
  name,
  label,
  icon,
  isSelected,
  isCompact,
}: SidebarItemProps): ReactNode {
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => navigate(name)}
      style={[isCompact ? styles.compactItem : styles.item, isSelected && styles.selected]}
    >
      <Icon icon={icon} color={color} size={20} />
      <AppText
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  compactItem: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: createTint(colors.accent) },
}));
