import { screen, waitFor } from '@testing-library/react-native';
import { getLiveRecord } from '@/database/records/readRecords';
import { updateRecord } from '@/database/records/writeRecords';
import { seedPrinter, seedSpool, seedTodo } from '../../../../test/factories';
import { createInMemoryFile } from '../../../../test/files/createInMemoryFile';
import { buildPrusaGcode } from '../../../../test/files/slicerFiles';
import { pressButton } from '../../../../test/printScreens';
import { renderApp } from '../../../../test/renderApp';

async function renderNewTodoEditor() {
  const app = await renderApp({
    seed: async database => {
      await seedPrinter(database);
      await seedSpool(database);
    },
    route: ['TodoEditor'],
  });
  await screen.findByLabelText('Title');
  app.services.filePicker.file = createInMemoryFile('Wall hook.gcode', buildPrusaGcode());
  return {
    ...app,
    enterText: (label: string, text: string) => app.user.paste(screen.getByLabelText(label), text),
  };
}

it('saves a to-do that has only a title', async () => {
  const { enterText } = await renderNewTodoEditor();
  await enterText('Title', 'Dice tower');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Dice tower' })).toBeOnTheScreen();
});

it.each([
  ['0', 'Enter 1 to 9999'],
  ['1.5', 'Use a whole number'],
])('refuses a quantity of %s', async (quantity, expected) => {
  const { enterText } = await renderNewTodoEditor();

  await enterText('Quantity', quantity);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('asks for the price when a payment date is chosen', async () => {
  await renderNewTodoEditor();

  await pressButton('Paid on: None');
  await pressButton('Today');

  expect(await screen.findByText('Enter the price that was paid')).toBeOnTheScreen();
});

it('fills the title, estimates and spool from a slicer file', async () => {
  await renderNewTodoEditor();

  await pressButton('Fill from slicer file');

  expect(await screen.findByRole('button', { name: /^Spool: Forest Green/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wall hook');
  expect(screen.getByLabelText('Filament')).toHaveDisplayValue('12.5');
  expect(screen.getByLabelText('Print time, minutes')).toHaveDisplayValue('30');
});

it('shows the live cost and price of all pieces', async () => {
  const { enterText } = await renderNewTodoEditor();
  await pressButton('Fill from slicer file');

  await enterText('Quantity', '8');

  expect(await screen.findByText('$2.00')).toBeOnTheScreen();
  expect(screen.getByText('sell for $2.86')).toBeOnTheScreen();
});

it('keeps the draft while a project is added from the editor', async () => {
  const { user, enterText } = await renderNewTodoEditor();
  await enterText('Title', 'Dice tower');
  await pressButton('Project: None');
  await pressButton('New project');
  await user.paste(await screen.findByLabelText('Name'), 'Club night');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Project: Club night' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dice tower');
});

it('keeps a change that was synced while the editor was open', async () => {
  const { user, database, seeded } = await renderApp({
    seed: seedTodo,
    route: todo => ['TodoEditor', { todoId: todo.id }],
  });
  await user.paste(await screen.findByLabelText('Recipient'), 'Chess club');
  await updateRecord(database, 'todo', seeded.id, { status: 'done' });

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(async () =>
    expect(await getLiveRecord(database, 'todo', seeded.id)).toMatchObject({
      recipient: 'Chess club',
      status: 'done',
    }),
  );
});
