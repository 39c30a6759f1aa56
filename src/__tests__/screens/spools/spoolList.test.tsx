import { screen } from '@testing-library/react-native';
import { seedPrintJob, seedSpool } from '../../../../test/factories';
import { seedEquipment } from '../../../../test/printScreens';
import { renderApp } from '../../../../test/renderApp';

it('lists a spool as empty after prints of 333.3, 333.3 and 333.4 g', async () => {
  await renderApp({
    seed: async database => {
      const equipment = await seedEquipment(database);
      await seedPrintJob(database, { ...equipment, grams: 333.3 });
      await seedPrintJob(database, { ...equipment, grams: 333.3 });
      await seedPrintJob(database, { ...equipment, grams: 333.4 });
    },
    route: ['SpoolList', { tab: 'empty' }],
  });

  expect(await screen.findByText('Forest Green')).toBeOnTheScreen();
});

it('shows the full spares of a low spool', async () => {
  await renderApp({
    seed: async database => {
      await seedSpool(database, { initialWeightG: 90 });
      await Promise.all([seedSpool(database), seedSpool(database), seedSpool(database)]);
    },
    route: ['SpoolList', { tab: 'low' }],
  });

  expect(await screen.findByText(/3 full spares/)).toBeOnTheScreen();
});
