import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { DatabaseReader } from '@/database/Database';
import { buildLiveCount } from '@/database/limits';
import type { PageRange } from '@/database/PageRange';
import { convertRowToRecord } from '@/database/records/recordTables';
import { buildSearchCondition } from '@/database/searchCondition';
import type { Todo, TodoStatus } from '@/domain/records/todo';
import { OPEN_TODO_STATUSES } from '@/domain/todos/todoStatus';

/** `open` is planned or printing. */
export type TodoStatusFilter = 'all' | 'open' | 'unpaid' | TodoStatus;

export const DEFAULT_TODO_STATUS_FILTER: TodoStatusFilter = 'open';

export interface TodoFilter {
  status: TodoStatusFilter;
  searchText?: string;
  projectId?: string;
}

/** `projectId` is null once the project is deleted. */
export type TodoListItem = Todo & { projectName: string | null };

export interface TodoCounts {
  totalCount: number;
  openCount: number;
  unpaidCount: number;
  unpaidAmount: number;
}

export const IS_OPEN_TODO = sql<SqlBool>`todos.status in (${sql.join(
  OPEN_TODO_STATUSES.map(status => sql.lit(status)),
)})`;

/** The SQL form of `getPaymentState(todo) === 'unpaid'`. */
const IS_UNPAID = sql<SqlBool>`
  (todos.agreedPrice > 0 and todos.paidOn is null and todos.status <> 'cancelled')`;

/** Open to-dos by due date, undated ones last; then the others by status, latest first. */
const LIST_ORDER = sql`
  case todos.status when 'done' then 1 when 'delivered' then 2 when 'cancelled' then 3 else 0 end,
  case when ${IS_OPEN_TODO} then coalesce(todos.dueDate, '9999') || todos.createdAt end,
  coalesce(todos.dueDate, todos.createdAt) desc,
  todos.id`;

function buildStatusCondition(status: TodoStatusFilter): RawBuilder<SqlBool> {
  switch (status) {
    case 'all':
      return sql`1`;
    case 'open':
      return IS_OPEN_TODO;
    case 'unpaid':
      return IS_UNPAID;
    default:
      return sql`todos.status = ${status}`;
  }
}

export async function listTodos(
  reader: DatabaseReader,
  { status, searchText = '', projectId }: TodoFilter,
  { offset, limit }: PageRange,
): Promise<TodoListItem[]> {
  const rows = await reader.sql
    .selectFrom('todos')
    .leftJoin('projects', join =>
      join.onRef('projects.id', '=', 'todos.projectId').on('projects.deletedAt', 'is', null),
    )
    .selectAll('todos')
    .select('projects.name as projectName')
    .where('todos.deletedAt', 'is', null)
    .where(buildStatusCondition(status))
    .where(buildSearchCondition('todos', searchText))
    .$call(query => (projectId ? query.where('todos.projectId', '=', projectId) : query))
    .orderBy(LIST_ORDER)
    .limit(limit)
    .offset(offset)
    .execute();

  return rows.map(row => ({
    ...convertRowToRecord('todo', row),
    projectId: row.projectName === null ? null : row.projectId,
    projectName: row.projectName,
  }));
}

export function getTodoCounts(reader: DatabaseReader): Promise<TodoCounts> {
  const openCount = sql<number>`(
    select count(*) from todos where deletedAt is null and ${IS_OPEN_TODO})`;
  return reader.sql
    .selectFrom('todos')
    .select([
      buildLiveCount('todo').as('totalCount'),
      openCount.as('openCount'),
      sql<number>`count(*)`.as('unpaidCount'),
      sql<number>`total(agreedPrice)`.as('unpaidAmount'),
    ])
    .where('deletedAt', 'is', null)
    .where(IS_UNPAID)
    .executeTakeFirstOrThrow();
}
