import { screen } from '@testing-library/react-native';
import { adjustSpoolWeight } from '@/database/spools/writeSpools';
import { seedPrintJob, seedTodo } from '../../../../test/factories';
import { seedEquipment, seedLoggedPrint, waitForPrintDetail } from '../../../../test/printScreens';
import { renderApp } from '../../../../test/renderApp';
import { enterText, pressButton } from '../../../../test/screenActions';

const MAX_STATEMENT_COUNT = 15;

async function addPhoto() {
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByText('1 of 10');
}

/** Returns the statements from the tap on `buttonName` to the commit. */
async function listSaveStatements({ services: { sqlDriver } }, buttonName = 'Save') {
  const startIndex = sqlDriver.statements.length;
  await pressButton(buttonName);
  await waitForPrintDetail();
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

describe('an edit of the grams with a new photo and a planned to-do', () => {
  async function editPrint(seed) {
    const app = await renderApp({
      seed: async database => {
        await seedTodo(database, { title: 'Dice tower' });
        return seed(database);
      },
      route: printJob => ['PrintEditor', { printJobId: printJob.id }],
    });
    await enterText('Grams of Forest Green', '70');
    await addPhoto();
    await pressButton('To-do: None');
    await pressButton(/^Dice tower/);
    return app;
  }

  it('stays within the statement budget when it also checks a nearly empty spool', async () => {
    const app = await editPrint(async database =>
      seedPrintJob(database, await seedEquipment(database, { spool: { initialWeightG: 80 } })),
    );

    const statements = await listSaveStatements(app);

    expect(statements.length).toBeLessThanOrEqual(MAX_STATEMENT_COUNT);
  });

  it('stays within the statement budget when it keeps the weight of a later weigh-in', async () => {
    const app = await editPrint(async database => {
      const { spool, printJob } = await seedLoggedPrint(database, {
        startedAt: '2025-01-10T09:00:00.000Z',
      });
      await adjustSpoolWeight(database, spool.id, { remainingG: 880, reason: 'weighed' });
      return printJob;
    });
    await pressButton('Save');
    await screen.findByText('Weighed since this print');

    const statements = await listSaveStatements(app, 'Keep the weight');

    expect(statements.length).toBeLessThanOrEqual(MAX_STATEMENT_COUNT);
  });
});
