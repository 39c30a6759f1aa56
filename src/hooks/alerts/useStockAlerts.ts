import { useContext } from 'react';
import { StockAlertsContext } from '@/contexts/StockAlertsContext';
import type { RunOutAlert, ShortageAlert, StockAlerts } from '@/domain/alerts/stockAlerts';

/** Returns undefined while loading and without Pro. */
export function useStockAlerts(): StockAlerts | undefined {
  return useContext(StockAlertsContext);
}

export function useRunOutAlert(spoolId: string): RunOutAlert | undefined {
  return useStockAlerts()?.runOuts.find(({ spool }) => spool.id === spoolId);
}

export function useShortageAlert(todoId: string): ShortageAlert | undefined {
  return useStockAlerts()?.shortages.find(({ todo }) => todo.id === todoId);
}
