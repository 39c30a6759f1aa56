import type { PrinterFields } from '@/domain/records/printer';
import { formatNumber } from '@/utils/formatNumber';
import { joinDetails, preventWrapping } from '@/utils/formatText';

/** Returns, for example, `Original Prusa MK4S · 0.4 mm nozzle`. */
export function describePrinter({ model, nozzleMm }: PrinterFields): string {
  const diameter = preventWrapping(`${formatNumber(nozzleMm)} mm`);
  return joinDetails([model, `${diameter} nozzle`]);
}
