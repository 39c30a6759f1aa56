import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { createTint } from './colors';
import type { Theme } from './ThemeContext';

export function createPaperTheme({ colors, isDark, fontFamily }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const accentTint = createTint(colors.accent, 0.2);
  return {
    ...baseTheme,
    fonts: fontFamily ? configureFonts({ config: { fontFamily } }) : baseTheme.fonts,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: accentTint,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      onSecondary: colors.onAccent,
      secondaryContainer: accentTint,
      onSecondaryContainer: colors.accent,
      tertiary: colors.accent,
      onTertiary: colors.onAccent,
      tertiaryContainer: accentTint,
      onTertiaryContainer: colors.accent,
      error: colors.error,
      onError: colors.background,
      errorContainer: createTint(colors.error),
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.elevated,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: createTint(colors.text),
      onSurfaceDisabled: createTint(colors.text, 0.38),
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.onAccent,
      outline: colors.textSecondary,
      outlineVariant: colors.border,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.elevated,
        level5: colors.elevated,
      },
    },
  };
}

export function createNavigationTheme({ colors, isDark, fontFamily }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
    fonts: fontFamily
      ? {
          regular: { fontFamily, fontWeight: '400' },
          medium: { fontFamily, fontWeight: '500' },
          bold: { fontFamily, fontWeight: '600' },
          heavy: { fontFamily, fontWeight: '700' },
        }
      : DefaultTheme.fonts,
  };
}
