import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext, type ComponentType } from 'react';

/** A screen that an entry point adds to More and to the sidebar. */
export interface ExtraScreen {
  title: string;
  icon: LucideIcon;
  component: ComponentType;
}

export const ExtraScreenContext = createContext<ExtraScreen | undefined>(undefined);

export function useExtraScreen(): ExtraScreen | undefined {
  return useContext(ExtraScreenContext);
}
