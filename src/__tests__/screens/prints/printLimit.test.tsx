import { screen } from '@testing-library/react-native';
import { getLimitUsage } from '@/database/limits';
import { seedPrintJob } from '../../../../test/factories';
import { seedLoggedPrint } from '../../../../test/printScreens';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';

function openPrintAtLimit() {
  return renderApp({
    seed: async database => {
      const { printJob, ...equipment } = await seedLoggedPrint(database);
      await Promise.all(
        Array.from({ length: 24 }, () => seedPrintJob(database, { ...equipment, grams: 1 })),
      );
      return { printJob, equipment };
    },
    route: ({ printJob }) => ['PrintDetail', { printJobId: printJob.id }],
  });
}

it('offers Pro for a duplicate at the free cap', async () => {
  await openPrintAtLimit();

  await pressButton('Duplicate as new print');

  expect(await screen.findByRole('button', { name: /^Get Pro/ })).toBeOnTheScreen();
});

it('offers Pro for an Undo that no longer fits the free cap', async () => {
  const { database, seeded } = await openPrintAtLimit();
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete “Spiral planter”?');
  await pressButton('Delete');
  await screen.findByText('Deleted “Spiral planter”');
  await seedPrintJob(database, seeded.equipment);

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Get Pro/ })).toBeOnTheScreen();
  expect(await getLimitUsage(database)).toMatchObject({ printJob: 25 });
});
