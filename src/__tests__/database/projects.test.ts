import type { Database } from '@/database/Database';
import { getProjectDetail } from '@/database/projects/getProjectDetail';
import { listProjects, type ProjectFilter } from '@/database/projects/listProjects';
import { deleteRecord } from '@/database/records/writeRecords';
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

async function seedProjectLinks() {
  return {
    projectId: (await seedProject(database)).id,
    printer: await seedPrinter(database),
    spool: await seedSpool(database),
  };
}

it.each<[ProjectFilter, string[]]>([
  [{}, ['Market', 'Workshop', 'Cosplay']],
  [{ excludesArchived: true }, ['Market', 'Workshop']],
  [{ searchText: 'work' }, ['Workshop']],
])('lists the projects for filter %j', async (filter, expected) => {
  await seedProject(database, { name: 'Cosplay', status: 'archived' });
  await seedProject(database, { name: 'Market', status: 'active' });
  await seedProject(database, { name: 'Workshop', status: 'done' });

  const projects = await listProjects(database, filter, ALL_ROWS);

  expect(projects.map(project => project.name)).toEqual(expected);
});

it("includes failed prints in a project's total", async () => {
  const links = await seedProjectLinks();
  await seedPrintJob(database, { ...links, grams: 200 });
  await seedPrintJob(database, { ...links, grams: 350, outcome: 'failed' });

  expect(await listProjects(database, {}, ALL_ROWS)).toMatchObject([
    { printCount: 2, printCost: 11 },
  ]);
});

it("leaves deleted prints out of a project's total", async () => {
  const links = await seedProjectLinks();
  const printJob = await seedPrintJob(database, links);

  await deleteRecord(database, 'printJob', printJob.id);

  expect((await getProjectDetail(database, links.projectId))?.printTotals.printCost).toBe(0);
});

it('counts only open to-dos', async () => {
  const { id: projectId } = await seedProject(database);
  await seedTodo(database, { projectId });
  await seedTodo(database, { projectId, status: 'done' });

  expect(await listProjects(database, {}, ALL_ROWS)).toMatchObject([{ openTodoCount: 1 }]);
});

it('totals commissions against their own prints', async () => {
  const links = await seedProjectLinks();
  const { projectId } = links;
  const todo = await seedTodo(database, { projectId, agreedPrice: 30 });
  await seedTodo(database, { projectId, agreedPrice: 10, paidOn: '2027-01-05' });
  await seedPrintJob(database, { ...links, todoId: todo.id, grams: 200 });
  await seedPrintJob(database, { ...links, grams: 500 });

  const detail = await getProjectDetail(database, projectId);

  expect(detail?.commissionTotals).toMatchObject({ paidAmount: 10, unpaidAmount: 30, profit: 36 });
});
