import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '@/services/unavailableBilling';

import { createTestServices } from '../../../../test/createTestServices';
import { seedPrinter } from '../../../../test/factories';
import { renderApp } from '../../../../test/renderApp';

const PURCHASE_LABEL = 'Get Pro for €14.99';

async function addSecondPrinter(services = createTestServices()) {
  const app = await renderApp({ services, seed: seedPrinter });
  const pressButton = async (name: string) => app.user.press(await screen.findByRole('button', { name }));
  await pressButton('Add printer');
  return { ...app, pressButton };
}

async function saveSecondPrinter() {
  const app = await renderApp({ route: ['PrinterEditor'], seed: seedPrinter });
  await app.user.type(await screen.findByLabelText('Name'), 'Voron 2.4');
  await app.user.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByRole('heading', { name: 'Upgrade to Pro' });
  return app;
}

describe('Upgrade sheet', () => {
  it('shows the usage of the cap that was reached', async () => {
    await addSecondPrinter();

    expect(await screen.findByLabelText('Printers: 1 of 1')).toBeOnTheScreen();
  });

  it('opens the blocked editor after a purchase', async () => {
    const { pressButton } = await addSecondPrinter();

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });

  it('keeps Pro after a restart', async () => {
    const { pressButton, restartApp } = await addSecondPrinter();
    await pressButton(PURCHASE_LABEL);
    await screen.findByText(/^Pro is unlocked/);

    await restartApp(['Settings']);

    expect(screen.getByText('Nozzlebook Pro')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', /^Purchase cancelled/],
    ['failure', /^The store couldn’t complete the purchase/],
  ] as const)('explains a %s and stays free', async (outcome, message) => {
    const { services, pressButton } = await addSecondPrinter();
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
    const { user } = await saveSecondPrinter();

    await user.press(await screen.findByRole('button', { name: PURCHASE_LABEL }));

    expect(await screen.findByRole('heading', { name: 'Voron 2.4' })).toBeOnTheScreen();
  });

  it('keeps the blocked draft when the user declines', async () => {
    const { user } = await saveSecondPrinter();

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Voron 2.4');
  });
});
