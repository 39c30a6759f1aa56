import { createContext, type ReactNode } from 'react';
import { getStockAlerts } from '@/database/alerts/getStockAlerts';
import type { StockAlerts } from '@/domain/alerts/stockAlerts';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useServices } from './ServicesContext';
import { useStartOfToday } from './TodayContext';

export const StockAlertsContext = createContext<StockAlerts | undefined>(undefined);

interface StockAlertsProviderProps {
  children: ReactNode;
}

/** Holds the one query for the alerts, since a query observer in each list row is slow to mount. */
export function StockAlertsProvider({ children }: StockAlertsProviderProps): ReactNode {
  const { clock } = useServices();
  const isPro = useIsPro();
  // The forecast's window moves with the date, even when nothing is saved.
  const todayMs = useStartOfToday();
  const { data } = useDatabaseQuery(
    { key: ['stockAlerts', todayMs], read: database => getStockAlerts(database, clock.getTime()) },
    { isEnabled: isPro, keepsPreviousData: true },
  );

  return <StockAlertsContext value={isPro ? data : undefined}>{children}</StockAlertsContext>;
}
