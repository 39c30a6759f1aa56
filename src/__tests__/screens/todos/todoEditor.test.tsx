import { screen, waitFor } from '@testing-library/react-native';
import { getLiveRecord } from '@/database/records/readRecords';
import { updateRecord } from '@/database/records/writeRecords';
import { seedPrinter, seedSpool, seedTodo } from '../../../../test/factories';
import { createInMemoryFile } from '../../../../test/files/createInMemoryFile';
import { buildPrusaGcode } from '../../../../test/files/slicerFiles';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/screenActions';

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
  await renderNewTodoEditor();
  await enterText('Title', 'Dice tower');

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Dice tower' })).toBeOnTheScreen();
});

it.each([
  ['0', 'Enter 1 to 9999'],
  ['1.5', 'Use a whole number'],
])('refuses a quantity of %s', async (quantity, expected) => {
  await renderNewTodoEditor();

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
  await renderNewTodoEditor();
  await pressButton('Fill from slicer file');

  await enterText('Quantity', '8');

  expect(await screen.findByText('$2.00')).toBeOnTheScreen();
  expect(screen.getByText('sell for $2.86')).toBeOnTheScreen();
});

it('keeps the draft while a project is added from the editor', async () => {
  await renderNewTodoEditor();
  await enterText('Title', 'Dice tower');
  await pressButton('Project: None');
  await pressButton('New project');
  await enterText('Name', 'Club night');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Project: Club night' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dice tower');
});

it('keeps a change that was synced while the editor was open', async () => {
  const { database, seeded } = await renderApp({
    seed: seedTodo,
    route: todo => ['TodoEditor', { todoId: todo.id }],
  });
  await enterText('Recipient', 'Chess club');
  await updateRecord(database, 'todo', seeded.id, { status: 'done' });

  await pressButton('Save');

  await waitFor(async () =>
    expect(await getLiveRecord(database, 'todo', seeded.id)).toMatchObject({
      recipient: 'Chess club',
      status: 'done',
    }),
  );
});
