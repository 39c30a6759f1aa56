import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { seedTodo } from '../../../../test/factories';
import { FakeClock } from '../../../../test/fakes/FakeClock';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, pressRadio } from '../../../../test/screenActions';

async function openCalendar(dueDate: string | null) {
  await renderApp({
    services: createTestServices({ clock: new FakeClock('2027-03-15T12:00:00.000Z') }),
    seed: database => seedTodo(database, { dueDate }),
    route: todo => ['TodoEditor', { todoId: todo.id }],
  });
  await pressButton(/^Due date/);
}

it('opens on the current month when there is no date', async () => {
  await openCalendar(null);

  expect(screen.getByText('March 2027')).toBeOnTheScreen();
});

it('marks the stored day', async () => {
  await openCalendar('2026-11-02');

  expect(screen.getByRole('radio', { checked: true, name: /2026/ })).toHaveAccessibleName(
    'Monday 2 November 2026',
  );
});

it('goes from 31 January to a day of February', async () => {
  await openCalendar('2027-01-31');

  await pressButton('Next month');
  await pressRadio('Sunday 28 February 2027');

  expect(screen.getByRole('button', { name: 'Due date: 28 Feb 2027' })).toBeOnTheScreen();
});

it('goes back from January into the previous year', async () => {
  await openCalendar('2027-01-31');

  await pressButton('Previous month');

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

it('still offers the current year after an early one was chosen', async () => {
  await openCalendar(null);
  await pressButton(/change year$/);
  await pressRadio('2013');

  await pressButton(/change year$/);

  expect(screen.getByRole('radio', { name: '2027' })).toBeOnTheScreen();
});

it('names today for a screen reader', async () => {
  await openCalendar(null);

  expect(screen.getByRole('radio', { name: 'Monday 15 March 2027, today' })).toBeOnTheScreen();
});

it('offers 29 February after a change to a leap year', async () => {
  await openCalendar('2027-02-10');

  await pressButton('February 2027, change year');
  await pressRadio('2028');

  expect(screen.getByRole('radio', { name: 'Tuesday 29 February 2028' })).toBeOnTheScreen();
});
