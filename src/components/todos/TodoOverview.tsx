import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActionMenu } from '@/components/common/ActionMenu';
import type { MenuAction } from '@/components/common/ActionSheet';
import { IconButton } from '@/components/common/IconButton';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { RecentPrints } from '@/components/prints/RecentPrints';
import type { TodoDetail } from '@/database/todos/getTodoDetail';
import { calculateTodoEstimate, getQuotePrice } from '@/domain/todoEstimate';
import { isTodoOpen } from '@/domain/todoStatus';
import { useTodoActions } from '@/hooks/useTodoActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatMoney, roundMoney } from '@/utils/formatMoney';
import { CommissionSection } from './CommissionSection';
import { EstimateSection } from './EstimateSection';
import { ShortageBanner } from './ShortageBanner';
import { TodoButtons } from './TodoButtons';
import { TodoLinksSection } from './TodoLinksSection';
import { TodoSummary } from './TodoSummary';

export function TodoOverview({ detail }: { detail: TodoDetail }): ReactNode {
  const {
    todo,
    printTotals,
    costSettings: { currency },
  } = detail;
  const { navigate, goBack } = useAppNavigation();
  const { setAgreedPrice, deleteTodo } = useTodoActions(todo);
  const estimate = calculateTodoEstimate(detail);
  const isEstimateRelevant =
    isTodoOpen(todo) || (estimate !== null && printTotals.printCount === 0);
  const quotePrice = getQuotePrice(todo, estimate);

  const actions: MenuAction[] = [
    { label: 'Delete', icon: Trash, tone: 'error', onPress: () => deleteTodo(goBack) },
  ];
  if (todo.agreedPrice === null && quotePrice !== null) {
    actions.unshift({
      label: `Agree on ${formatMoney(quotePrice, currency)}`,
      icon: Handshake,
      onPress: () => setAgreedPrice(roundMoney(quotePrice, currency)),
    });
  }

  return (
    <ScrollScreen
      header={
        <ScreenHeader title="To-do">
          <IconButton
            icon={Pencil}
            label="Edit to-do"
            onPress={() => navigate('TodoEditor', { todoId: todo.id })}
          />
          <ActionMenu title={todo.title} actions={actions} />
        </ScreenHeader>
      }
    >
      <TodoSummary todo={todo} />
      <ShortageBanner todoId={todo.id} />
      <TodoButtons detail={detail} estimate={estimate} />
      {todo.agreedPrice !== null && (
        <CommissionSection detail={detail} agreedPrice={todo.agreedPrice} estimate={estimate} />
      )}
      {printTotals.printCount > 0 && <RecentPrints filter={{ todoId: todo.id }} />}
      {isEstimateRelevant && <EstimateSection detail={detail} estimate={estimate} />}
      <TodoLinksSection detail={detail} />
    </ScrollScreen>
  );
}
