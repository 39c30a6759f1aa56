import { getCostSettings } from '@/database/costSettings';
import { getPrinter, type PrinterSummary } from '@/database/printers/readPrinters';
import { getLiveRecord } from '@/database/records/readRecords';
import type { Maintenance } from '@/domain/records/maintenance';
import type { Printer } from '@/domain/records/printer';
import type { QueryDefinition } from '@/hooks/queryOptions';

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
export function definePrinterEditorQuery(
  printerId?: string,
): QueryDefinition<PrinterEditorData | null> {
  return {
    key: ['printerEditor', printerId],
    read: async database => {
      const [printer, { currency }] = await Promise.all([
        printerId ? getLiveRecord(database, 'printer', printerId) : null,
        getCostSettings(database),
      ]);
      return printerId && !printer ? null : { printer, currency };
    },
  };
}

/** The data is null if either id names a record that no longer exists. */
export function defineMaintenanceEditorQuery(
  printerId: string,
  maintenanceId?: string,
): QueryDefinition<MaintenanceEditorData | null> {
  return {
    key: ['maintenanceEditor', printerId, maintenanceId],
    read: async database => {
      const [printer, maintenance, { currency }] = await Promise.all([
        getPrinter(database, printerId),
        maintenanceId ? getLiveRecord(database, 'maintenance', maintenanceId) : null,
        getCostSettings(database),
      ]);
      return !printer || (maintenanceId && !maintenance)
        ? null
        : { printer, maintenance, currency };
    },
  };
}
