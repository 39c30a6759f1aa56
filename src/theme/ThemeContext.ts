import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';
import { DARK_PALETTE, type Palette } from './colors';

export type ThemeMode = 'dark' | 'light' | 'system';

export interface Theme extends Palette {
  isDark: boolean;
  /** Undefined selects the system font. */
  fontFamily: string | undefined;
  /** `fontFamily` as a style sheet's entry. */
  fontStyle: TextStyle;
}

export const ThemeContext = createContext<Theme>({
  ...DARK_PALETTE,
  isDark: true,
  fontFamily: undefined,
  fontStyle: {},
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
