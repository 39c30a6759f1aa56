import type { UseQueryResult } from '@tanstack/react-query';
import { getCostSettings } from '@/database/costSettings';
import { getPrinter, type PrinterSummary } from '@/database/printers/readPrinters';
import { getLiveRecord } from '@/database/records/readRecords';
import type { Maintenance } from '@/domain/records/maintenance';
import type { Printer } from '@/domain/records/printer';
import { useEditorQuery } from '@/hooks/useDatabaseQuery';

export interface PrinterEditorData {
  /** Null for a new printer. */
  printer: Printer | null;
  currency: string;
}

export interface MaintenanceEditorData {
  printer: PrinterSummary;
  /** Null for a new entry. */
  maintenance: Maintenance | null;
  currency: string;
}

/** The data is null if `printerId` names a printer that no longer exists. */
export function usePrinterEditorData(printerId?: string): UseQueryResult<PrinterEditorData | null> {
  return useEditorQuery(['printerEditor', printerId], async database => {
    const [printer, { currency }] = await Promise.all([
      printerId ? getLiveRecord(database, 'printer', printerId) : null,
      getCostSettings(database),
    ]);
    return printerId && !printer ? null : { printer, currency };
  });
}

/** The data is null if either id names a record that no longer exists. */
export function useMaintenanceEditorData(
  printerId: string,
  maintenanceId?: string,
): UseQueryResult<MaintenanceEditorData | null> {
  return useEditorQuery(['maintenanceEditor', printerId, maintenanceId], async database => {
    const [printer, maintenance, { currency }] = await Promise.all([
      getPrinter(database, printerId),
      maintenanceId ? getLiveRecord(database, 'maintenance', maintenanceId) : null,
      getCostSettings(database),
    ]);
    return !printer || (maintenanceId && !maintenance) ? null : { printer, maintenance, currency };
  });
}
