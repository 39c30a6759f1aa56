import { createContext, type ReactNode } from 'react';
import { getCostSettings } from '@/database/costSettings';
import type { CostSettingsFields } from '@/domain/records/costSettings';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export const CostSettingsContext = createContext<CostSettingsFields | undefined>(undefined);

interface CostSettingsProviderProps {
  children: ReactNode;
}

/** Reads ahead of every screen's queries, so that no amount shows in the default currency first. */
export function CostSettingsProvider({ children }: CostSettingsProviderProps): ReactNode {
  const { data } = useDatabaseQuery({ key: ['costSettings'], read: getCostSettings });

  return <CostSettingsContext value={data}>{children}</CostSettingsContext>;
}
