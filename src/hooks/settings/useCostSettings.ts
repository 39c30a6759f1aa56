import type { UseQueryResult } from '@tanstack/react-query';
import { getCostSettings } from '@/database/costSettings';
import { DEFAULT_COST_SETTINGS, type CostSettingsFields } from '@/domain/records/costSettings';
import { useDatabaseQuery, useEditorQuery } from '@/hooks/useDatabaseQuery';

export function useCostSettings(): UseQueryResult<CostSettingsFields> {
  return useDatabaseQuery(['costSettings'], getCostSettings);
}

export function useCurrency(): string {
  return (useCostSettings().data ?? DEFAULT_COST_SETTINGS).currency;
}

export function useCostSettingsEditorData(): UseQueryResult<CostSettingsFields> {
  return useEditorQuery(['costSettingsEditor'], getCostSettings);
}
