import type { TodoFields, TodoStatus } from '@/domain/records/todo';

export const OPEN_TODO_STATUSES: readonly TodoStatus[] = ['planned', 'printing'];

const NEXT_STATUSES: Partial<Record<TodoStatus, TodoStatus>> = {
  planned: 'printing',
  printing: 'done',
  done: 'delivered',
};

export function isTodoOpen({ status }: Pick<TodoFields, 'status'>): boolean {
  return OPEN_TODO_STATUSES.includes(status);
}

/** Returns null for a status that ends the to-do. */
export function getNextStatus(status: TodoStatus): TodoStatus | null {
  return NEXT_STATUSES[status] ?? null;
}
