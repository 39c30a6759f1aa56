import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTint, ICON_SIZE, RADIUS, SPACING, useTheme, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function StatusPill({ label, tone = 'neutral', icon }: StatusPillProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.pill, { backgroundColor: createTint(colors[tone]) }]}>
      {icon && <Icon icon={icon} color={tone} size={ICON_SIZE.sm} />}
      <AppText variant="smallStrong" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});
