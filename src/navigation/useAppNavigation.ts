import { createContext, useContext } from 'react';

import type { AppNavigation } from './types';

export const AppNavigationContext = createContext<AppNavigation | null>(null);

/** Returns the calling screen's navigation. Its identity is stable, and so is each method's. */
export function useAppNavigation(): AppNavigation {
  const navigation = useContext(AppNavigationContext);
  if (navigation === null) {
    throw new Error('useAppNavigation must be called inside a screen.');
  }
  return navigation;
}
