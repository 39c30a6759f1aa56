import type { ReactNode } from 'react';
import { StatusPill } from '@/components/common/StatusPill';
import { getPaymentState } from '@/domain/todos/commission';
import type { Todo } from '@/domain/records/todo';
import { isTodoOpen } from '@/domain/todos/todoStatus';
import { DuePill } from './DuePill';

/** Shows what matters next: the due date while `todo` is open, and its payment afterwards. */
export function TodoPill({ todo }: { todo: Todo }): ReactNode {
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
