import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { countVisibleRecords, type RecordCounts } from '@/database/export/readExportedRecords';
import { createExportFile, type ExportKind } from '@/exporters/createExportFile';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export interface ExportState {
  /** The export that is being written, or null. */
  activeExport: { kind: ExportKind; progress: number } | null;
  startExport: (kind: ExportKind) => Promise<void>;
}

function getLocaleDecimalSeparator(): string {
  return (0.5).toLocaleString().includes(',') ? ',' : '.';
}

export function useExportedRecordCounts(): UseQueryResult<RecordCounts> {
  return useDatabaseQuery({ key: ['visibleRecordCounts'], read: countVisibleRecords });
}

/** Writes one export at a time and hands it to the share sheet. */
export function useExport(): ExportState {
  const database = useDatabase();
  const { fileSharing, photoStorage, clock } = useServices();
  const { showToast } = useToast();
  const [activeExport, setActiveExport] = useState<ExportState['activeExport']>(null);
  const isRunningRef = useRef(false);

  async function shareExport(kind: ExportKind): Promise<void> {
    const file = await createExportFile(kind, fileSharing, {
      database,
      photoStorage,
      exportedAt: new Date(clock.getTime()),
      decimalSeparator: getLocaleDecimalSeparator(),
      onProgress: progress => setActiveExport({ kind, progress }),
    });
    if ((await file.share()) === 'cancelled') {
      await file.discard();
    } else {
      showToast({ message: kind === 'backup' ? 'Backup exported' : 'File exported' });
    }
  }

  async function startExport(kind: ExportKind): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setActiveExport({ kind, progress: 0 });
    try {
      await shareExport(kind);
    } catch (error) {
      console.warn(`The export of kind "${kind}" failed.`, error);
      showToast({
        message: 'Couldn’t export. Check that the device has free storage.',
        isError: true,
        action: { label: 'Retry', onPress: () => startExport(kind) },
      });
    } finally {
      isRunningRef.current = false;
      setActiveExport(null);
    }
  }

  return { activeExport, startExport };
}
