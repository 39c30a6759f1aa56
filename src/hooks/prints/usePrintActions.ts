import { useDatabase } from '@/contexts/DatabaseContext';
import { useDialog } from '@/contexts/DialogContext';
import type { PrintEditorRequest } from '@/database/printJobs/getPrintEditorData';
import { listStockReturns } from '@/database/printJobs/listStockReturns';
import { deletePrintJob } from '@/database/printJobs/writePrintJobs';
import { getRecordOrThrow } from '@/database/records/readRecords';
import type { StockReturn } from '@/domain/prints/printStock';
import { useDeleteRecord } from '@/hooks/records/useDeleteRecord';
import { useOpenEditor } from '@/hooks/records/useOpenEditor';
import { useRunAction } from '@/hooks/useRunAction';
import { formatGrams } from '@/utils/formatNumber';

interface PrintActions {
  /** Opens the editor for a new print, or the Upgrade sheet at the free cap. */
  logPrint: (params?: PrintEditorRequest) => void;
  deletePrint: (printJobId: string, onDeleted?: () => void) => void;
}

function describeStockReturn({
  usage,
  remainingG,
  restoredG,
  isWeighedSince,
}: StockReturn): string {
  const spoolName = usage.spool.colorName;
  if (isWeighedSince) {
    return `${spoolName} was weighed since this print. It can stay at ${formatGrams(remainingG)}, or go up to ${formatGrams(restoredG)}.`;
  }
  return restoredG > remainingG
    ? `${formatGrams(restoredG - remainingG)} goes back to ${spoolName}.`
    : `The stock of ${spoolName} stays the same.`;
}

export function usePrintActions(): PrintActions {
  const database = useDatabase();
  const openEditor = useOpenEditor();
  const { choose } = useDialog();
  const deleteRecord = useDeleteRecord();
  const runAction = useRunAction();

  async function confirmAndDelete(id: string): Promise<boolean> {
    const printJob = await getRecordOrThrow(database, 'printJob', id);
    const stockReturns = await listStockReturns(database, printJob);
    const message = stockReturns.map(describeStockReturn).join('\n') || undefined;
    const request = { type: 'printJob', id, name: printJob.name, message } as const;
    const weighedSpoolIds = stockReturns
      .filter(entry => entry.isWeighedSince)
      .map(entry => entry.usage.spoolId);
    if (weighedSpoolIds.length === 0) {
      return deleteRecord(request);
    }

    const preservedSpoolIds = await choose<string[]>({
      title: `Delete “${printJob.name}”?`,
      message,
      choices: [
        { value: weighedSpoolIds, label: 'Delete and keep the weight', variant: 'destructive' },
        { value: [], label: 'Delete and return the grams', variant: 'destructive' },
      ],
    });
    return (
      preservedSpoolIds !== null &&
      deleteRecord({
        ...request,
        isConfirmed: true,
        remove: () => deletePrintJob(database, id, { preservedSpoolIds }),
      })
    );
  }

  return {
    logPrint: params => openEditor('printJob', 'PrintEditor', params),
    deletePrint: (printJobId, onDeleted) =>
      runAction(async () => {
        if (await confirmAndDelete(printJobId)) {
          onDeleted?.();
        }
      }),
  };
}
