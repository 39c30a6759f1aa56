import type { CardListSection } from '@/components/common/CardList';
import type { TodoListItem } from '@/database/todos/listTodos';
import { getTodoGroup, type TodoGroup } from '@/domain/todos/todoGroup';
import { groupBy } from '@/utils/collections';

const GROUP_TITLES: Record<TodoGroup, string> = {
  overdue: 'Overdue',
  today: 'Today',
  tomorrow: 'Tomorrow',
  withinWeek: 'Next 7 days',
  later: 'Later',
  undated: 'No due date',
  planned: 'Planned',
  printing: 'Printing',
  done: 'Done',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export function buildTodoSections(
  todos: readonly TodoListItem[],
  today: string,
): CardListSection<TodoListItem>[] {
  const todosByGroup = groupBy(todos, todo => getTodoGroup(todo, today));
  return [...todosByGroup].map(([group, items]) => ({
    key: group,
    title: GROUP_TITLES[group],
    items,
  }));
}
