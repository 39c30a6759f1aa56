import { useDatabase } from '@/contexts/DatabaseContext';
import { useDialog } from '@/contexts/DialogContext';
import { useUpgrade } from '@/contexts/UpgradeContext';
import { countSpoolPrints } from '@/database/spools/getSpoolDetail';
import type { Spool } from '@/domain/records/spool';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatCount } from '@/utils/formatNumber';
import { useArchiveRecord } from './useArchiveRecord';
import { useDeleteRecord } from './useDeleteRecord';
import { useRunAction } from './useRunAction';

interface SpoolActions {
  addSpool: () => void;
  duplicateSpool: (spool: Spool) => void;
  logPrint: (spool: Spool) => void;
  toggleArchived: (spool: Spool) => void;
  deleteSpool: (spool: Spool, onDeleted?: () => void) => void;
}

export function useSpoolActions(): SpoolActions {
  const database = useDatabase();
  const { navigate } = useAppNavigation();
  const { checkLimit } = useUpgrade();
  const { choose } = useDialog();
  const runAction = useRunAction();
  const archiveRecord = useArchiveRecord();
  const deleteRecord = useDeleteRecord();

  /** Resolves to true if the spool was deleted. A used spool is offered the archive first. */
  async function confirmAndDelete({ id, colorName: name, archived }: Spool): Promise<boolean> {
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
      await archiveRecord({ type: 'spool', id, name, archived: true });
    }
    return choice === 'delete' && deleteRecord({ type: 'spool', id, name, isConfirmed: true });
  }

  return {
    addSpool: () => runAction(async () => (await checkLimit('spool')) && navigate('SpoolEditor')),
    duplicateSpool: ({ id }) =>
      runAction(
        async () => (await checkLimit('spool')) && navigate('SpoolEditor', { duplicateOfId: id }),
      ),
    logPrint: ({ id }) =>
      runAction(
        async () => (await checkLimit('printJob')) && navigate('PrintEditor', { spoolId: id }),
      ),
    toggleArchived: ({ id, colorName, archived }) =>
      runAction(() => archiveRecord({ type: 'spool', id, name: colorName, archived: !archived })),
    deleteSpool: (spool, onDeleted) =>
      runAction(async () => (await confirmAndDelete(spool)) && onDeleted?.()),
  };
}
