import { screen } from '@testing-library/react-native';
import type { Database } from '@/database/Database';
import { getLimitUsage } from '@/database/limits';
import { unavailableBilling } from '@/services/unavailableBilling';
import { createTestServices } from '../../../../test/createTestServices';
import { seedMaintenance, seedPrinter, seedPrintJob, seedSpool } from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/screenActions';

const PURCHASE_LABEL = 'Get Pro for €14.99';

async function addSecondPrinter(services = createTestServices()) {
  const app = await renderApp({ services, seed: seedPrinter });

  await pressButton('Add printer');
  return app;
}

async function saveSecondPrinter() {
  const app = await renderApp({ route: ['PrinterEditor'], seed: seedPrinter });
  await enterText('Name', 'Voron 2.4');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Upgrade to Pro' });
  return app;
}

/** Seeds 25 prints and 5 maintenance entries. */
async function seedFullLogbook(database: Database) {
  const printer = await seedPrinter(database);
  const spool = await seedSpool(database);
  await Promise.all(
    Array.from({ length: 25 }, () => seedPrintJob(database, { printer, spool, grams: 10 })),
  );
  await Promise.all(
    Array.from({ length: 5 }, () => seedMaintenance(database, { printerId: printer.id })),
  );
}

describe('Upgrade sheet', () => {
  it('acceptance check 9: a purchase at 25 prints saves print 26 and shows all maintenance', async () => {
    const { user, database } = await renderApp({ seed: seedFullLogbook });

    await pressButton('Log print');
    await pressButton(PURCHASE_LABEL);
    await enterText('Name', 'Print 26');
    await enterText('Print time, hours', '1');
    await enterText(/^Grams of/, '15');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Duplicate as new print' });
    await pressButton('Back');
    await user.press(await screen.findByLabelText('More'));
    await user.press(await screen.findByText('Printers'));
    await user.press(await screen.findByText('MK4S'));

    expect(await getLimitUsage(database)).toMatchObject({ printJob: 26 });
    expect(await screen.findAllByText('Cleaning')).toHaveLength(5);
  });

  it('shows the usage of the cap that was reached', async () => {
    await addSecondPrinter();

    expect(await screen.findByLabelText('Printers: 1 of 1')).toBeOnTheScreen();
  });

  it('opens the blocked editor after a purchase', async () => {
    await addSecondPrinter();

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  it('keeps Pro after a restart', async () => {
    const { restartApp } = await addSecondPrinter();
    await pressButton(PURCHASE_LABEL);
    await screen.findByText(/^Pro is unlocked/);

    await restartApp(['Settings']);

    expect(screen.getByText('Nozzlebook Pro')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', /^Purchase cancelled/],
    ['failure', /^The store couldn’t complete the purchase/],
  ] as const)('explains a %s and stays free', async (outcome, message) => {
    const { services } = await addSecondPrinter();
    services.billing.outcome = outcome;

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await services.preferenceStorage.getItem('entitlement')).toBeNull();
  });

  it('says so in a build without a store', async () => {
    const services = createTestServices();
    Object.assign(services.billing, unavailableBilling);

    await addSecondPrinter(services);

    expect(await screen.findByText('Purchases are unavailable here')).toBeOnTheScreen();
  });

  it('saves the blocked draft after a purchase', async () => {
    await saveSecondPrinter();

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByRole('heading', { name: 'Voron 2.4' })).toBeOnTheScreen();
  });

  it('keeps the blocked draft when the user declines', async () => {
    await saveSecondPrinter();

    await pressButton('Close');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Voron 2.4');
  });
});
