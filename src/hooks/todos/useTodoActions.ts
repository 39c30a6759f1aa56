import { useServices } from '@/contexts/ServicesContext';
import type { Todo, TodoStatus } from '@/domain/records/todo';
import { useDeleteRecord } from '@/hooks/records/useDeleteRecord';
import { useUndoableChange } from '@/hooks/records/useUndoableChange';
import { useRunAction } from '@/hooks/useRunAction';
import { toCalendarDate } from '@/utils/formatDate';

interface TodoActions {
  setStatus: (status: TodoStatus) => void;
  setPaid: (isPaid: boolean) => void;
  setAgreedPrice: (agreedPrice: number) => void;
  deleteTodo: (onDeleted?: () => void) => void;
}

/** Returns the one-tap changes to `todo`. Each offers Undo. */
export function useTodoActions(todo: Todo): TodoActions {
  const { clock } = useServices();
  const changeField = useUndoableChange('todo');
  const runAction = useRunAction();
  const deleteRecord = useDeleteRecord();

  return {
    setStatus: status => changeField(todo, 'status', status, `Marked “${todo.title}” as ${status}`),

    setPaid: isPaid =>
      changeField(
        todo,
        'paidOn',
        isPaid ? toCalendarDate(clock.getTime()) : null,
        `Marked “${todo.title}” as ${isPaid ? 'paid' : 'unpaid'}`,
      ),

    setAgreedPrice: agreedPrice =>
      changeField(todo, 'agreedPrice', agreedPrice, 'Agreed price set'),

    deleteTodo: onDeleted =>
      runAction(async () => {
        const message = 'Any prints made for it stay in your logbook.';
        if (await deleteRecord({ type: 'todo', id: todo.id, name: todo.title, message })) {
          onDeleted?.();
        }
      }),
  };
}
