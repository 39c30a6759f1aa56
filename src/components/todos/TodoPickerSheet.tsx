import type { ReactNode } from 'react';
import type { PickerOption } from '@/components/common/PickerSheet';
import type { RecordPickerProps } from '@/components/common/RecordPickerProps';
import { RecordPickerSheet } from '@/components/common/RecordPickerSheet';
import { listTodos, type TodoListItem } from '@/database/todos/listTodos';
import { formatRecipient, formatTodoTitle } from '@/domain/todos/todoLabel';
import { joinDetails } from '@/utils/formatText';
import { TODO_STATUS_APPEARANCES } from './todoStatusAppearances';
import { TodoStatusIcon } from './TodoStatusIcon';

function buildTodoOption(todo: TodoListItem): PickerOption {
  const { label: statusLabel } = TODO_STATUS_APPEARANCES[todo.status];
  return {
    value: todo.id,
    label: formatTodoTitle(todo),
    description: joinDetails([statusLabel, formatRecipient(todo), todo.projectName]),
    renderLeading: () => <TodoStatusIcon status={todo.status} />,
  };
}

/** Lists finished to-dos too, after the open ones, since a print can be logged after delivery. */
export function TodoPickerSheet(props: RecordPickerProps<TodoListItem>): ReactNode {
  return (
    <RecordPickerSheet
      {...props}
      recordName="to-do"
      readPage={(reader, searchText, range) =>
        listTodos(reader, { status: 'all', searchText }, range)
      }
      buildOption={buildTodoOption}
    />
  );
}
