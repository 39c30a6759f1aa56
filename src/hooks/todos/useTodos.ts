import type { UseQueryResult } from '@tanstack/react-query';
import { getTodoDetail, type TodoDetail } from '@/database/todos/getTodoDetail';
import {
  getTodoCounts,
  listTodos,
  type TodoCounts,
  type TodoFilter,
  type TodoListItem,
} from '@/database/todos/listTodos';
import { useDatabaseQuery, usePagedDatabaseQuery, type PagedQuery } from '@/hooks/useDatabaseQuery';

export function useTodoList(filter: TodoFilter): PagedQuery<TodoListItem> {
  return usePagedDatabaseQuery(['todoList', filter], (database, range) =>
    listTodos(database, filter, range),
  );
}

export function useTodoCounts(): UseQueryResult<TodoCounts> {
  return useDatabaseQuery(['todoCounts'], getTodoCounts);
}

/** Returns the first `limit` open to-dos by due date. */
export function useNextTodos(limit: number): UseQueryResult<TodoListItem[]> {
  return useDatabaseQuery(['nextTodos', limit], database =>
    listTodos(database, { status: 'open' }, { offset: 0, limit }),
  );
}

export function useTodoDetail(todoId: string): UseQueryResult<TodoDetail | null> {
  return useDatabaseQuery(['todoDetail', todoId], database => getTodoDetail(database, todoId));
}

export function useProjectTodos(projectId: string, limit: number): UseQueryResult<TodoListItem[]> {
  return useDatabaseQuery(
    ['projectTodos', projectId, limit],
    database => listTodos(database, { status: 'all', projectId }, { offset: 0, limit }),
    { keepsPreviousData: true },
  );
}
