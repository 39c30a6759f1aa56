import type { Database } from '@/database/Database';
import { deleteRecord } from '@/database/records/writeRecords';
import { getTodoDetail } from '@/database/todos/getTodoDetail';
import { getTodoCounts, listTodos, type TodoFilter } from '@/database/todos/listTodos';
import { ALL_ROWS } from '../../../test/database/allRows';
import { openTestDatabase } from '../../../test/database/openTestDatabase';
import {
  seedPrinter,
  seedPrintJob,
  seedProject,
  seedSpool,
  seedTodo,
} from '../../../test/factories';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function listTitles(filter: TodoFilter) {
  const todos = await listTodos(database, filter, ALL_ROWS);
  return todos.map(todo => todo.title);
}

describe('listTodos', () => {
  beforeEach(async () => {
    await seedTodo(database, { title: 'Cancelled', status: 'cancelled', agreedPrice: 99 });
    await seedTodo(database, { title: 'Undated', recipient: 'Chess club', agreedPrice: 0 });
    await seedTodo(database, { title: 'Later', dueDate: '2027-05-01', agreedPrice: 12.5 });
    await seedTodo(database, { title: 'Done', status: 'done', agreedPrice: 20 });
    await seedTodo(database, { title: 'Soon', status: 'printing', dueDate: '2027-02-01' });
    await seedTodo(database, {
      title: 'Paid',
      status: 'delivered',
      dueDate: '2027-01-01',
      agreedPrice: 5,
      paidOn: '2027-01-02',
    });
  });

  it.each([
    ['all', ['Soon', 'Later', 'Undated', 'Done', 'Paid', 'Cancelled']],
    ['open', ['Soon', 'Later', 'Undated']],
    ['unpaid', ['Later', 'Done']],
    ['printing', ['Soon']],
  ] as const)('filters and orders by status %s', async (status, expected) => {
    expect(await listTitles({ status })).toEqual(expected);
  });

  it('searches recipients', async () => {
    expect(await listTitles({ status: 'all', searchText: 'chess' })).toEqual(['Undated']);
  });

  it('counts what is open and what is owed', async () => {
    expect(await getTodoCounts(database)).toEqual({
      totalCount: 6,
      openCount: 3,
      unpaidCount: 2,
      unpaidAmount: 32.5,
    });
  });
});

it('lists a link to a deleted project as no link', async () => {
  const project = await seedProject(database);
  await seedTodo(database, { projectId: project.id });

  await deleteRecord(database, 'project', project.id);

  expect(await listTodos(database, { status: 'all' }, ALL_ROWS)).toMatchObject([
    { projectId: null, projectName: null },
  ]);
});

describe('getTodoDetail', () => {
  it('totals the linked prints, failed ones included', async () => {
    const todo = await seedTodo(database);
    const links = { printer: await seedPrinter(database), spool: await seedSpool(database) };
    await seedPrintJob(database, { ...links, todoId: todo.id, grams: 200 });
    await seedPrintJob(database, { ...links, todoId: todo.id, grams: 50, outcome: 'failed' });
    await seedPrintJob(database, { ...links, grams: 100 });

    const detail = await getTodoDetail(database, todo.id);

    expect(detail?.printTotals).toMatchObject({ printCount: 2, printCost: 5 });
  });

  it('uses the printer of the latest print', async () => {
    const todo = await seedTodo(database);
    await seedPrinter(database, { name: 'MK4S' });
    const printer = await seedPrinter(database, { name: 'A1 mini' });
    await seedPrintJob(database, { printer, spool: await seedSpool(database) });

    expect((await getTodoDetail(database, todo.id))?.printer?.name).toBe('A1 mini');
  });

  it('does not use an archived printer', async () => {
    const todo = await seedTodo(database);
    await seedPrinter(database, { archived: true });

    expect((await getTodoDetail(database, todo.id))?.printer).toBeNull();
  });

  it('returns null for a deleted to-do', async () => {
    const todo = await seedTodo(database);

    await deleteRecord(database, 'todo', todo.id);

    expect(await getTodoDetail(database, todo.id)).toBeNull();
  });
});
