import { screen } from '@testing-library/react-native';
import { updateCostSettings } from '@/database/costSettings';
import { listPrintJobs } from '@/database/printJobs/listPrintJobs';
import { deleteRecord } from '@/database/records/writeRecords';
import { ALL_ROWS } from '../../../../test/database/allRows';
import { seedPrintJob, seedTodo } from '../../../../test/factories';
import {
  enterPrint,
  savePrint,
  seedEquipment,
  seedLoggedPrint,
  waitForPrintDetail,
} from '../../../../test/printScreens';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton, pressRadio } from '../../../../test/screenActions';

it('acceptance check 2: a 50 g print leaves 950 g and costs 1.00 in filament', async () => {
  await renderApp({ seed: seedEquipment, route: ['PrintList'] });

  await pressButton('Log print');
  await enterPrint({ grams: '50' });
  await savePrint();

  expect(await screen.findByLabelText('Filament: €1.00')).toBeOnTheScreen();
  await pressButton(/Forest Green/);
  expect(await screen.findAllByText(/^950 g/)).not.toHaveLength(0);
});

it('acceptance check 3: two hours at 200 W and 0.30 a kWh cost 0.12 in power', async () => {
  await renderApp({
    seed: async database => {
      await seedEquipment(database, { printer: { powerW: 200 } });
      await updateCostSettings(database, { kwhPrice: 0.3 });
    },
    route: ['PrintEditor'],
  });

  await enterPrint({ hours: '2' });
  await savePrint();

  expect(await screen.findByLabelText('Power: €0.12')).toBeOnTheScreen();
});

it('shows the stock and the cost while a decimal comma is typed', async () => {
  await renderApp({
    seed: database => seedEquipment(database, { spool: { price: 24.99 } }),
    route: ['PrintEditor'],
  });

  await enterText('Grams of Forest Green', '12,5');

  expect(await screen.findByText('987.5 g after this')).toBeOnTheScreen();
  expect(screen.getByText('€0.31')).toBeOnTheScreen();
});

it('charges labour for the hands-on time instead of the print time', async () => {
  await renderApp({
    seed: async database => {
      await seedEquipment(database);
      await updateCostSettings(database, { labourPerHour: 20 });
    },
    route: ['PrintEditor'],
  });

  await enterPrint({ grams: '1190', hours: '30' });
  await screen.findByText('sell for €814.03');
  await enterText('Hands-on time, minutes', '45');
  await pressButton('Cost €23.80, sell for €53.53');

  expect(await screen.findByLabelText('Labour, 45 min: €15.00')).toBeOnTheScreen();
});

describe('Stopped at', () => {
  async function stopPrintAt25Percent() {
    const app = await renderApp({ seed: seedEquipment, route: ['PrintEditor'] });
    await enterPrint({ grams: '200', hours: '10' });
    await pressRadio('Failed');
    await enterText('Stopped at', '2');
    await enterText('Stopped at', '25');
    return app;
  }

  it('scales the grams and the print time', async () => {
    const { database } = await stopPrintAt25Percent();

    await savePrint();

    expect(await listPrintJobs(database, {}, ALL_ROWS)).toMatchObject([
      { totalGrams: 50, durationMin: 150, outcome: 'failed' },
    ]);
  });

  it('restores the full amounts when the outcome returns to success', async () => {
    const { database } = await stopPrintAt25Percent();

    await pressRadio('Success');
    await savePrint();

    expect(await listPrintJobs(database, {}, ALL_ROWS)).toMatchObject([
      { totalGrams: 200, durationMin: 600 },
    ]);
  });
});

it('repeats a print in three taps', async () => {
  const { database } = await renderApp({ seed: seedLoggedPrint, route: ['PrintList'] });

  await pressButton(/Spiral planter/);
  await pressButton('Duplicate as new print');
  await savePrint();

  expect(await listPrintJobs(database, {}, ALL_ROWS)).toMatchObject([
    { name: 'Spiral planter', totalGrams: 50 },
    { name: 'Spiral planter', totalGrams: 50 },
  ]);
});

it('links a print started from a to-do', async () => {
  await renderApp({
    seed: async database => {
      await seedEquipment(database);
      return seedTodo(database, {
        recipient: 'Chess club',
        estimatedWeightG: 60,
        estimatedDurationMin: 45,
      });
    },
    route: todo => ['PrintEditor', { todoId: todo.id }],
  });

  await savePrint();

  expect(screen.getByText('To-do for Chess club')).toBeOnTheScreen();
});

it('fills in the settings that worked', async () => {
  await renderApp({
    seed: database => seedLoggedPrint(database, { rating: 5, nozzleC: 215 }),
    route: ['PrintEditor'],
  });

  await pressButton('Use');

  expect(screen.getByLabelText('Nozzle')).toHaveDisplayValue('215');
});

it('keeps the draft while a printer is added from the editor', async () => {
  await renderApp({ seed: seedEquipment, route: ['PrintEditor'], isPro: true });
  await enterPrint();

  await pressButton('Printer: MK4S');
  await pressButton('New printer');
  await screen.findByLabelText('Average power while printing');
  await enterText('Name', 'Voron');
  await enterText('Average power while printing', '200');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Printer: Voron' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Vase');
});

it('saves the draft that the free cap blocked once Pro is bought', async () => {
  await renderApp({
    seed: async database => {
      const equipment = await seedEquipment(database);
      await Promise.all(
        Array.from({ length: 25 }, () => seedPrintJob(database, { ...equipment, grams: 1 })),
      );
    },
    route: ['PrintEditor'],
  });
  await enterPrint();

  await pressButton('Save');
  await pressButton(/^Get Pro for/);
  await waitForPrintDetail();

  expect(screen.getByRole('heading', { name: 'Vase' })).toBeOnTheScreen();
});

it('identifies the chosen spool by brand, material and number', async () => {
  await renderApp({ seed: seedEquipment, route: ['PrintEditor'] });

  expect(await screen.findByText('Polymaker · PLA · #1')).toBeOnTheScreen();
});

it('asks to check the amounts in a duplicate of a failed print', async () => {
  await renderApp({
    seed: database => seedLoggedPrint(database, { outcome: 'failed' }),
    route: ({ printJob }) => ['PrintEditor', { duplicateOfId: printJob.id }],
  });

  expect(await screen.findByText('Check the grams and print time')).toBeOnTheScreen();
});

it('names the printer and the spool as soon as the form shows', async () => {
  await renderApp({ seed: seedEquipment, route: ['PrintEditor'] });

  await screen.findByLabelText('Name');

  expect(screen.getByRole('button', { name: 'Printer: MK4S' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Spool: Forest Green' })).toBeOnTheScreen();
});

it('asks for another spool when the chosen one was deleted elsewhere', async () => {
  const { database, seeded } = await renderApp({ seed: seedEquipment, route: ['PrintEditor'] });
  await enterPrint();
  await deleteRecord(database, 'spool', seeded.spool.id);

  await pressButton('Save');

  expect(await screen.findByText('Spool: choose one')).toBeOnTheScreen();
});
