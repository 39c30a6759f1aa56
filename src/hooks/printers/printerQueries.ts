import { listMaintenances } from '@/database/printers/listMaintenances';
import { getPrinter, listPrinters, type PrinterSummary } from '@/database/printers/readPrinters';
import type { Maintenance } from '@/domain/records/maintenance';
import type { QueryDefinition } from '@/hooks/queryOptions';

export function definePrinterListQuery(): QueryDefinition<PrinterSummary[]> {
  return { key: ['printers'], read: database => listPrinters(database) };
}

export function definePrinterDetailQuery(
  printerId: string,
): QueryDefinition<PrinterSummary | null> {
  return { key: ['printer', printerId], read: database => getPrinter(database, printerId) };
}

export function defineMaintenanceListQuery(printerId: string): QueryDefinition<Maintenance[]> {
  return {
    key: ['maintenances', printerId],
    read: database => listMaintenances(database, printerId),
  };
}
