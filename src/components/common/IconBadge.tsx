import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTint, RADIUS, SPACING, useTheme, type Tone } from '@/theme';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
}

/** An icon on a tinted square, for the leading edge of a row. */
export function IconBadge({ icon, tone = 'accent' }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: createTint(colors[tone]) }]}>
      <Icon icon={icon} color={tone} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { padding: SPACING.sm, borderRadius: RADIUS.control } });
