import { screen, waitFor } from '@testing-library/react-native';
import { adjustSpoolWeight } from '@/database/spools/writeSpools';
import { createTestServices } from '../../../../test/createTestServices';
import { seedPrintJob, seedSpool } from '../../../../test/factories';
import { FakeClock } from '../../../../test/fakes/FakeClock';
import {
  enterPrint,
  getRemainingGrams,
  savePrint,
  seedEquipment,
  seedLoggedPrint,
  waitForPrintDetail,
} from '../../../../test/printScreens';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton, pressRadio } from '../../../../test/screenActions';

async function startDelete(seed) {
  const app = await renderApp({
    seed,
    route: ({ printJob }) => ['PrintDetail', { printJobId: printJob.id }],
  });
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete “Spiral planter”?');
  return app;
}

describe('deleting a print', () => {
  it('acceptance check 4: deleting a 50 g print returns the spool to 1000 g', async () => {
    await startDelete(seedLoggedPrint);

    await pressButton('Delete');
    await screen.findByText('No prints yet');
    await pressButton(/^Spools/);

    expect(await screen.findByText('1000 g')).toBeOnTheScreen();
  });

  it('says what returns to stock', async () => {
    await startDelete(seedLoggedPrint);

    expect(screen.getByText('50 g goes back to Forest Green.')).toBeOnTheScreen();
  });

  it('takes the grams again on Undo', async () => {
    const { database, seeded } = await startDelete(seedLoggedPrint);
    await pressButton('Delete');

    await pressButton('Undo');

    await waitFor(async () => expect(await getRemainingGrams(database, seeded.spool.id)).toBe(950));
  });

  it.each([
    ['Delete and keep the weight', 880],
    ['Delete and return the grams', 980],
  ])('after a weigh-in, "%s" leaves %d g', async (choice, expectedG) => {
    const { database, seeded } = await startDelete(async seedDatabase => {
      const logged = await seedLoggedPrint(seedDatabase, { grams: 100 });
      await adjustSpoolWeight(seedDatabase, logged.spool.id, {
        remainingG: 880,
        reason: 'weighed',
      });
      return logged;
    });

    await pressButton(choice);
    await screen.findByText('Deleted “Spiral planter”');

    expect(await getRemainingGrams(database, seeded.spool.id)).toBe(expectedG);
  });
});

describe('a print of 200 g from a spool with 50 g', () => {
  async function saveOverStock() {
    const app = await renderApp({
      seed: async database => ({
        ...(await seedEquipment(database, { spool: { initialWeightG: 50 } })),
        otherSpool: await seedSpool(database, { colorName: 'Cobalt', price: 30 }),
      }),
      route: ({ spool }) => ['PrintEditor', { spoolId: spool.id }],
    });
    await enterPrint({ grams: '200' });
    await pressButton('Save');
    return app;
  }

  it('can set the spool to 0 g', async () => {
    const { database, seeded } = await saveOverStock();

    await pressButton('Save and set the spool to 0 g');
    await waitForPrintDetail();

    expect(await getRemainingGrams(database, seeded.spool.id)).toBe(0);
  });

  it('can be corrected before anything is deducted', async () => {
    const { database, seeded } = await saveOverStock();

    await pressButton('Fix the grams');
    await enterText('Grams of Forest Green', '20');
    await savePrint();

    expect(await getRemainingGrams(database, seeded.spool.id)).toBe(30);
  });

  it('can take the rest from another spool', async () => {
    const { database, seeded } = await saveOverStock();

    await pressButton('Take the rest from another spool');
    await pressButton(/Cobalt/);
    await savePrint();

    expect(screen.getByLabelText('Cost: €5.50')).toBeOnTheScreen();
    expect(await getRemainingGrams(database, seeded.spool.id)).toBe(0);
    expect(await getRemainingGrams(database, seeded.otherSpool.id)).toBe(850);
  });
});

it('does not ask about stock again when an edit keeps the grams of an overdrawn spool', async () => {
  await renderApp({
    seed: async database =>
      seedPrintJob(database, await seedEquipment(database, { spool: { initialWeightG: 30 } })),
    route: printJob => ['PrintEditor', { printJobId: printJob.id }],
  });

  await pressRadio('4 stars');
  await savePrint();

  expect(screen.getByLabelText('4 of 5 stars')).toBeOnTheScreen();
});

it.each([
  ['Keep the weight', 880],
  ['Apply the grams anyway', 780],
])(
  'for a print that ended before the last weigh-in, "%s" leaves %d g',
  async (choice, expectedG) => {
    const clock = new FakeClock('2027-01-15T12:00:00.000Z');
    const { database, seeded } = await renderApp({
      services: createTestServices({ clock }),
      seed: async seedDatabase => {
        const equipment = await seedEquipment(seedDatabase);
        await adjustSpoolWeight(seedDatabase, equipment.spool.id, {
          remainingG: 880,
          reason: 'weighed',
        });
        clock.setTime('2027-01-14T12:00:00.000Z');
        return equipment;
      },
      route: ['PrintEditor'],
    });
    await enterPrint({ grams: '100' });

    await pressButton('Save');
    await pressButton(choice);
    await waitForPrintDetail();

    expect(await getRemainingGrams(database, seeded.spool.id)).toBe(expectedG);
  },
);
