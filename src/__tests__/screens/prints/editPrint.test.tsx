import { screen } from '@testing-library/react-native';
import { updatePrintJob } from '@/database/printJobs/writePrintJobs';
import { getLiveRecord } from '@/database/records/readRecords';
import { deleteRecord, updateRecord } from '@/database/records/writeRecords';
import {
  getRemainingGrams,
  savePrint,
  seedLoggedPrint,
  waitForPrintDetail,
} from '../../../../test/printScreens';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton, pressRadio } from '../../../../test/screenActions';

function openEditor(seed = seedLoggedPrint) {
  return renderApp({ seed, route: ({ printJob }) => ['PrintEditor', { printJobId: printJob.id }] });
}

async function seedPriceChange(database) {
  const logged = await seedLoggedPrint(database);
  await updateRecord(database, 'spool', logged.spool.id, { price: 30 });
  return logged;
}

it('reverses the old usage and applies the new one', async () => {
  const { database, seeded } = await openEditor();

  await enterText('Grams of Forest Green', '80');
  await savePrint();

  expect(await getRemainingGrams(database, seeded.spool.id)).toBe(920);
});

it('keeps the cost of a print when the price of its spool changes', async () => {
  await renderApp({
    seed: seedPriceChange,
    route: ({ printJob }) => ['PrintDetail', { printJobId: printJob.id }],
  });

  expect(await screen.findByLabelText('Cost: €1.00')).toBeOnTheScreen();
});

it.each([
  ['Use today’s prices', 'Cost: €1.50'],
  ['Keep original prices', 'Cost: €1.00'],
])('after a price change, "%s" gives "%s"', async (choice, expectedLabel) => {
  await openEditor(seedPriceChange);
  await pressRadio('5 stars');

  await pressButton('Save');
  await pressButton(choice);
  await waitForPrintDetail();

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('prices a deleted spool from the print’s own copy', async () => {
  await openEditor(async database => {
    const logged = await seedLoggedPrint(database);
    await deleteRecord(database, 'spool', logged.spool.id);
    return logged;
  });

  await enterText('Grams of Forest Green', '100');
  await savePrint();

  expect(await screen.findByLabelText('Cost: €2.00')).toBeOnTheScreen();
});

it('keeps a change that arrived while the editor was open', async () => {
  const { database, seeded } = await openEditor();
  await pressRadio('5 stars');
  await updatePrintJob(database, seeded.printJob.id, {
    name: 'Renamed elsewhere',
    durationMin: 90,
  });

  await savePrint();

  expect(await getLiveRecord(database, 'printJob', seeded.printJob.id)).toMatchObject({
    name: 'Renamed elsewhere',
    durationMin: 90,
    rating: 5,
  });
});

it('drops the failure note of a print that is changed to a success', async () => {
  const { database, seeded } = await openEditor(seedDatabase =>
    seedLoggedPrint(seedDatabase, { outcome: 'failed', failureNote: 'Warped' }),
  );

  await pressRadio('Success');
  await savePrint();

  expect(await getLiveRecord(database, 'printJob', seeded.printJob.id)).toMatchObject({
    failureNote: null,
  });
});

it.each(['printer', 'spool'])('edits a print whose %s is archived', async type => {
  const { database, seeded } = await openEditor(async seedDatabase => {
    const logged = await seedLoggedPrint(seedDatabase);
    await updateRecord(seedDatabase, type, logged[type].id, { archived: true });
    return logged;
  });

  await enterText('Grams of Forest Green', '80');
  await savePrint();

  expect(await getRemainingGrams(database, seeded.spool.id)).toBe(920);
});

it('brings back a print that was deleted elsewhere while its editor was open', async () => {
  const { database, seeded } = await openEditor();
  await enterText('Grams of Forest Green', '80');
  await deleteRecord(database, 'printJob', seeded.printJob.id);

  await savePrint();

  expect(await getRemainingGrams(database, seeded.spool.id)).toBe(920);
});
