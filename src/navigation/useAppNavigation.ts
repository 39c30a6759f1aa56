import { createContext } from 'react';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { AppNavigation } from './types';

export const AppNavigationContext = createContext<AppNavigation | null>(null);

/** Returns the calling screen's navigation. Its identity is stable, and so is each method's. */
export function useAppNavigation(): AppNavigation {
  return useRequiredContext(AppNavigationContext, 'AppNavigator');
}
