import type { ReactNode } from 'react';
import { StatusPill } from '@/components/common/StatusPill';
import type { Todo } from '@/domain/records/todo';
import { getPaymentState } from '@/domain/todos/commission';
import { isTodoOpen } from '@/domain/todos/todoStatus';
import { DuePill } from './DuePill';

interface TodoPillProps {
  todo: Todo;
}

/** Shows what matters next: the due date while `todo` is open, and its payment afterwards. */
export function TodoPill({ todo }: TodoPillProps): ReactNode {
  if (isTodoOpen(todo)) {
    return todo.dueDate !== null && <DuePill dueDate={todo.dueDate} />;
  }
  switch (getPaymentState(todo)) {
    case 'paid':
      return <StatusPill tone="success" label="Paid" />;
    case 'unpaid':
      return <StatusPill tone="warning" label="Unpaid" />;
    case 'unpriced':
      return null;
  }
}
