import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { seedPrinter, seedPrintJob, seedSpool, seedTodo } from '../../../../test/factories';
import { FakeClock } from '../../../../test/fakes/FakeClock';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, pressRadio } from '../../../../test/screenActions';

async function seedLogbook(database) {
  await seedPrintJob(database, {
    name: 'Planter',
    printer: await seedPrinter(database),
    spool: await seedSpool(database),
    startedAt: '2027-01-10T12:00:00.000Z',
    grams: 100,
  });
  await seedPrintJob(database, {
    name: 'Bracket',
    printer: await seedPrinter(database, { name: 'Voron' }),
    spool: await seedSpool(database, { material: 'PETG' }),
    startedAt: '2026-11-10T12:00:00.000Z',
    outcome: 'failed',
  });
  await seedTodo(database, { agreedPrice: 30, paidOn: '2027-01-12' });
}

function renderStatistics({ seed = seedLogbook, now = '2027-01-15T12:00:00.000Z' } = {}) {
  const services = createTestServices({ clock: new FakeClock(now) });
  return renderApp({ route: ['Statistics'], seed, services, isPro: true });
}

it('offers to log a print when there is none', async () => {
  await renderStatistics({ seed: async () => {} });

  expect(await screen.findByRole('button', { name: 'Log print' })).toBeOnTheScreen();
});

it('says so when only other periods have prints', async () => {
  await renderStatistics({ now: '2028-01-15T12:00:00.000Z' });

  expect(await screen.findByText('No prints in this period')).toBeOnTheScreen();
});

it('totals the chosen period', async () => {
  await renderStatistics();

  await pressRadio('Last year');

  expect(await screen.findByRole('radio', { name: 'Filament: 50 g' })).toBeOnTheScreen();
});

it('charts the chosen figure', async () => {
  await renderStatistics();

  await pressRadio('Cost: $3.00');

  expect(await screen.findByRole('radio', { name: 'January 2027: $2.00' })).toBeOnTheScreen();
});

it('shows what failures cost', async () => {
  await renderStatistics();

  expect(await screen.findByText('33% of all cost · 50 g · 1 h')).toBeOnTheScreen();
});

it('shows the income of paid to-dos', async () => {
  await renderStatistics();

  expect(await screen.findByLabelText('Income: $30.00')).toBeOnTheScreen();
});

it('does not call a profit that rounds to 0.00 a loss', async () => {
  await renderStatistics({
    seed: async database => {
      const todo = await seedTodo(database, { agreedPrice: 1, paidOn: '2027-01-12' });
      await seedPrintJob(database, {
        printer: await seedPrinter(database),
        spool: await seedSpool(database),
        todoId: todo.id,
        grams: 50.1,
        startedAt: '2027-01-10T12:00:00.000Z',
      });
    },
  });

  expect(await screen.findByText(/on 1 paid to-do$/)).toHaveTextContent('Profit on 1 paid to-do');
});

it("opens a month's prints", async () => {
  await renderStatistics();

  await pressRadio('November 2026: 1 print');
  await pressButton(/^November 2026/);

  expect(await screen.findByText('Bracket')).toBeOnTheScreen();
  expect(screen.queryByText('Planter')).not.toBeOnTheScreen();
});

it.each([
  ['material', /^PETG/],
  ['printer', /^Voron/],
  ['outcome', /^Failed/],
])('opens the prints of one %s', async (_filter, name) => {
  await renderStatistics();

  await pressButton(name);

  expect(await screen.findByText('Bracket')).toBeOnTheScreen();
  expect(screen.queryByText('Planter')).not.toBeOnTheScreen();
});
