import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { seedPrintJob } from '../../../../test/factories';
import { FakeClock } from '../../../../test/fakes/FakeClock';
import { seedEquipment } from '../../../../test/printScreens';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/screenActions';

function openList(params = {}) {
  return renderApp({
    services: createTestServices({ clock: new FakeClock('2027-01-15T12:00:00.000Z') }),
    seed: async database => {
      const equipment = await seedEquipment(database);
      await seedPrintJob(database, {
        ...equipment,
        name: 'Vase',
        startedAt: '2027-01-10T12:00:00.000Z',
      });
      await seedPrintJob(database, {
        ...equipment,
        name: 'Hook',
        grams: 12,
        outcome: 'failed',
        startedAt: '2026-12-10T12:00:00.000Z',
      });
    },
    route: ['PrintList', params],
  });
}

it('heads each month with its totals', async () => {
  await openList();

  expect(await screen.findByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
  expect(screen.getByText('1 print · 12 g')).toBeOnTheScreen();
});

it('narrows the list to an outcome', async () => {
  await openList();
  await screen.findByText('Vase');

  await pressButton('Outcome');
  await pressButton('Partial');

  expect(await screen.findByText('No prints match')).toBeOnTheScreen();
});

it('searches by name', async () => {
  await openList();
  await screen.findByText('Vase');

  await enterText('Search prints', 'hoo');

  await waitFor(() => expect(screen.queryByText('Vase')).not.toBeOnTheScreen());
  expect(screen.getByText('Hook')).toBeOnTheScreen();
});

it('removes a linked date range by its chip', async () => {
  await openList({ fromDate: '2027-01-01', toDate: '2027-01-31' });

  await pressButton('Remove filter: January');

  expect(await screen.findByText('Hook')).toBeOnTheScreen();
});

it('offers the swipe actions to a screen reader', async () => {
  await openList();

  fireEvent(await screen.findByRole('button', { name: /Vase/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });

  expect(await screen.findByText('Delete “Vase”?')).toBeOnTheScreen();
});
