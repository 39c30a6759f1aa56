import { useServices } from '@/contexts/ServicesContext';
import { getStockAlerts } from '@/database/alerts/getStockAlerts';
import type { RunOutAlert, ShortageAlert, StockAlerts } from '@/domain/stockAlerts';
import { toCalendarDate } from '@/utils/formatDate';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useIsPro } from './useEntitlement';

/** Returns undefined while loading and without Pro. All callers share one query. */
export function useStockAlerts(): StockAlerts | undefined {
  const { clock } = useServices();
  const isPro = useIsPro();
  // The forecast's window moves with the date, even when nothing is saved.
  const today = toCalendarDate(clock.getTime());
  const { data } = useDatabaseQuery(
    ['stockAlerts', today],
    database => getStockAlerts(database, clock.getTime()),
    { isEnabled: isPro, keepsPreviousData: true },
  );
  return isPro ? data : undefined;
}

export function useRunOutAlert(spoolId: string): RunOutAlert | undefined {
  return useStockAlerts()?.runOuts.find(({ spool }) => spool.id === spoolId);
}

export function useShortageAlert(todoId: string): ShortageAlert | undefined {
  return useStockAlerts()?.shortages.find(({ todo }) => todo.id === todoId);
}
