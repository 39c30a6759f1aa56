import { useRef } from 'react';
import { useDatabase } from '@/contexts/DatabaseContext';
import { listDefaultSpoolIds } from '@/database/printJobs/getPrintEditorData';
import { BLANK_USAGE, listSpoolIds, type PrintDraft } from '@/domain/prints/printDraft';
import type { PrintForm } from './printForm';
import type { UsageRows } from './useUsageRows';

/** Both methods keep the spool rows once the user has chosen a spool or entered grams. */
export interface DefaultSpools {
  /** Returns the spools that the rows would have after `applyToRows`. */
  listSpoolIdsFor: (printerId: string) => Promise<string[]>;
  /** Replaces the spool rows with the default spools of `printerId`. */
  applyToRows: (printerId: string) => Promise<void>;
}

export function useDefaultSpools(
  form: PrintForm,
  draft: PrintDraft,
  usageRows: UsageRows,
): DefaultSpools {
  const database = useDatabase();
  const defaultSpoolIds = useRef(draft.hasDefaultSpools ? listSpoolIds(draft.usages) : null);

  function areRowsUnedited(): boolean {
    const usages = form.getValues('usages');
    return (
      listSpoolIds(usages).join() === defaultSpoolIds.current?.join() &&
      usages.every(usage => usage.grams === '')
    );
  }

  async function listSpoolIdsFor(printerId: string): Promise<string[]> {
    const spoolIds = await listDefaultSpoolIds(database, printerId);
    return areRowsUnedited() ? spoolIds : listSpoolIds(form.getValues('usages'));
  }

  async function applyToRows(printerId: string): Promise<void> {
    const spoolIds = await listDefaultSpoolIds(database, printerId);
    if (areRowsUnedited()) {
      defaultSpoolIds.current = spoolIds;
      const usages = spoolIds.map(spoolId => ({ spoolId, grams: null }));
      usageRows.replaceUsages(usages.length > 0 ? usages : [BLANK_USAGE]);
    }
  }

  return { listSpoolIdsFor, applyToRows };
}
