import { useRef } from 'react';
import { useDatabase } from '@/contexts/DatabaseContext';
import { listDefaultSpoolIds } from '@/database/printJobs/getPrintEditorData';
import { BLANK_USAGE, listSpoolIds, type PrintDraft } from '@/domain/prints/printDraft';
import { useRunAction } from '@/hooks/useRunAction';
import type { PrintForm } from './printForm';
import type { UsageRows } from './useUsageRows';

/**
 * Returns a function that replaces the spool rows with the default spools of `printerId`.
 * It does nothing once the user has chosen a spool or entered grams.
 */
export function useDefaultSpools(
  form: PrintForm,
  draft: PrintDraft,
  usageRows: UsageRows,
): (printerId: string) => void {
  const database = useDatabase();
  const runAction = useRunAction();
  const defaultSpoolIds = useRef(draft.hasDefaultSpools ? listSpoolIds(draft.usages) : null);

  function areRowsUnedited(): boolean {
    const usages = form.getValues('usages');
    return (
      listSpoolIds(usages).join() === defaultSpoolIds.current?.join() &&
      usages.every(usage => usage.grams === '')
    );
  }

  return printerId =>
    runAction(async () => {
      const spoolIds = await listDefaultSpoolIds(database, printerId);
      if (areRowsUnedited()) {
        defaultSpoolIds.current = spoolIds;
        const usages = spoolIds.map(spoolId => ({ spoolId, grams: null }));
        usageRows.replaceUsages(usages.length > 0 ? usages : [BLANK_USAGE]);
      }
    });
}
