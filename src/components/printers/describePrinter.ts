import type { PrinterFields } from '@/domain/records/printer';
import { formatNumber } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

/** Returns, for example, `Original Prusa MK4S · 0.4 mm nozzle`. */
export function describePrinter({ model, nozzleMm }: PrinterFields): string {
  return joinDetails([model, `${formatNumber(nozzleMm)} mm nozzle`]);
}
