import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  createThemedStyles,
  TYPOGRAPHY,
  useTheme,
  type TextColor,
  type TextVariant,
} from '@/theme';

/** Large text scales less, as in the system's own styles, so that an amount stays on one line. */
const LARGE_VARIANT_MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.5,
  subtitle: 1.7,
};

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
  const { fontStyle } = useTheme();
  const colorStyles = useColorStyles();

  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANT_MAX_SCALES[variant] ?? 2}
      style={[
        fontStyle,
        variantStyles[variant],
        isTabular && styles.tabular,
        colorStyles[color],
        align && styles[align],
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

// A browser turns a style sheet into classes once, but converts an inline style at every render.
const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
