import type { UseQueryResult } from '@tanstack/react-query';
import { getTodoDetail, type TodoDetail } from '@/database/todos/getTodoDetail';
import {
  getTodoCounts,
  listTodos,
  type TodoCounts,
  type TodoFilter,
  type TodoListItem,
} from '@/database/todos/listTodos';
import type { PagedQueryDefinition, QueryDefinition } from '@/hooks/queryOptions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function defineTodoListQuery(filter: TodoFilter): PagedQueryDefinition<TodoListItem> {
  return {
    key: ['todoList', filter],
    readPage: (database, range) => listTodos(database, filter, range),
  };
}

export function defineTodoCountsQuery(): QueryDefinition<TodoCounts> {
  return { key: ['todoCounts'], read: getTodoCounts };
}

/** Returns the first `limit` open to-dos by due date. */
export function useNextTodos(limit: number): UseQueryResult<TodoListItem[]> {
  return useDatabaseQuery({
    key: ['nextTodos', limit],
    read: database => listTodos(database, { status: 'open' }, { offset: 0, limit }),
  });
}

export function defineTodoDetailQuery(todoId: string): QueryDefinition<TodoDetail | null> {
  return { key: ['todoDetail', todoId], read: database => getTodoDetail(database, todoId) };
}

export function useProjectTodos(projectId: string, limit: number): UseQueryResult<TodoListItem[]> {
  return useDatabaseQuery(
    {
      key: ['projectTodos', projectId, limit],
      read: database => listTodos(database, { status: 'all', projectId }, { offset: 0, limit }),
    },
    { keepsPreviousData: true },
  );
}
