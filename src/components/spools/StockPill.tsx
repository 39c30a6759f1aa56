import type { ReactNode } from 'react';
import { RunOutPill } from '@/components/alerts/RunOutPill';
import { StatusPill } from '@/components/common/StatusPill';
import type { SpoolWithStock } from '@/domain/records/spool';
import { getStockState } from '@/domain/spools/stock';

interface StockPillProps {
  spool: SpoolWithStock;
}

/** Shows nothing for a spool with enough stock. */
export function StockPill({ spool }: StockPillProps): ReactNode {
  if (spool.archived) {
    return <StatusPill label="Archived" tone="neutral" />;
  }
  const stockState = getStockState(spool);
  if (stockState === 'empty') {
    return <StatusPill label="Empty" tone="error" />;
  }

  return (
    <RunOutPill
      spoolId={spool.id}
      fallback={stockState === 'low' && <StatusPill label="Low" tone="warning" />}
    />
  );
}
