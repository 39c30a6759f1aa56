import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppStores } from '@/store/AppStores';
import { ThemeProvider } from '@/theme';
import { AppBackground } from './AppBackground';

interface AppThemeProps {
  fontFamily?: string;
  children: ReactNode;
}

/** Applies the appearance that the user chose. */
export function AppTheme({ fontFamily, children }: AppThemeProps): ReactNode {
  const themeMode = useStore(useAppStores().appearanceStore, state => state.themeMode);

  return (
    <ThemeProvider mode={themeMode} fontFamily={fontFamily}>
      <AppBackground>{children}</AppBackground>
    </ThemeProvider>
  );
}
