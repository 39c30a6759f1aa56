import { createContext, useContext } from 'react';
import { DARK_PALETTE, type Palette } from './colors';

export type ThemeMode = 'dark' | 'light' | 'system';

export interface Theme extends Palette {
  isDark: boolean;
  /** Undefined selects the system font. */
  fontFamily: string | undefined;
}

export const ThemeContext = createContext<Theme>({
  ...DARK_PALETTE,
  isDark: true,
  fontFamily: undefined,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
