import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useTheme, type TextColor, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for figures that line up in a column or change in place. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, fontFamily } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        variantStyles[variant],
        isTabular && styles.tabular,
        { color: colors[color], fontFamily, textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
