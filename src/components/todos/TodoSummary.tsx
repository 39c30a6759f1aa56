import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DetailHero } from '@/components/common/DetailHero';
import { FilterChip } from '@/components/common/FilterChip';
import { HeroIcon } from '@/components/common/HeroIcon';
import { useStartOfToday } from '@/contexts/TodayContext';
import type { Todo } from '@/domain/records/todo';
import { formatRecipient, formatTodoTitle } from '@/domain/todos/todoLabel';
import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { SPACING } from '@/theme';
import { formatShortDate } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';
import { TodoPill } from './TodoPill';
import { TODO_STATUS_APPEARANCES } from './todoStatusAppearances';
import { TodoStatusSheet } from './TodoStatusSheet';

interface TodoSummaryProps {
  todo: Todo;
}

export function TodoSummary({ todo }: TodoSummaryProps): ReactNode {
  const todayMs = useStartOfToday();
  const { setStatus } = useTodoActions(todo);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, icon, tone } = TODO_STATUS_APPEARANCES[todo.status];
  const details = joinDetails([
    formatRecipient(todo),
    todo.dueDate && `Due ${formatShortDate(todo.dueDate, todayMs)}`,
  ]);

  return (
    <DetailHero
      picture={<HeroIcon icon={ListChecks} tone={tone} />}
      title={formatTodoTitle(todo)}
      subtitle={details}
    >
      <ChipGroup style={styles.status}>
        <FilterChip
          hasMenu
          icon={icon}
          label={label}
          aria-label={`Status: ${label}`}
          onPress={() => setIsSheetOpen(true)}
        />
        <TodoPill todo={todo} />
      </ChipGroup>
      <TodoStatusSheet
        isOpen={isSheetOpen}
        title="Status"
        status={todo.status}
        onChange={setStatus}
        onClose={() => setIsSheetOpen(false)}
      />
    </DetailHero>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, alignItems: 'center', columnGap: SPACING.xs },
});
