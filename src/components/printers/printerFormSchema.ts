import { z } from 'zod';
import { acceptNumber, acceptText } from '@/components/form/inputSchemas';
import { printerFieldsSchema, type PrinterFields } from '@/domain/records/printer';
import { formatNumberInput } from '@/utils/formatNumber';

const DEFAULT_NOZZLE_MM = 0.4;
const DEFAULT_POWER_W = 100;

const { shape } = printerFieldsSchema;

export const printerFormSchema = z.object({
  name: acceptText(shape.name),
  model: acceptText(shape.model),
  nozzleMm: acceptNumber(shape.nozzleMm),
  powerW: acceptNumber(shape.powerW),
  purchasePrice: acceptNumber(shape.purchasePrice),
  lifeHours: acceptNumber(shape.lifeHours),
  maintIntervalH: acceptNumber(shape.maintIntervalH),
  initialHours: acceptNumber(shape.initialHours),
});

export function buildPrinterInput(
  printer: PrinterFields | null,
): z.input<typeof printerFormSchema> {
  return {
    name: printer?.name ?? '',
    model: printer?.model ?? '',
    nozzleMm: formatNumberInput(printer?.nozzleMm ?? DEFAULT_NOZZLE_MM),
    powerW: formatNumberInput(printer?.powerW ?? DEFAULT_POWER_W),
    purchasePrice: formatNumberInput(printer?.purchasePrice),
    lifeHours: formatNumberInput(printer?.lifeHours),
    maintIntervalH: formatNumberInput(printer?.maintIntervalH),
    initialHours: formatNumberInput(printer?.initialHours),
  };
}
