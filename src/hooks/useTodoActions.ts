import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { updateRecord } from '@/database/records/writeRecords';
import type { Todo, TodoFields, TodoStatus } from '@/domain/records/todo';
import { toCalendarDate } from '@/utils/formatDate';
import { useDeleteRecord } from './useDeleteRecord';
import { useHaptics } from './useHaptics';
import { useRunAction } from './useRunAction';

interface TodoActions {
  setStatus: (status: TodoStatus) => void;
  setPaid: (isPaid: boolean) => void;
  setAgreedPrice: (agreedPrice: number) => void;
  deleteTodo: (onDeleted?: () => void) => void;
}

/** Returns the one-tap changes to `todo`. Each offers Undo. */
export function useTodoActions(todo: Todo): TodoActions {
  const database = useDatabase();
  const { clock } = useServices();
  const { showToast } = useToast();
  const { playFeedback } = useHaptics();
  const runAction = useRunAction();
  const deleteRecord = useDeleteRecord();

  function changeField<Field extends keyof TodoFields>(
    field: Field,
    value: TodoFields[Field],
    message: string,
  ): void {
    const writeValue = (fieldValue: TodoFields[Field]): Promise<Todo> =>
      updateRecord(database, 'todo', todo.id, { [field]: fieldValue });

    runAction(async () => {
      await writeValue(value);
      playFeedback('success');
      const undoChange = (): void => runAction(() => writeValue(todo[field]));
      showToast({ message, action: { label: 'Undo', onPress: undoChange } });
    });
  }

  return {
    setStatus: status => changeField('status', status, `Marked “${todo.title}” as ${status}`),

    setPaid: isPaid =>
      changeField(
        'paidOn',
        isPaid ? toCalendarDate(clock.getTime()) : null,
        `Marked “${todo.title}” as ${isPaid ? 'paid' : 'unpaid'}`,
      ),

    setAgreedPrice: agreedPrice => changeField('agreedPrice', agreedPrice, 'Agreed price set'),

    deleteTodo: onDeleted =>
      runAction(async () => {
        const message = 'Any prints made for it stay in your logbook.';
        if (await deleteRecord({ type: 'todo', id: todo.id, name: todo.title, message })) {
          onDeleted?.();
        }
      }),
  };
}
