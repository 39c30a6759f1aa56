import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import type { TodoDetail } from '@/database/todos/getTodoDetail';
import { getQuotePrice, type TodoEstimate } from '@/domain/todos/todoEstimate';
import { isTodoOpen } from '@/domain/todos/todoStatus';
import { useOpenEditor } from '@/hooks/records/useOpenEditor';
import { useShareQuote } from '@/hooks/todos/useShareQuote';

interface TodoButtonsProps {
  detail: TodoDetail;
  estimate: TodoEstimate | null;
}

export function TodoButtons({ detail, estimate }: TodoButtonsProps): ReactNode {
  const { todo, spool, costSettings } = detail;
  const openEditor = useOpenEditor();
  const shareQuote = useShareQuote();
  const price = getQuotePrice(todo, estimate);

  return (
    <ButtonRow>
      <Button
        label="Start print"
        icon={Play}
        variant={isTodoOpen(todo) ? 'primary' : 'secondary'}
        onPress={() => openEditor('printJob', 'PrintEditor', { todoId: todo.id })}
      />
      {price !== null && (
        <Button
          label="Share quote"
          icon={Share}
          variant="secondary"
          onPress={() => shareQuote({ todo, spool, price, currency: costSettings.currency })}
        />
      )}
    </ButtonRow>
  );
}
