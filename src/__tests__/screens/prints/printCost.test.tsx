import { screen } from '@testing-library/react-native';
import { updateCostSettings } from '@/database/costSettings';
import { seedMaintenance } from '../../../../test/factories';
import { enterPrint, savePrint, seedEquipment } from '../../../../test/printScreens';
import { renderApp } from '../../../../test/renderApp';

it.each([
  { currency: 'JPY', price: 9000, grams: '33.3', expectedCost: '¥300' },
  { currency: 'KRW', price: 90_000, grams: '50', expectedCost: '₩4,500' },
  { currency: 'KWD', price: 6.125, grams: '33.3', expectedCost: 'KWD 0.204' },
  { currency: 'EUR', price: 0, grams: '50', expectedCost: '€0.00' },
])(
  'prices $grams g of a spool at $price $currency as $expectedCost',
  async ({ currency, price, grams, expectedCost }) => {
    await renderApp({
      seed: async database => {
        await seedEquipment(database, { spool: { price } });
        await updateCostSettings(database, { currency });
      },
      route: ['PrintEditor'],
    });

    await enterPrint({ grams });
    await savePrint();

    expect(screen.getByLabelText(`Filament: ${expectedCost}`)).toBeOnTheScreen();
  },
);

it('leaves the cost of maintenance out of a print', async () => {
  await renderApp({
    seed: async database => {
      const { printer } = await seedEquipment(database);
      await seedMaintenance(database, { printerId: printer.id, cost: 40 });
    },
    route: ['PrintEditor'],
  });

  await enterPrint();
  await savePrint();

  expect(screen.getByLabelText('Cost: €1.00')).toBeOnTheScreen();
});
