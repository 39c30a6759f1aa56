import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useUpgrade } from '@/contexts/UpgradeContext';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useHaptics } from '@/hooks/useHaptics';
import { useRunAction } from '@/hooks/useRunAction';
import { importSpools, readExistingSpools } from '@/importers/spools/importSpools';
import type { ParsedInventory } from '@/importers/spools/parseInventory';
import type { ExistingSpools, SpoolImportPlan } from '@/importers/spools/planSpoolImport';
import { sumBy } from '@/utils/collections';

export interface ImportSummary {
  addedCount: number;
  addedWeightG: number;
  overLimitCount: number;
  problemCount: number;
}

interface SpoolImportAction {
  isImporting: boolean;
  /** Imports the first `spoolCount` new spools, and offers Pro if they exceed the free cap. */
  startImport: (spoolCount: number) => void;
}

export function useExistingSpools(isEnabled: boolean): UseQueryResult<ExistingSpools> {
  return useDatabaseQuery({ key: ['existingSpools'], read: readExistingSpools }, { isEnabled });
}

export function useImportSpools(
  { rows, rowErrors }: ParsedInventory,
  { newSpools }: SpoolImportPlan,
  onImported: (summary: ImportSummary) => void,
): SpoolImportAction {
  const database = useDatabase();
  const runAction = useRunAction();
  const { runWithinLimit } = useUpgrade();
  const { playFeedback } = useHaptics();
  const [isImporting, setIsImporting] = useState(false);
  const isRunningRef = useRef(false);

  async function runImport(spoolCount: number): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsImporting(true);
    try {
      const spools = await runWithinLimit(() => importSpools(database, rows, spoolCount));
      if (spools) {
        playFeedback('success');
        onImported({
          addedCount: spools.length,
          addedWeightG: sumBy(spools, spool => spool.initialWeightG),
          overLimitCount: newSpools.length - spoolCount,
          problemCount: rowErrors.length,
        });
      }
    } finally {
      isRunningRef.current = false;
      setIsImporting(false);
    }
  }

  return { isImporting, startImport: spoolCount => runAction(() => runImport(spoolCount)) };
}
