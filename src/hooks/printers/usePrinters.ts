import type { UseQueryResult } from '@tanstack/react-query';
import { listMaintenances } from '@/database/printers/listMaintenances';
import { getPrinter, listPrinters, type PrinterSummary } from '@/database/printers/readPrinters';
import type { Maintenance } from '@/domain/records/maintenance';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function usePrinters(): UseQueryResult<PrinterSummary[]> {
  return useDatabaseQuery(['printers'], database => listPrinters(database));
}

export function usePrinter(printerId: string): UseQueryResult<PrinterSummary | null> {
  return useDatabaseQuery(['printer', printerId], database => getPrinter(database, printerId));
}

export function useMaintenances(printerId: string): UseQueryResult<Maintenance[]> {
  return useDatabaseQuery(['maintenances', printerId], database =>
    listMaintenances(database, printerId),
  );
}
