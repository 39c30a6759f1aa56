import { act, screen } from '@testing-library/react-native';
import type { Database } from '@/database/Database';
import { createTestServices } from '../../../../test/createTestServices';
import { seedPrinter, seedPrintJob, seedSpool, seedTodo } from '../../../../test/factories';
import { FakeClock } from '../../../../test/fakes/FakeClock';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton, pressRadio } from '../../../../test/screenActions';

/** Logs a print at the last minute of December and two at the ends of January, in local time. */
async function seedPrintsAroundJanuary(database: Database) {
  const equipment = { printer: await seedPrinter(database), spool: await seedSpool(database) };
  const seedPrint = (name: string, localTime: string) =>
    seedPrintJob(database, {
      ...equipment,
      name,
      startedAt: new Date(localTime).toISOString(),
      grams: 60,
      durationMin: 75,
    });
  await seedPrint('Bauble', '2026-12-31T23:59');
  await seedPrint('Calendar', '2027-01-01T00:00');
  await seedPrint('Planter', '2027-01-31T23:59');
}

function renderHomeInJanuary() {
  const services = createTestServices({ clock: new FakeClock('2027-01-15T12:00:00.000Z') });
  return renderApp({ services, seed: seedPrintsAroundJanuary });
}

async function logPrint(outcome: string) {
  await pressButton('Log print');
  await enterText('Name', 'Benchy');
  await enterText('Print time, hours', '1');
  await enterText(/^Grams of/, '15');
  await pressRadio(outcome);
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Duplicate as new print' });
  await pressButton('Back');
}

describe('Home', () => {
  it('acceptance check 5: 3 successes, 1 failure and 1 partial print show 60%', async () => {
    await renderApp({
      seed: database => Promise.all([seedPrinter(database), seedSpool(database)]),
    });

    await logPrint('Success');
    await logPrint('Success');
    await logPrint('Success');
    await logPrint('Failed');
    await logPrint('Partial');

    expect(await screen.findByText('60%')).toBeOnTheScreen();
  });

  it.each(['Add printer', 'Add spool', 'Log print'])('offers %s on the first run', async name => {
    await renderApp();

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('ticks off a prompt that is done', async () => {
    await renderApp({ seed: seedPrinter });

    expect(await screen.findByText('1 printer added')).toBeOnTheScreen();
  });

  it('shows a dash for the success rate until there is a print', async () => {
    await renderApp({ seed: seedPrinter });

    expect(await screen.findByRole('button', { name: /^Success rate: –/ })).toBeOnTheScreen();
  });

  it.each(['Prints: 2', 'Print time: 2.5 h', 'Filament: 120 g'])(
    'totals the local month as "%s"',
    async name => {
      await renderHomeInJanuary();

      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    },
  );

  it('opens this month’s prints from a tile', async () => {
    await renderHomeInJanuary();

    await pressButton('Prints: 2');

    expect(await screen.findByText('Calendar')).toBeOnTheScreen();
    expect(screen.queryByText('Bauble')).toBeNull();
  });

  it('opens the Empty tab when every spool that it lists is empty', async () => {
    await renderApp({
      seed: database => seedSpool(database, { colorName: 'Cobalt', initialWeightG: 0 }),
    });

    await pressButton(/^See all spools/);

    expect(await screen.findByRole('heading', { name: 'Spools' })).toBeOnTheScreen();
    expect(await screen.findByText('Cobalt')).toBeOnTheScreen();
  });

  it('lists an open to-do but not a delivered one', async () => {
    await renderApp({
      seed: async database => {
        await seedTodo(database, { title: 'Dice tower' });
        await seedTodo(database, { title: 'Lamp shade', status: 'delivered' });
      },
    });

    expect(await screen.findByText('Dice tower')).toBeOnTheScreen();
    expect(screen.queryByText('Lamp shade')).toBeNull();
  });

  it('opens the print editor with the new shortcut', async () => {
    const { services } = await renderApp();

    act(() => services.keyboardShortcuts.pressShortcut('new'));

    expect(await screen.findByRole('heading', { name: 'Log print' })).toBeOnTheScreen();
  });
});
