import { roundHalfUp } from '@/utils/rounding';
import type { PrinterFields } from './records/printer';

const HOURS_FRACTION_DIGITS = 1;

export interface PrinterHours extends Pick<PrinterFields, 'maintIntervalH' | 'initialHours'> {
  totalHours: number;
  lastMaintenanceHours: number | null;
}

export interface MaintenanceSchedule {
  intervalHours: number;
  hoursSinceLast: number;
  /** 0 once maintenance is due. */
  hoursUntilDue: number;
  isDue: boolean;
}

export function roundPrinterHours(hours: number): number {
  return roundHalfUp(hours, HOURS_FRACTION_DIGITS);
}

/** Returns null for a printer without an interval. Before any entry, counts from `initialHours`. */
export function getMaintenanceSchedule(printer: PrinterHours): MaintenanceSchedule | null {
  const intervalHours = printer.maintIntervalH;
  if (intervalHours === null) {
    return null;
  }
  const startHours = printer.lastMaintenanceHours ?? printer.initialHours ?? 0;
  const hoursSinceLast = roundPrinterHours(Math.max(0, printer.totalHours - startHours));
  return {
    intervalHours,
    hoursSinceLast,
    hoursUntilDue: roundPrinterHours(Math.max(0, intervalHours - hoursSinceLast)),
    isDue: hoursSinceLast >= intervalHours,
  };
}
