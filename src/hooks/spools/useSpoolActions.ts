import { useDatabase } from '@/contexts/DatabaseContext';
import { useDialog } from '@/contexts/DialogContext';
import { countSpoolPrints } from '@/database/spools/getSpoolDetail';
import type { Spool } from '@/domain/records/spool';
import { useDeleteRecord } from '@/hooks/records/useDeleteRecord';
import { useOpenEditor } from '@/hooks/records/useOpenEditor';
import { useToggleArchived } from '@/hooks/records/useToggleArchived';
import { useRunAction } from '@/hooks/useRunAction';
import { formatCount } from '@/utils/formatNumber';

interface SpoolActions {
  addSpool: () => void;
  duplicateSpool: (spool: Spool) => void;
  logPrint: (spool: Spool) => void;
  toggleArchived: (spool: Spool) => void;
  deleteSpool: (spool: Spool, onDeleted?: () => void) => void;
}

export function useSpoolActions(): SpoolActions {
  const database = useDatabase();
  const openEditor = useOpenEditor();
  const { choose } = useDialog();
  const runAction = useRunAction();
  const toggleArchived = useToggleArchived('spool');
  const deleteRecord = useDeleteRecord();

  /** Resolves to true if the spool was deleted. A used spool is offered the archive first. */
  async function confirmAndDelete(spool: Spool): Promise<boolean> {
    const { id, colorName: name, archived } = spool;
    const printCount = await countSpoolPrints(database, id);
    const message = `It was used in ${formatCount(printCount, 'print')}. Prints keep their filament and cost.`;
    if (printCount === 0 || archived) {
      return deleteRecord({ type: 'spool', id, name, ...(printCount > 0 && { message }) });
    }
    const choice = await choose({
      title: `Archive “${name}” instead?`,
      message: `${message} Archiving also keeps the spool’s history.`,
      choices: [
        { value: 'archive', label: 'Archive' },
        { value: 'delete', label: 'Delete anyway', variant: 'destructive' },
      ],
    });
    if (choice === 'archive') {
      toggleArchived(spool, name);
    }
    return choice === 'delete' && deleteRecord({ type: 'spool', id, name, isConfirmed: true });
  }

  return {
    addSpool: () => openEditor('spool', 'SpoolEditor'),
    duplicateSpool: ({ id }) => openEditor('spool', 'SpoolEditor', { duplicateOfId: id }),
    logPrint: ({ id }) => openEditor('printJob', 'PrintEditor', { spoolId: id }),
    toggleArchived: spool => toggleArchived(spool, spool.colorName),
    deleteSpool: (spool, onDeleted) =>
      runAction(async () => (await confirmAndDelete(spool)) && onDeleted?.()),
  };
}
