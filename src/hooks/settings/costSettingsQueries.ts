import { useContext } from 'react';
import { CostSettingsContext } from '@/contexts/CostSettingsContext';
import { getCostSettings } from '@/database/costSettings';
import { DEFAULT_COST_SETTINGS, type CostSettingsFields } from '@/domain/records/costSettings';
import type { QueryDefinition } from '@/hooks/queryOptions';

/** Returns undefined while loading. */
export function useCostSettings(): CostSettingsFields | undefined {
  return useContext(CostSettingsContext);
}

export function useCurrency(): string {
  return (useCostSettings() ?? DEFAULT_COST_SETTINGS).currency;
}

export function defineCostSettingsEditorQuery(): QueryDefinition<CostSettingsFields> {
  return { key: ['costSettingsEditor'], read: getCostSettings };
}
