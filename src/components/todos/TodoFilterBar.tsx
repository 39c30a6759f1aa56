import { useState, type ReactNode } from 'react';
import { ChipBar } from '@/components/common/ChipBar';
import { FilterChip } from '@/components/common/FilterChip';
import type { TodoCounts, TodoStatusFilter } from '@/database/todos/listTodos';
import { TODO_STATUS_OPTIONS } from './todoStatusAppearances';
import { TodoStatusSheet } from './TodoStatusSheet';

interface TodoFilterBarProps {
  filter: TodoStatusFilter;
  counts: TodoCounts | undefined;
  onChange: (filter: TodoStatusFilter) => void;
}

export function TodoFilterBar({ filter, counts, onChange }: TodoFilterBarProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedStatus = TODO_STATUS_OPTIONS.find(option => option.value === filter);

  function renderChip(chipFilter: TodoStatusFilter, label: string, count?: number): ReactNode {
    return (
      <FilterChip
        role="radio"
        label={count ? `${label} ${count}` : label}
        isSelected={chipFilter === filter}
        onPress={() => onChange(chipFilter)}
      />
    );
  }

  return (
    <ChipBar>
      {renderChip('open', 'Open', counts?.openCount)}
      {renderChip('unpaid', 'Unpaid', counts?.unpaidCount)}
      {renderChip('all', 'All')}
      <FilterChip
        hasMenu
        label={selectedStatus?.label ?? 'Status'}
        aria-label={`Status filter: ${selectedStatus?.label ?? 'Any'}`}
        isSelected={selectedStatus !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <TodoStatusSheet
        isOpen={isSheetOpen}
        title="Filter by status"
        status={selectedStatus?.value ?? null}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </ChipBar>
  );
}
