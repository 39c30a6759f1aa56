import { screen } from '@testing-library/react-native';
import * as skeletonModule from '@/components/common/Skeleton';
import * as spoolHeroModule from '@/components/spools/SpoolHero';
import { seedProject, seedTodo } from '../../../test/factories';
import { enterPrint, savePrint, seedEquipment, seedLoggedPrint } from '../../../test/printScreens';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

async function seedLogbook(database) {
  await seedLoggedPrint(database);
  await seedProject(database, { name: 'Market stall' });
  await seedTodo(database, { title: 'Dice tower' });
}

afterEach(() => jest.restoreAllMocks());

// A screen whose first query differs from its entry in routeQueries.ts would show a skeleton.
it.each([
  ['Spools', 'Forest Green'],
  ['To-dos', 'Dice tower'],
  [/^Printers/, /nozzle/],
  [/^Projects/, 'Market stall'],
  [/^Statistics/, '6 months'],
])('opens %s with its data, without a loading state', async (buttonName, expectedText) => {
  await renderApp({ seed: seedLogbook, route: ['More'] });
  const renderSkeleton = jest.spyOn(skeletonModule, 'Skeleton');

  await pressButton(buttonName);
  await screen.findByText(expectedText);

  expect(renderSkeleton).not.toHaveBeenCalled();
});

it('opens a printer’s prints with their data, without a loading state', async () => {
  await renderApp({
    seed: seedLoggedPrint,
    route: ({ printer }) => ['PrinterDetail', { printerId: printer.id }],
  });
  await screen.findByText('Spiral planter');
  const renderSkeleton = jest.spyOn(skeletonModule, 'Skeleton');

  await pressButton('Prints: 1');
  await screen.findByText(/^1 print/);

  expect(renderSkeleton).not.toHaveBeenCalled();
});

it('reopens a spool that a print has used meanwhile without showing its old stock', async () => {
  await renderApp({ seed: seedLoggedPrint, route: ['SpoolList'] });
  await pressButton(/Forest Green/);
  await pressButton('Back');
  await pressButton('Home');
  await pressButton('Log print');
  await enterPrint({ grams: '100' });
  await savePrint();
  await pressButton('Back');
  await pressButton('Spools');
  const renderHero = jest.spyOn(spoolHeroModule, 'SpoolHero');

  await pressButton(/Forest Green/);
  await screen.findByRole('button', { name: 'Edit spool' });

  expect(renderHero.mock.calls[0][0].spool.remainingG).toBe(850);
});

it('replaces the empty state of the covered Prints tab when the first print is saved', async () => {
  await renderApp({ seed: seedEquipment, route: ['SpoolList'] });
  await screen.findByText('No prints yet', INCLUDING_HIDDEN);
  await pressButton(/Forest Green/);
  await pressButton('Log print');
  await enterPrint();

  await savePrint();

  expect(await screen.findByText(/^1 print ·/, INCLUDING_HIDDEN)).toBeOnTheScreen();
});

it('opens a screen whose read failed, and offers Retry there', async () => {
  const { services } = await renderApp({ seed: seedLogbook, route: ['More'] });
  services.sqlDriver.shouldFail = sql => sql.includes('from "projects"');

  await pressButton(/^Projects/);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
