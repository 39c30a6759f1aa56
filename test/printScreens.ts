import { fireEvent, screen } from '@testing-library/react-native';
import { updateCostSettings } from '@/database/costSettings';
import type { Database } from '@/database/Database';
import { getSpool } from '@/database/spools/readSpools';
import type { PrinterFields } from '@/domain/records/printer';
import type { SpoolFields } from '@/domain/records/spool';
import { seedPrinter, seedPrintJob, seedSpool, type PrintJobOptions } from './factories';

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

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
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
