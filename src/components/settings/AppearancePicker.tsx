import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useRunAction } from '@/hooks/useRunAction';
import { useAppStores } from '@/store/AppStores';
import { createThemedStyles, createTint, ICON_SIZE, RADIUS, SPACING } from '@/theme';

const OPTIONS = [
  { mode: 'dark', label: 'Dark', icon: Moon },
  { mode: 'light', label: 'Light', icon: Sun },
  { mode: 'system', label: 'System', icon: SunMoon },
] as const;

export function AppearancePicker(): ReactNode {
  const styles = useStyles();
  const runAction = useRunAction();
  const { themeMode, setThemeMode } = useStore(useAppStores().appearanceStore);

  function renderOption({ mode, label, icon }: (typeof OPTIONS)[number]): ReactNode {
    const isSelected = mode === themeMode;
    const color = isSelected ? 'accent' : 'textSecondary';

    return (
      <Touchable
        key={mode}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => runAction(() => setThemeMode(mode))}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Icon icon={icon} color={color} size={ICON_SIZE.lg} />
        <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.6}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Appearance" style={styles.options}>
      {OPTIONS.map(renderOption)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: createTint(colors.accent) },
}));
