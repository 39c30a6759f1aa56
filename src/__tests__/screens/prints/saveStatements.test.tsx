import { screen } from '@testing-library/react-native';
import { seedTodo } from '../../../../test/factories';
import { savePrint, seedEquipment, seedLoggedPrint } from '../../../../test/printScreens';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/screenActions';

const MAX_STATEMENT_COUNT = 15;

async function addPhoto() {
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByText('1 of 10');
}

/** Returns the statements from the Save tap to the commit. */
async function listSaveStatements({ services: { sqlDriver } }) {
  const startIndex = sqlDriver.statements.length;
  await savePrint();
  return sqlDriver.statements.slice(startIndex, sqlDriver.statements.lastIndexOf('commit') + 1);
}

it('saves a free user’s new print with a photo and a to-do within the statement budget', async () => {
  const app = await renderApp({
    seed: async database => {
      await seedEquipment(database);
      return seedTodo(database, { estimatedWeightG: 60, estimatedDurationMin: 45 });
    },
    route: todo => ['PrintEditor', { todoId: todo.id }],
  });
  await addPhoto();

  const statements = await listSaveStatements(app);

  expect(statements.length).toBeLessThanOrEqual(MAX_STATEMENT_COUNT);
});

it('saves an edit of the grams with a new photo within the statement budget', async () => {
  const app = await renderApp({
    seed: seedLoggedPrint,
    route: ({ printJob }) => ['PrintEditor', { printJobId: printJob.id }],
  });
  await enterText('Grams of Forest Green', '70');
  await addPhoto();

  const statements = await listSaveStatements(app);

  expect(statements.length).toBeLessThanOrEqual(MAX_STATEMENT_COUNT);
});
