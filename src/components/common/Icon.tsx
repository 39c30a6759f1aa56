import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ICON_SIZE, useTheme, type TextColor } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  color?: TextColor;
  size?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'textSecondary',
  size = ICON_SIZE.md,
}: IconProps): ReactNode {
  const { colors } = useTheme();

  return <Glyph aria-hidden color={colors[color]} size={size} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
