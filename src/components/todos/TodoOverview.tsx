import Handshake from 'lucide-react-native/icons/handshake';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { MenuAction } from '@/components/common/ActionSheet';
import { Columns } from '@/components/common/Columns';
import { DeferredContent } from '@/components/common/DeferredContent';
import { DetailScreen } from '@/components/common/DetailScreen';
import { RecentPrints } from '@/components/prints/RecentPrints';
import type { TodoDetail } from '@/database/todos/getTodoDetail';
import { calculateTodoEstimate, getQuotePrice } from '@/domain/todos/todoEstimate';
import { isTodoOpen } from '@/domain/todos/todoStatus';
import { useTodoActions } from '@/hooks/todos/useTodoActions';
import { useIsWideDetailPane } from '@/hooks/useIsWideDetailPane';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatMoney, roundMoney } from '@/utils/formatMoney';
import { CommissionSection } from './CommissionSection';
import { EstimateSection } from './EstimateSection';
import { PriceAgreementSection } from './PriceAgreementSection';
import { ShortageBanner } from './ShortageBanner';
import { TodoButtons } from './TodoButtons';
import { TodoLinksSection } from './TodoLinksSection';
import { TodoSummary } from './TodoSummary';

interface TodoOverviewProps {
  detail: TodoDetail;
}

export function TodoOverview({ detail }: TodoOverviewProps): ReactNode {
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
  const isAwaitingPrice =
    todo.agreedPrice === null && todo.recipient !== null && todo.status !== 'cancelled';
  const hasCommission = todo.agreedPrice !== null || isAwaitingPrice;
  // The links fill the space that the short commission leaves beside the estimate.
  const areLinksInColumn = useIsWideDetailPane() && hasCommission && isEstimateRelevant;

  const agreeAction: MenuAction | null =
    todo.agreedPrice === null && quotePrice !== null
      ? {
          label: `Agree on ${formatMoney(quotePrice, currency)}`,
          icon: Handshake,
          onPress: () => setAgreedPrice(roundMoney(quotePrice, currency)),
        }
      : null;
  const actions: MenuAction[] = [
    ...(agreeAction && !isAwaitingPrice ? [agreeAction] : []),
    { label: 'Delete', icon: Trash, tone: 'error', onPress: () => deleteTodo(goBack) },
  ];

  return (
    <DetailScreen
      title="To-do"
      hero={<TodoSummary todo={todo} />}
      editLabel="Edit to-do"
      onEdit={() => navigate('TodoEditor', { todoId: todo.id })}
      menuTitle={todo.title}
      menuActions={actions}
    >
      <ShortageBanner todoId={todo.id} />
      <TodoButtons detail={detail} estimate={estimate} />
      <Columns
        first={
          hasCommission && (
            <>
              {todo.agreedPrice === null ? (
                <PriceAgreementSection
                  agreeAction={agreeAction}
                  onEnterPrice={() =>
                    navigate('TodoEditor', { todoId: todo.id, focus: 'agreedPrice' })
                  }
                />
              ) : (
                <CommissionSection
                  detail={detail}
                  agreedPrice={todo.agreedPrice}
                  estimate={estimate}
                />
              )}
              {areLinksInColumn && <TodoLinksSection detail={detail} />}
            </>
          )
        }
        second={isEstimateRelevant && <EstimateSection detail={detail} estimate={estimate} />}
      />
      <DeferredContent>
        {printTotals.printCount > 0 && <RecentPrints filter={{ todoId: todo.id }} />}
        {!areLinksInColumn && <TodoLinksSection detail={detail} />}
      </DeferredContent>
    </DetailScreen>
  );
}
