import type { PrinterFields } from '@/domain/records/printer';
import { formatNumber } from '@/utils/formatNumber';
import { joinDetails, NO_BREAK_SPACE } from '@/utils/formatText';

/** Returns, for example, `Original Prusa MK4S · 0.4 mm nozzle`. */
export function describePrinter({ model, nozzleMm }: PrinterFields): string {
  return joinDetails([model, `${formatNumber(nozzleMm)}${NO_BREAK_SPACE}mm nozzle`]);
}
