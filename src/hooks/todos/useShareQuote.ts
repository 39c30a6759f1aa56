import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { formatQuote, type QuoteInput } from '@/domain/todos/quote';
import { useRunAction } from '@/hooks/useRunAction';
import { toCalendarDate } from '@/utils/formatDate';

export function useShareQuote(): (quote: Omit<QuoteInput, 'today'>) => void {
  const { fileSharing, clock } = useServices();
  const { showToast } = useToast();
  const runAction = useRunAction();

  return quote =>
    runAction(async () => {
      const text = formatQuote({ ...quote, today: toCalendarDate(clock.getTime()) });
      if ((await fileSharing.shareText(text)) === 'copied') {
        showToast({ message: 'Quote copied. Paste it into a message.' });
      }
    });
}
