import type { UseQueryResult } from '@tanstack/react-query';
import { useContext } from 'react';
import { CostSettingsContext } from '@/contexts/CostSettingsContext';
import { getCostSettings } from '@/database/costSettings';
import { DEFAULT_COST_SETTINGS, type CostSettingsFields } from '@/domain/records/costSettings';
import { useEditorQuery } from '@/hooks/useDatabaseQuery';

/** Returns undefined while loading. */
export function useCostSettings(): CostSettingsFields | undefined {
  return useContext(CostSettingsContext);
}

export function useCurrency(): string {
  return (useCostSettings() ?? DEFAULT_COST_SETTINGS).currency;
}

export function useCostSettingsEditorData(): UseQueryResult<CostSettingsFields> {
  return useEditorQuery(['costSettingsEditor'], getCostSettings);
}
