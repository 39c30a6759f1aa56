import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DetailHero } from '@/components/common/DetailHero';
import { FilterChip } from '@/components/common/FilterChip';
import { HeroIcon } from '@/components/common/HeroIcon';
import { useStartOfToday } from '@/contexts/TodayContext';
import type { Todo } from '@/domain/records/todo';
import { countDaysUntil } from '@/domain/todos/todoGroup';
import { formatRecipient, formatTodoTitle } from '@/domain/todos/todoLabel';
import { isTodoOpen } from '@/domain/todos/todoStatus';
import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { SPACING } from '@/theme';
import { formatShortDate, toCalendarDate } from '@/utils/formatDate';
import { joinDetails, preventWrapping } from '@/utils/formatText';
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
  // From two days ahead, the pill would only repeat the date in `details`.
  const isPillRedundant =
    isTodoOpen(todo) &&
    todo.dueDate !== null &&
    countDaysUntil(todo.dueDate, toCalendarDate(todayMs)) > 1;

  return (
    <DetailHero
      picture={<HeroIcon icon={ListChecks} tone={tone} />}
      title={formatTodoTitle(todo).replace(/× \d+$/, preventWrapping)}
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
        {!isPillRedundant && <TodoPill todo={todo} />}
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
