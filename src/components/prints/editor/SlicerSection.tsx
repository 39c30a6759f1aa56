import { useRef, useState, type ReactNode } from 'react';
import { formatDurationInput } from '@/components/form/inputSchemas';
import { AS_USER_EDIT } from '@/components/form/useEditorForm';
import { SlicerFileImport } from '@/components/slicer/SlicerFileImport';
import { useDatabase } from '@/contexts/DatabaseContext';
import { listPrinters } from '@/database/printers/readPrinters';
import { listSpoolIds } from '@/domain/prints/printDraft';
import { MAX_PHOTO_COUNT } from '@/domain/records/photo';
import type { SlicerFill } from '@/domain/slicer/buildSlicerFill';
import { usePhotoImport } from '@/hooks/photos/usePhotoImport';
import { matchPrinters } from '@/importers/slicer/matchPrinters';
import { applySettings, type PrintForm } from './printForm';
import type { DefaultSpools } from './useDefaultSpools';
import type { UsageRows } from './useUsageRows';

interface PrinterChange {
  /** Undefined if the current printer stays. */
  newPrinterId: string | undefined;
  caution: string | null;
}

interface SlicerSectionProps {
  form: PrintForm;
  usageRows: UsageRows;
  defaultSpools: DefaultSpools;
}

export function SlicerSection({ form, usageRows, defaultSpools }: SlicerSectionProps): ReactNode {
  const database = useDatabase();
  const [printerCaution, setPrinterCaution] = useState<string | null>(null);
  const { importPhoto } = usePhotoImport();
  const thumbnailId = useRef<string | null>(null);
  const filledName = useRef<string | null>(null);

  /** A second file's thumbnail replaces the first one's. */
  async function replaceThumbnail(bytes: Uint8Array | null): Promise<void> {
    const photo = bytes && (await importPhoto({ bytes }));
    const otherPhotos = form.getValues('photos').filter(({ id }) => id !== thumbnailId.current);
    const photos = photo ? [...otherPhotos, photo].slice(0, MAX_PHOTO_COUNT) : otherPhotos;
    thumbnailId.current = photo?.id ?? null;
    form.setValue('photos', photos, AS_USER_EDIT);
  }

  /** The current printer stays if it is one of several with the file's model. */
  async function findPrinterChange(printerModel: string | null): Promise<PrinterChange> {
    const printers = (await listPrinters(database)).filter(printer => !printer.archived);
    const matches = printerModel === null ? [] : matchPrinters(printerModel, printers);
    const isCurrentMatch = matches.some(({ id }) => id === form.getValues('printerId'));
    const isUncertain = printerModel !== null && printers.length > 1 && matches.length !== 1;
    return {
      newPrinterId: isCurrentMatch ? undefined : matches[0]?.id,
      caution: isUncertain ? `Sliced for ${printerModel}. Check the printer.` : null,
    };
  }

  async function listSelectedSpoolIds(printerModel: string | null): Promise<string[]> {
    const { newPrinterId } = await findPrinterChange(printerModel);
    return newPrinterId === undefined
      ? listSpoolIds(form.getValues('usages'))
      : defaultSpools.listSpoolIdsFor(newPrinterId);
  }

  async function selectPrinter(printerModel: string | null): Promise<void> {
    const { newPrinterId, caution } = await findPrinterChange(printerModel);
    if (newPrinterId !== undefined) {
      form.setValue('printerId', newPrinterId, AS_USER_EDIT);
      await defaultSpools.applyToRows(newPrinterId);
    }
    setPrinterCaution(caution);
  }

  async function applyFill(fill: SlicerFill): Promise<void> {
    const { name, durationMin, usages, settings, thumbnailBytes } = fill;
    // The fields enable Save, so the printer and the thumbnail must be in the form before them.
    await selectPrinter(fill.printerModel);
    await replaceThumbnail(thumbnailBytes);
    // A name that the user, a to-do or a stored print gave is better than a file name.
    const currentName = form.getValues('name');
    if (currentName === '' || currentName === filledName.current) {
      filledName.current = name;
      form.setValue('name', name, AS_USER_EDIT);
    }
    if (durationMin !== null) {
      form.setValue('durationMin', formatDurationInput(durationMin), AS_USER_EDIT);
    }
    if (usages.length > 0) {
      usageRows.replaceUsages(
        usages.map(({ spool, grams }) => ({ spoolId: spool?.id ?? null, grams })),
      );
    }
    applySettings(form, settings);
  }

  return (
    <SlicerFileImport
      printerCaution={printerCaution}
      onFill={applyFill}
      getSelectedSpoolIds={listSelectedSpoolIds}
    />
  );
}
