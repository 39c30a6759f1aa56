import type { TodoFields, TodoStatus } from '@/domain/records/todo';
import { DAYS_PER_WEEK, MS_PER_DAY } from '@/utils/units';
import { isTodoOpen } from './todoStatus';

export type DueGroup = 'overdue' | 'today' | 'tomorrow' | 'withinWeek' | 'later' | 'undated';

/** An open to-do is grouped by its due date, and any other by its status. */
export type TodoGroup = DueGroup | TodoStatus;

/** `dueDate` and `today` are `YYYY-MM-DD`. Both parse as UTC, so no time zone shifts the result. */
export function countDaysUntil(dueDate: string, today: string): number {
  return (Date.parse(dueDate) - Date.parse(today)) / MS_PER_DAY;
}

function getDueGroup(dueDate: string | null, today: string): DueGroup {
  if (dueDate === null) {
    return 'undated';
  }
  const dayCount = countDaysUntil(dueDate, today);
  if (dayCount < 0) {
    return 'overdue';
  }
  if (dayCount <= 1) {
    return dayCount === 0 ? 'today' : 'tomorrow';
  }
  return dayCount <= DAYS_PER_WEEK ? 'withinWeek' : 'later';
}

export function getTodoGroup(
  todo: Pick<TodoFields, 'status' | 'dueDate'>,
  today: string,
): TodoGroup {
  return isTodoOpen(todo) ? getDueGroup(todo.dueDate, today) : todo.status;
}
