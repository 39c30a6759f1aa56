import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { seedTodo } from '../../../../test/factories';
import { FakeClock } from '../../../../test/fakes/FakeClock';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, pressRadio } from '../../../../test/screenActions';

async function renderTodoList() {
  const app = await renderApp({
    services: createTestServices({ clock: new FakeClock('2027-01-15T12:00:00') }),
    seed: async database => {
      await seedTodo(database, { title: 'Wall hook' });
      await seedTodo(database, {
        title: 'Dice tower',
        dueDate: '2027-01-15',
        recipient: 'Chess club',
      });
      await seedTodo(database, { title: 'Bike mount', dueDate: '2027-01-13' });
      await seedTodo(database, {
        title: 'Lamp shade',
        status: 'delivered',
        recipient: 'Bookshop',
        agreedPrice: 35,
      });
    },
    route: ['TodoList'],
  });
  await screen.findByText('Dice tower');
  return app;
}

it('groups the open to-dos by due date', async () => {
  await renderTodoList();

  const headings = screen.getAllByRole('heading').map(heading => heading.props.children);

  expect(headings).toEqual(['To-dos', 'Overdue', 'Today', 'No due date']);
});

it('says how late a to-do is', async () => {
  await renderTodoList();

  expect(screen.getByText('2 days late')).toBeOnTheScreen();
});

it('searches recipients', async () => {
  const { user } = await renderTodoList();

  await user.paste(screen.getByRole('searchbox'), 'chess');

  await waitFor(() => expect(screen.queryByText('Wall hook')).toBeNull());
  expect(screen.getByText('Dice tower')).toBeOnTheScreen();
});

it('widens a search without results to finished to-dos', async () => {
  const { user } = await renderTodoList();
  await user.paste(screen.getByRole('searchbox'), 'bookshop');

  await pressButton('Search all to-dos');

  expect(await screen.findByText('Lamp shade')).toBeOnTheScreen();
});

it('totals what is unpaid', async () => {
  await renderTodoList();

  await pressRadio('Unpaid 1');

  expect(await screen.findByText('$35.00 still to be paid')).toBeOnTheScreen();
});

it('filters by one status', async () => {
  await renderTodoList();
  await pressButton('Status filter: Any');

  await pressButton('Delivered');

  expect(await screen.findByText('Lamp shade')).toBeOnTheScreen();
  expect(screen.queryByText('Dice tower')).toBeNull();
});

it('changes a status from the row', async () => {
  await renderTodoList();
  await pressButton('Status of Dice tower: Planned');

  await pressButton('Printing');

  expect(
    await screen.findByRole('button', { name: 'Status of Dice tower: Printing' }),
  ).toBeOnTheScreen();
});

it('brings a to-do that was marked done back on Undo', async () => {
  await renderTodoList();
  await pressButton('Status of Dice tower: Planned');
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByText('Dice tower')).toBeNull());

  await pressButton('Undo');

  expect(
    await screen.findByRole('button', { name: 'Status of Dice tower: Planned' }),
  ).toBeOnTheScreen();
});

it("marks a delivered commission as paid from the row's actions", async () => {
  await renderTodoList();
  await pressRadio('Unpaid 1');
  fireEvent(await screen.findByText('Lamp shade'), 'longPress');

  await pressButton('Mark paid');

  expect(await screen.findByText('Nothing unpaid')).toBeOnTheScreen();
});

it('offers Pro at the free cap of 10 to-dos', async () => {
  await renderApp({
    seed: database => Promise.all(Array.from({ length: 10 }, () => seedTodo(database))),
    route: ['TodoList'],
  });

  await pressButton('Add to-do');

  expect(await screen.findByText('Upgrade to Pro')).toBeOnTheScreen();
});
