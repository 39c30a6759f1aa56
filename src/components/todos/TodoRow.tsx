import Banknote from 'lucide-react-native/icons/banknote';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShortagePill } from '@/components/alerts/ShortagePill';
import type { MenuAction } from '@/components/common/ActionSheet';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { SwipeableRow } from '@/components/common/SwipeableRow';
import { Touchable } from '@/components/common/Touchable';
import type { TodoListItem } from '@/database/todos/listTodos';
import { getPaymentState } from '@/domain/todos/commission';
import { formatRecipient, formatTodoTitle } from '@/domain/todos/todoLabel';
import { getNextStatus, isTodoOpen } from '@/domain/todos/todoStatus';
import { useCurrency } from '@/hooks/settings/costSettingsQueries';
import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useIsRowStacked } from '@/theme';
import { formatMoney } from '@/utils/formatMoney';
import { joinDetails } from '@/utils/formatText';
import { TodoPill } from './TodoPill';
import { TODO_STATUS_APPEARANCES } from './todoStatusAppearances';
import { TodoStatusIcon } from './TodoStatusIcon';
import { TodoStatusSheet } from './TodoStatusSheet';

interface TodoRowProps {
  todo: TodoListItem;
  isProjectHidden?: boolean;
}

export function TodoRow({ todo, isProjectHidden = false }: TodoRowProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { setStatus, setPaid, deleteTodo } = useTodoActions(todo);
  const currency = useCurrency();
  const isStacked = useIsRowStacked();
  const [isStatusSheetOpen, setIsStatusSheetOpen] = useState(false);

  const actions: MenuAction[] = [];
  const nextStatus = getNextStatus(todo.status);
  if (nextStatus !== null) {
    const { icon, tone } = TODO_STATUS_APPEARANCES[nextStatus];
    actions.push({ label: `Mark ${nextStatus}`, icon, tone, onPress: () => setStatus(nextStatus) });
  }
  if (!isTodoOpen(todo) && getPaymentState(todo) === 'unpaid') {
    actions.push({
      label: 'Mark paid',
      icon: Banknote,
      tone: 'success',
      onPress: () => setPaid(true),
    });
  }
  actions.push({ label: 'Delete', icon: Trash, tone: 'error', onPress: () => deleteTodo() });

  const priceAndPill = (
    <View style={isStacked ? styles.stacked : styles.trailing}>
      {todo.agreedPrice !== null && (
        <AppText variant="bodyStrong" align="right" isTabular>
          {formatMoney(todo.agreedPrice, currency)}
        </AppText>
      )}
      <TodoPill todo={todo} />
    </View>
  );

  return (
    <SwipeableRow recordId={todo.id} title={todo.title} actions={actions}>
      {/* The status button lies over the row, because one button cannot contain another. */}
      <View style={styles.statusColumn}>
        <Touchable
          aria-label={`Status of ${todo.title}: ${TODO_STATUS_APPEARANCES[todo.status].label}`}
          onPress={() => setIsStatusSheetOpen(true)}
          style={styles.statusButton}
        >
          <TodoStatusIcon status={todo.status} />
        </Touchable>
      </View>
      <ListRow
        title={formatTodoTitle(todo)}
        subtitle={joinDetails([formatRecipient(todo), !isProjectHidden && todo.projectName])}
        maxSubtitleLineCount={2}
        trailing={!isStacked && priceAndPill}
        onPress={() => navigate('TodoDetail', { todoId: todo.id })}
        style={styles.row}
      >
        {isStacked && priceAndPill}
        <ShortagePill todoId={todo.id} />
      </ListRow>
      <TodoStatusSheet
        isOpen={isStatusSheetOpen}
        title={todo.title}
        status={todo.status}
        onChange={setStatus}
        onClose={() => setIsStatusSheetOpen(false)}
      />
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 62, paddingLeft: MIN_TARGET_SIZE + SPACING.sm },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
  stacked: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  statusColumn: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    bottom: 0,
    left: SPACING.xs,
    justifyContent: 'center',
  },
  statusButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
