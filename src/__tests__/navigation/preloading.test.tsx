import { screen } from '@testing-library/react-native';
import * as skeletonModule from '@/components/common/Skeleton';
import { seedProject, seedTodo } from '../../../test/factories';
import { seedLoggedPrint } from '../../../test/printScreens';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

async function seedLogbook(database) {
  await seedLoggedPrint(database);
  await seedProject(database, { name: 'Market stall' });
  await seedTodo(database, { title: 'Dice tower' });
}

afterEach(() => jest.restoreAllMocks());

// A screen whose first query differs from its entry in routeQueries.ts would show a skeleton.
it.each([
  ['Prints', /^1 print/],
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

it('opens a screen whose read failed, and offers Retry there', async () => {
  const { services } = await renderApp({ seed: seedLogbook, route: ['More'] });
  services.sqlDriver.shouldFail = sql => sql.includes('from "projects"');

  await pressButton(/^Projects/);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
