import { useServices } from '@/contexts/ServicesContext';
import { useStartOfToday } from '@/contexts/TodayContext';
import { getStockAlerts } from '@/database/alerts/getStockAlerts';
import type { RunOutAlert, ShortageAlert, StockAlerts } from '@/domain/alerts/stockAlerts';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** Returns undefined while loading and without Pro. All callers share one query. */
export function useStockAlerts(): StockAlerts | undefined {
  const { clock } = useServices();
  const isPro = useIsPro();
  // The forecast's window moves with the date, even when nothing is saved.
  const todayMs = useStartOfToday();
  const { data } = useDatabaseQuery(
    ['stockAlerts', todayMs],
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
