import { screen } from '@testing-library/react-native';
import { listPrintJobs } from '@/database/printJobs/listPrintJobs';
import { ALL_ROWS } from '../../../../test/database/allRows';
import { seedPrinter, seedPrintJob, seedSpool } from '../../../../test/factories';
import { enterPrint, savePrint, seedLoggedPrint } from '../../../../test/printScreens';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/screenActions';

/** The MK4S last printed Forest Green, and the Voron printed Jet Black before that. */
async function seedTwoPrinters(database) {
  const seeded = await seedLoggedPrint(database);
  await seedPrintJob(database, {
    printer: await seedPrinter(database, { name: 'Voron' }),
    spool: await seedSpool(database, { colorName: 'Jet Black', colorHex: '#111111' }),
    startedAt: '2026-01-01T10:00:00.000Z',
  });
  return seeded;
}

async function chooseVoron() {
  await pressButton('Printer: MK4S');
  await pressButton(/^Voron/);
  await screen.findByRole('button', { name: 'Printer: Voron' });
}

describe('choosing another printer', () => {
  it('shows the spools that it last used', async () => {
    await renderApp({ seed: seedTwoPrinters, route: ['PrintEditor'], isPro: true });

    await chooseVoron();

    expect(await screen.findByRole('button', { name: 'Spool: Jet Black' })).toBeOnTheScreen();
  });

  it('empties the rows for a printer that is added from the editor', async () => {
    await renderApp({ seed: seedTwoPrinters, route: ['PrintEditor'], isPro: true });

    await pressButton('Printer: MK4S');
    await pressButton('New printer');
    await enterText('Average power while printing', '200');
    await enterText('Name', 'Ender');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Spool: Choose' })).toBeOnTheScreen();
  });

  it('keeps a spool that has grams', async () => {
    await renderApp({ seed: seedTwoPrinters, route: ['PrintEditor'], isPro: true });
    await enterText('Grams of Forest Green', '20');

    await chooseVoron();

    expect(screen.getByLabelText('Grams of Forest Green')).toHaveDisplayValue('20');
  });

  it('keeps the spool that the print was started from', async () => {
    await renderApp({
      seed: seedTwoPrinters,
      route: ({ spool }) => ['PrintEditor', { spoolId: spool.id }],
      isPro: true,
    });

    await chooseVoron();

    expect(screen.getByRole('button', { name: 'Spool: Forest Green' })).toBeOnTheScreen();
  });
});

describe('a spool without grams', () => {
  async function openEditorWithTwoSpools() {
    const app = await renderApp({ seed: seedTwoPrinters, route: ['PrintEditor'], isPro: true });
    await pressButton('Add spool');
    await pressButton(/^Jet Black/);
    return app;
  }

  it('is marked as not used once another spool has grams', async () => {
    await openEditorWithTwoSpools();

    await enterText('Grams of Forest Green', '20');

    expect(await screen.findByText('Not used')).toBeOnTheScreen();
  });

  it('is left out of the saved print', async () => {
    const { database } = await openEditorWithTwoSpools();
    await enterPrint({ grams: '20' });

    await savePrint();

    expect(await listPrintJobs(database, { searchText: 'Vase' }, ALL_ROWS)).toMatchObject([
      { totalGrams: 20, colorHexes: ['#2E9E5B'] },
    ]);
  });

  it('blocks Save while no spool has grams', async () => {
    await openEditorWithTwoSpools();

    await enterPrint({ grams: '' });

    expect(await screen.findByText('Grams of Forest Green: fill this in')).toBeOnTheScreen();
  });
});
