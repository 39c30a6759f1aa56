import { useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DARK_PALETTE, LIGHT_PALETTE } from './colors';
import { createPaperTheme } from './libraryThemes';
import { ThemeContext, type Theme, type ThemeMode } from './ThemeContext';

interface ThemeProviderProps {
  mode: ThemeMode;
  fontFamily?: string;
  children: ReactNode;
}

export function ThemeProvider({ mode, fontFamily, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const isDark = mode === 'system' ? systemScheme !== 'light' : mode === 'dark';
  const theme = useMemo<Theme>(
    () => ({
      ...(isDark ? DARK_PALETTE : LIGHT_PALETTE),
      isDark,
      fontFamily,
      fontStyle: StyleSheet.create({ font: { fontFamily } }).font,
    }),
    [isDark, fontFamily],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  // Scroll indicators, selection menus and share sheets follow the system's scheme otherwise.
  useEffect(() => Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode), [mode]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
