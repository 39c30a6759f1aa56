import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLiveRecord } from '@/database/records/readRecords';
import { getSpool } from '@/database/spools/readSpools';
import type { TodoFields } from '@/domain/records/todo';
import { createTestServices } from '../../../../test/createTestServices';
import { seedPrinter, seedPrintJob, seedSpool, seedTodo } from '../../../../test/factories';
import { FakeClock } from '../../../../test/fakes/FakeClock';
import { renderApp } from '../../../../test/renderApp';
import { pressButton } from '../../../../test/screenActions';

/** Shows a to-do of 4 pieces, each 50 g (cost 1.00) and 60 min, and its failed print if given. */
async function renderTodoDetail(fields: Partial<TodoFields> = {}, failedPrintGrams?: number) {
  const app = await renderApp({
    services: createTestServices({ clock: new FakeClock('2027-01-15T12:00:00') }),
    seed: async database => {
      const printer = await seedPrinter(database);
      const spool = await seedSpool(database);
      const estimates = { quantity: 4, estimatedWeightG: 50, estimatedDurationMin: 60 };
      const todo = await seedTodo(database, { spoolId: spool.id, ...estimates, ...fields });
      if (failedPrintGrams) {
        await seedPrintJob(database, {
          printer,
          spool,
          todoId: todo.id,
          outcome: 'failed',
          grams: failedPrintGrams,
        });
      }
      return { todoId: todo.id, spoolId: spool.id };
    },
    route: ({ todoId }) => ['TodoDetail', { todoId }],
  });
  await screen.findByRole('button', { name: 'Start print' });
  return {
    ...app,
    readTodo: () => getLiveRecord(app.database, 'todo', app.seeded.todoId),
  };
}

it('acceptance check 8: saving a started print links it and sets the to-do to printing', async () => {
  const { readTodo, database, seeded } = await renderTodoDetail({ recipient: 'Sam' });

  await pressButton('Start print');
  await pressButton('Save');

  await waitFor(async () => expect(await readTodo()).toMatchObject({ status: 'printing' }));
  expect(await database.sql.selectFrom('printJobs').selectAll().execute()).toMatchObject([
    { name: 'Dice tower', todoId: seeded.todoId },
  ]);
});

it('starts a print with the hands-on time of all pieces', async () => {
  await renderTodoDetail({ estimatedLabourDurationMin: 10 });

  await pressButton('Start print');

  expect(await screen.findByLabelText('Hands-on time, minutes')).toHaveDisplayValue('40');
});

describe('estimate', () => {
  it('shows the suggested price of all pieces', async () => {
    await renderTodoDetail();

    expect(screen.getByLabelText('Suggested price: $5.72')).toBeOnTheScreen();
  });

  it('shows the suggested price of one piece', async () => {
    await renderTodoDetail();

    expect(screen.getByText('$1.43')).toBeOnTheScreen();
  });

  it('moves no stock', async () => {
    const { database, seeded } = await renderTodoDetail();

    expect(await getSpool(database, seeded.spoolId)).toMatchObject({ remainingG: 1000 });
  });

  it('says what is missing, and offers no quote, without a spool', async () => {
    await renderTodoDetail({ spoolId: null });

    expect(screen.getByText('Choose a spool to price the filament.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share quote' })).toBeNull();
  });
});

describe('Share quote', () => {
  it("sends the price and none of the maker's costs", async () => {
    const { services } = await renderTodoDetail({ recipient: 'Chess club' });

    await pressButton('Share quote');

    expect(services.fileSharing.sharedTexts).toEqual([
      'Quote for Chess club\nDice tower × 4\nMaterial: PLA, Forest Green\nPrice: $5.72 ($1.43 each)',
    ]);
  });

  it('says so when the quote went to the clipboard', async () => {
    const { services } = await renderTodoDetail();
    services.fileSharing.result = 'copied';

    await pressButton('Share quote');

    expect(await screen.findByText(/^Quote copied/)).toBeOnTheScreen();
  });
});

describe('commission', () => {
  it('takes the suggested price as the agreed price', async () => {
    await renderTodoDetail();
    await pressButton('More actions');

    await pressButton('Agree on $5.72');

    expect(await screen.findByLabelText('Agreed price: $5.72')).toBeOnTheScreen();
  });

  it('offers the suggested price on a delivered to-do that has a recipient', async () => {
    await renderTodoDetail({ recipient: 'Chess club', status: 'delivered' }, 50);

    await pressButton('Agree on $5.72');

    expect(await screen.findByText('Unpaid')).toBeOnTheScreen();
  });

  it('opens the editor at the price field', async () => {
    await renderTodoDetail({ recipient: 'Chess club' });

    await pressButton('Enter a price');

    expect(await screen.findByLabelText('Agreed price')).toHaveProp('autoFocus', true);
  });

  it('estimates the profit before any print', async () => {
    await renderTodoDetail({ agreedPrice: 30 });

    expect(screen.getByLabelText('Estimated profit: $26.00')).toBeOnTheScreen();
  });

  it('takes a failed print off the profit', async () => {
    await renderTodoDetail({ agreedPrice: 30, status: 'delivered' }, 350);

    expect(screen.getByLabelText('Profit: $23.00')).toBeOnTheScreen();
  });

  it("records today's date when marked paid", async () => {
    const { readTodo } = await renderTodoDetail({ agreedPrice: 30 });

    fireEvent(screen.getByRole('switch', { name: 'Paid' }), 'valueChange', true);

    await waitFor(async () => expect(await readTodo()).toMatchObject({ paidOn: '2027-01-15' }));
  });
});

it('brings a deleted to-do back on Undo', async () => {
  await renderTodoDetail();
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete “Dice tower”?');
  await pressButton('Delete');
  await screen.findByText('No to-dos yet');

  await pressButton('Undo');

  expect(await screen.findByText('Dice tower × 4')).toBeOnTheScreen();
});

it('states a distant due date once', async () => {
  await renderTodoDetail({ dueDate: '2027-01-28' });

  expect(screen.getAllByText(/28 Jan/)).toHaveLength(1);
});
