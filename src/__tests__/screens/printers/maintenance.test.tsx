import { screen } from '@testing-library/react-native';
import { getPrinter } from '@/database/printers/readPrinters';
import { createTestServices } from '../../../../test/createTestServices';
import { seedMaintenance, seedPrinter, seedPrintJob, seedSpool } from '../../../../test/factories';
import { FakeClock } from '../../../../test/fakes/FakeClock';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';

const openDetail = printer => ['PrinterDetail', { printerId: printer.id }];

/** 1900 h before the logbook, maintenance at 1850 h, then one print of 10 h. */
async function seedUsedPrinter(database, maintIntervalH = 200) {
  const printer = await seedPrinter(database, { initialHours: 1900, maintIntervalH });
  await seedMaintenance(database, { printerId: printer.id, atPrinterHours: 1850, cost: 6.5 });
  await seedPrintJob(database, { printer, spool: await seedSpool(database), durationMin: 600 });
  return printer;
}

async function seedFiveEntries(database) {
  const printer = await seedPrinter(database);
  await Promise.all(
    Array.from({ length: 5 }, () => seedMaintenance(database, { printerId: printer.id, cost: 2 })),
  );
  return printer;
}

it('counts the interval from the hours of the last maintenance', async () => {
  await renderApp({ seed: seedUsedPrinter, route: openDetail });

  expect(await screen.findByText('Due in 140 h')).toBeOnTheScreen();
});

it('fills in the printer hours of a new entry', async () => {
  await renderApp({ seed: seedUsedPrinter, route: openDetail });

  await pressButton('Log maintenance');

  expect(await screen.findByLabelText('Printer hours')).toHaveDisplayValue('1910');
});

it('restarts the interval when an entry is saved', async () => {
  await renderApp({ seed: seedUsedPrinter, route: openDetail });
  await pressButton('Log maintenance');

  await pressButton('Save');

  expect(await screen.findByText('Due in 200 h')).toBeOnTheScreen();
});

it('shows the banner on Home once the interval is reached', async () => {
  await renderApp({ seed: database => seedUsedPrinter(database, 60) });

  expect(await screen.findByText('MK4S is due for maintenance')).toBeOnTheScreen();
});

it('updates the total cost when an entry is edited', async () => {
  const { user } = await renderApp({ seed: seedUsedPrinter, route: openDetail });
  await pressButton(/Cleaning/);
  await user.clear(await screen.findByLabelText('Cost'));
  await user.type(screen.getByLabelText('Cost'), '9');

  await pressButton('Save');

  expect(await screen.findByText('$9.00 in all')).toBeOnTheScreen();
});

it('deletes an entry from its editor', async () => {
  await renderApp({ seed: seedUsedPrinter, route: openDetail });
  await pressButton(/Cleaning/);
  await pressButton('Delete entry');

  await pressButton('Delete');

  expect(await screen.findByText(/other upkeep show here/)).toBeOnTheScreen();
});

it.each([
  { isPro: false, expectedCount: 3 },
  { isPro: true, expectedCount: 5 },
])('shows $expectedCount of 5 entries when isPro is $isPro', async ({ isPro, expectedCount }) => {
  await renderApp({ isPro, seed: seedFiveEntries, route: openDetail });

  expect(await screen.findAllByText('Cleaning')).toHaveLength(expectedCount);
});

it('tells a free user that Pro shows the full history', async () => {
  await renderApp({ seed: seedFiveEntries, route: openDetail });

  expect(await screen.findByText('Pro shows the full history')).toBeOnTheScreen();
});

describe('a backdated entry', () => {
  /** 1900 h before the logbook, 2 h yesterday evening and 10 h this morning. */
  async function openNewEntry() {
    const app = await renderApp({
      services: createTestServices({ clock: new FakeClock('2027-01-15T18:00') }),
      seed: async database => {
        const printer = await seedPrinter(database, { initialHours: 1900 });
        const spool = await seedSpool(database);
        const seedPrint = (localTime, durationMin) =>
          seedPrintJob(database, {
            printer,
            spool,
            durationMin,
            startedAt: new Date(localTime).toISOString(),
          });
        await seedPrint('2027-01-14T20:00', 120);
        await seedPrint('2027-01-15T07:00', 600);
        return printer;
      },
      route: printer => ['MaintenanceEditor', { printerId: printer.id }],
    });
    await screen.findByDisplayValue('1912');
    return app;
  }

  async function chooseYesterday(user) {
    await user.press(screen.getByRole('button', { name: /^Date/ }));
    await user.press(await screen.findByText('Yesterday'));
  }

  it('gets the printer hours of its date', async () => {
    const { user } = await openNewEntry();

    await chooseYesterday(user);

    expect(await screen.findByDisplayValue('1902')).toBeOnTheScreen();
  });

  it('keeps the hours that the user typed', async () => {
    const { user, database, seeded } = await openNewEntry();
    await user.paste(screen.getByLabelText('Printer hours'), '1905');

    await chooseYesterday(user);
    await user.press(screen.getByRole('button', { name: 'Save' }));
    await screen.findByRole('heading', { name: 'Printers' });

    expect(await getPrinter(database, seeded.id)).toMatchObject({ lastMaintenanceHours: 1905 });
  });
});
