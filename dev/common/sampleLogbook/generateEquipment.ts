import type { Maintenance } from '@/domain/records/maintenance';
import type { Printer } from '@/domain/records/printer';
import type { PrintJob } from '@/domain/records/printJob';
import { DEFAULT_LOW_THRESHOLD_G, type Spool } from '@/domain/records/spool';
import { sumBy } from '@/utils/collections';
import { MINUTES_PER_HOUR } from '@/utils/units';
import { FILAMENTS, LOCATIONS, MAINTENANCE_TASKS, PRINTERS } from './catalog';
import { cycleTemplates, numberName, type GenerationContext } from './GenerationContext';

export function generatePrinters(context: GenerationContext): Printer[] {
  return cycleTemplates(PRINTERS, context.size.printerCount, (printer, _, round) => ({
    ...context.createMetadata(),
    ...printer,
    name: numberName(printer.name, round),
    nozzleMm: 0.4,
    archived: false,
  }));
}

function isBulkSpool(round: number): boolean {
  return round % 3 === 1;
}

/** Each `initialWeightG` is the final stock; `generatePrintJobs` adds what its prints use. */
export function generateSpools(context: GenerationContext): Spool[] {
  const { random, size } = context;
  return cycleTemplates(FILAMENTS, size.spoolCount, (filament, index, round) => ({
    ...context.createMetadata(),
    spoolNumber: index + 1,
    brand: filament.brand,
    material: filament.material,
    materialVariant: filament.materialVariant ?? null,
    colorName: numberName(filament.colorName, Math.floor(round / 3)),
    colorHex: filament.colorHexes[0],
    extraColorHexes: filament.colorHexes.slice(1),
    netWeightG: isBulkSpool(round) ? 3000 : 1000,
    initialWeightG: filament.remainingG,
    tareWeightG: random.pickItem([140, 193, 216, null]),
    lowThresholdG: DEFAULT_LOW_THRESHOLD_G,
    price: isBulkSpool(round) ? Math.round(filament.price * 2.5) : filament.price,
    purchasedOn: context.getCalendarDate(-size.dayCount - random.nextInteger(2, 40)),
    location: random.pickItem(LOCATIONS),
    notes: null,
    archived: filament.archived ?? false,
  }));
}

/** Every third printer has had no recent maintenance, so that it shows as due. */
export function generateMaintenances(
  context: GenerationContext,
  printers: readonly Printer[],
  printJobs: readonly PrintJob[],
): Maintenance[] {
  const { dayCount, maintenanceCountPerPrinter: entryCount } = context.size;
  return printers.flatMap((printer, printerIndex) => {
    const ownJobs = printJobs.filter(printJob => printJob.printerId === printer.id);
    const coveredShare = printerIndex % 3 === 2 ? 0.4 : 0.7;
    return cycleTemplates(MAINTENANCE_TASKS, entryCount, (task, index) => {
      const day = -dayCount * (1 - (coveredShare * (index + 1)) / entryCount);
      const instant = context.getInstant(day);
      const earlierJobs = ownJobs.filter(printJob => printJob.startedAt < instant);
      const loggedHours = sumBy(earlierJobs, job => job.durationMin) / MINUTES_PER_HOUR;
      return {
        ...context.createMetadata(instant),
        ...task,
        printerId: printer.id,
        date: context.getCalendarDate(day),
        atPrinterHours: Math.round((printer.initialHours ?? 0) + loggedHours),
      };
    });
  });
}
