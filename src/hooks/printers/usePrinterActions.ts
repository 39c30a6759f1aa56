import { useDatabase } from '@/contexts/DatabaseContext';
import { useDialog } from '@/contexts/DialogContext';
import { deleteUnusedPrinter } from '@/database/printers/deleteUnusedPrinter';
import type { PrinterSummary } from '@/database/printers/readPrinters';
import { countJobs } from '@/domain/prints/successRate';
import { useDeleteRecord } from '@/hooks/records/useDeleteRecord';
import { useOpenEditor } from '@/hooks/records/useOpenEditor';
import { useToggleArchived } from '@/hooks/records/useToggleArchived';
import { useRunAction } from '@/hooks/useRunAction';
import { formatCount } from '@/utils/formatNumber';

interface PrinterActions {
  addPrinter: () => void;
  logPrint: (printer: PrinterSummary) => void;
  toggleArchived: (printer: PrinterSummary) => void;
  deletePrinter: (printer: PrinterSummary, onDeleted?: () => void) => void;
}

export function usePrinterActions(): PrinterActions {
  const database = useDatabase();
  const openEditor = useOpenEditor();
  const { choose } = useDialog();
  const runAction = useRunAction();
  const toggleArchived = useToggleArchived('printer');
  const deleteRecord = useDeleteRecord();

  /** Resolves to true if the printer was deleted. One with prints is offered the archive instead. */
  async function confirmAndDelete(printer: PrinterSummary): Promise<boolean> {
    const { id, name, archived } = printer;
    const jobCount = countJobs(printer.outcomeCounts);
    if (jobCount === 0) {
      const message = 'Its maintenance log goes with it.';
      const remove = (): Promise<void> => deleteUnusedPrinter(database, id);
      return deleteRecord({ type: 'printer', id, name, message, remove });
    }
    const choice = await choose({
      title: `“${name}” can’t be deleted`,
      message: `It has ${formatCount(jobCount, 'print')}. An archived printer keeps its history and stays out of the way.`,
      choices: archived ? [] : [{ value: 'archive', label: 'Archive' }],
      cancelLabel: archived ? 'OK' : undefined,
    });
    if (choice === 'archive') {
      toggleArchived(printer, name);
    }
    return false;
  }

  return {
    addPrinter: () => openEditor('printer', 'PrinterEditor'),
    logPrint: ({ id }) => openEditor('printJob', 'PrintEditor', { printerId: id }),
    toggleArchived: printer => toggleArchived(printer, printer.name),
    deletePrinter: (printer, onDeleted) =>
      runAction(async () => (await confirmAndDelete(printer)) && onDeleted?.()),
  };
}
