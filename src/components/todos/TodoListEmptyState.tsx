import Banknote from 'lucide-react-native/icons/banknote';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { TodoStatusFilter } from '@/database/todos/listTodos';

interface TodoListEmptyStateProps {
  hasTodos: boolean;
  filter: TodoStatusFilter;
  isSearching: boolean;
  onAdd: () => void;
  onShowAll: () => void;
  onClearSearch: () => void;
}

export function TodoListEmptyState(props: TodoListEmptyStateProps): ReactNode {
  const { hasTodos, filter, isSearching, onAdd, onShowAll, onClearSearch } = props;
  const addButton = <Button label="Add a to-do" icon={Plus} onPress={onAdd} />;
  const showAllButton = <Button variant="secondary" label="Show all to-dos" onPress={onShowAll} />;

  if (!hasTodos) {
    return (
      <EmptyState
        icon={ListChecks}
        title="No to-dos yet"
        message="Note what to print, who it’s for and when it’s due. Add estimates to get a price."
      >
        {addButton}
      </EmptyState>
    );
  }
  if (isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No to-dos match"
        message="Search by title, recipient or model."
      >
        {filter !== 'all' && <Button label="Search all to-dos" onPress={onShowAll} />}
        <Button variant="secondary" label="Clear search" onPress={onClearSearch} />
      </EmptyState>
    );
  }
  if (filter === 'open') {
    return (
      <EmptyState
        icon={ListChecks}
        tone="success"
        title="All caught up"
        message="Nothing is waiting to be printed."
      >
        {addButton}
        {showAllButton}
      </EmptyState>
    );
  }
  if (filter === 'unpaid') {
    return (
      <EmptyState
        icon={Banknote}
        tone="success"
        title="Nothing unpaid"
        message="A to-do with an agreed price shows here until you mark it paid."
      >
        {showAllButton}
      </EmptyState>
    );
  }

  return (
    <EmptyState icon={ListChecks} tone="neutral" title={`No to-dos are ${filter}`}>
      {showAllButton}
    </EmptyState>
  );
}
