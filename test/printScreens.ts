import { screen } from '@testing-library/react-native';
import { updateCostSettings } from '@/database/costSettings';
import type { Database } from '@/database/Database';
import { getSpool } from '@/database/spools/readSpools';
import type { PrinterFields } from '@/domain/records/printer';
import type { SpoolFields } from '@/domain/records/spool';
import { seedPrinter, seedPrintJob, seedSpool, type PrintJobOptions } from './factories';
import { enterText, pressButton } from './screenActions';

interface EquipmentOptions {
  printer?: Partial<PrinterFields>;
  spool?: Partial<SpoolFields>;
}

/** Seeds euros, one printer that draws no power, and a 1000 g spool that cost 20. */
export async function seedEquipment(database: Database, options: EquipmentOptions = {}) {
  await updateCostSettings(database, { currency: 'EUR' });
  return {
    printer: await seedPrinter(database, options.printer),
    spool: await seedSpool(database, options.spool),
  };
}

/** Seeds the equipment and a one-hour print of 50 g. */
export async function seedLoggedPrint(database: Database, fields: Partial<PrintJobOptions> = {}) {
  const equipment = await seedEquipment(database);
  return { ...equipment, printJob: await seedPrintJob(database, { ...equipment, ...fields }) };
}

/** Fills the required fields of a print editor whose printer and spool are preselected. */
export async function enterPrint({ grams = '50', hours = '1' } = {}) {
  await enterText('Name', 'Vase');
  await enterText('Print time, hours', hours);
  await enterText('Grams of Forest Green', grams);
}

export function waitForPrintDetail() {
  return screen.findByRole('button', { name: 'Duplicate as new print' });
}

export async function savePrint() {
  await pressButton('Save');
  await waitForPrintDetail();
}

export async function getRemainingGrams(database: Database, spoolId: string) {
  return (await getSpool(database, spoolId))?.remainingG;
}
