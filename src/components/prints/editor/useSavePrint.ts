import { AS_USER_EDIT } from '@/components/form/useEditorForm';
import type { SaveHandler } from '@/components/form/useEditorSave';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useUpgrade } from '@/contexts/UpgradeContext';
import { getCostSettings } from '@/database/costSettings';
import type { PrintEditorData } from '@/database/printJobs/getPrintEditorData';
import type { PrintLinks } from '@/database/printJobs/getPrintLinks';
import { createPrintJob, updatePrintJob } from '@/database/printJobs/writePrintJobs';
import { getLiveRecord, getRecordOrThrow } from '@/database/records/readRecords';
import { getSpoolsWithWeighIns } from '@/database/spools/readSpools';
import { listSpoolIds } from '@/domain/prints/printDraft';
import { buildPrintPricing } from '@/domain/prints/printPricing';
import { definePrintDetailQuery } from '@/hooks/prints/printQueries';
import { useCostSettings } from '@/hooks/settings/costSettingsQueries';
import { useSetStaleResult } from '@/hooks/useDatabaseQuery';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { type PrintForm, type PrintValues } from './printForm';
import { useSaveQuestions } from './useSaveQuestions';
import type { UsageRows } from './useUsageRows';

export function useSavePrint(
  form: PrintForm,
  data: PrintEditorData,
  links: PrintLinks,
  usageRows: UsageRows,
): SaveHandler<PrintValues> {
  const database = useDatabase();
  const shownCostSettings = useCostSettings();
  const { runWithinLimit } = useUpgrade();
  const { completeEditor } = useAppNavigation();
  const setStaleResult = useSetStaleResult();
  const askQuestions = useSaveQuestions(usageRows);

  return async (formValues, changedValues) => {
    // The records are read again, because a sync may have changed them while the editor was open.
    const storedPrint =
      data.storedPrint && (await getRecordOrThrow(database, 'printJob', data.storedPrint.id));
    const values: PrintValues = { ...formValues, ...storedPrint, ...changedValues };
    const spoolIds = listSpoolIds([...values.usages, ...(storedPrint?.usages ?? [])]);
    const [printer, spools, costSettings] = await Promise.all([
      getLiveRecord(database, 'printer', values.printerId),
      getSpoolsWithWeighIns(database, [...new Set(spoolIds)]),
      shownCostSettings ?? getCostSettings(database),
    ]);
    const sources = { printer, spools, storedPrint, costSettings };

    const printerName =
      printer?.name ??
      (values.printerId === storedPrint?.printerId ? storedPrint.printerName : null);
    const knownSpoolIds = listSpoolIds(buildPrintPricing(values.usages, sources, 'today').usages);
    if (printerName === null || knownSpoolIds.length < values.usages.length) {
      clearDeletedChoices(form, printerName === null, knownSpoolIds);
      return false;
    }

    const answers = await askQuestions(values, sources);
    if (answers === null) {
      return false;
    }
    const derivedValues = {
      printerName,
      failureNote: values.outcome === 'success' ? null : values.failureNote,
      ...buildPrintPricing(values.usages, sources, answers.priceBasis),
    };
    const { photos } = values;
    const removedPhotoIds = data.photos
      .map(({ id }) => id)
      .filter(id => !photos.some(photo => photo.id === id));
    const options = {
      preservedSpoolIds: answers.preservedSpoolIds,
      photoChanges: changedValues.photos && { photos, removedPhotoIds },
    };

    const printJob = await runWithinLimit(() =>
      storedPrint
        ? updatePrintJob(database, storedPrint.id, { ...changedValues, ...derivedValues }, options)
        : createPrintJob(database, { ...values, ...derivedValues }, options),
    );
    if (printJob) {
      setStaleResult(definePrintDetailQuery(printJob.id), { ...links, printJob, printer, spools });
      completeEditor(printJob.id);
    }
    return printJob !== null;
  };
}

/** Empties the fields whose printer or spool was deleted meanwhile, so that they show an error. */
function clearDeletedChoices(
  form: PrintForm,
  isPrinterDeleted: boolean,
  knownSpoolIds: readonly string[],
): void {
  if (isPrinterDeleted) {
    form.setValue('printerId', null, AS_USER_EDIT);
  }
  form.getValues('usages').forEach(({ spoolId }, index) => {
    if (spoolId !== null && !knownSpoolIds.includes(spoolId)) {
      form.setValue(`usages.${index}.spoolId`, null, AS_USER_EDIT);
    }
  });
}
