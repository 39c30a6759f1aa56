import { sql } from 'kysely';
import type { DatabaseReader } from '@/database/Database';
import type { PageRange } from '@/database/PageRange';
import { convertRowToRecord } from '@/database/records/recordTables';
import { buildSearchCondition } from '@/database/searchCondition';
import { IS_OPEN_TODO } from '@/database/todos/listTodos';
import type { Project } from '@/domain/records/project';

export interface ProjectFilter {
  searchText?: string;
  excludesArchived?: boolean;
}

export type ProjectListItem = Project & {
  printCount: number;
  printCost: number;
  openTodoCount: number;
};

const STATUS_ORDER = sql`case status when 'active' then 0 when 'done' then 1 else 2 end`;

const PROJECT_PRINTS = sql`
  printJobs where printJobs.projectId = page.id and printJobs.deletedAt is null`;

/** Returns active projects, then done ones, then archived ones, each newest first. */
export async function listProjects(
  reader: DatabaseReader,
  { searchText = '', excludesArchived = false }: ProjectFilter,
  { offset, limit }: PageRange,
): Promise<ProjectListItem[]> {
  // The page is a subquery, so that only its projects are totalled.
  const page = reader.sql
    .selectFrom('projects')
    .selectAll()
    .select(STATUS_ORDER.as('statusOrder'))
    .where('deletedAt', 'is', null)
    .where(buildSearchCondition('projects', searchText))
    .$if(excludesArchived, query => query.where('status', '<>', 'archived'))
    .orderBy(sql`statusOrder, createdAt desc, id`)
    .limit(limit)
    .offset(offset);

  const rows = await reader.sql
    .selectFrom(page.as('page'))
    .selectAll()
    .select([
      sql<number>`(select count(*) from ${PROJECT_PRINTS})`.as('printCount'),
      sql<number>`(select total(costTotal) from ${PROJECT_PRINTS})`.as('printCost'),
      sql<number>`(select count(*) from todos indexed by todosByProject
        where todos.projectId = page.id and todos.deletedAt is null and ${IS_OPEN_TODO})`.as(
        'openTodoCount',
      ),
    ])
    .orderBy(sql`statusOrder, createdAt desc, id`)
    .execute();

  return rows.map(row => ({
    ...convertRowToRecord('project', row),
    printCount: row.printCount,
    printCost: row.printCost,
    openTodoCount: row.openTodoCount,
  }));
}
