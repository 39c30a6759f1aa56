import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FilterChip } from '@/components/common/FilterChip';
import { useStartOfToday } from '@/contexts/TodayContext';
import type { Todo } from '@/domain/records/todo';
import { formatRecipient, formatTodoTitle } from '@/domain/todoLabel';
import { useTodoActions } from '@/hooks/useTodoActions';
import { SPACING } from '@/theme';
import { formatShortDate } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';
import { TodoPill } from './TodoPill';
import { TODO_STATUS_APPEARANCES } from './todoStatusAppearances';
import { TodoStatusSheet } from './TodoStatusSheet';

export function TodoSummary({ todo }: { todo: Todo }): ReactNode {
  const todayMs = useStartOfToday();
  const { setStatus } = useTodoActions(todo);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, icon } = TODO_STATUS_APPEARANCES[todo.status];
  const details = joinDetails([
    formatRecipient(todo),
    todo.dueDate && `Due ${formatShortDate(todo.dueDate, todayMs)}`,
  ]);

  return (
    <View style={styles.summary}>
      <View>
        <AppText role="heading" aria-level={2} variant="title">
          {formatTodoTitle(todo)}
        </AppText>
        {details !== '' && <AppText color="textSecondary">{details}</AppText>}
      </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  status: { alignItems: 'center', columnGap: SPACING.xs },
});
