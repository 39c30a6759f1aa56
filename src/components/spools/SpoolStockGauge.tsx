import type { ReactNode } from 'react';
import { SpoolGauge } from '@/components/common/SpoolGauge';
import type { SpoolWithStock } from '@/domain/records/spool';
import { getRemainingRatio } from '@/domain/spools/stock';

interface SpoolStockGaugeProps {
  spool: SpoolWithStock;
  size?: number;
}

export function SpoolStockGauge({ spool, size }: SpoolStockGaugeProps): ReactNode {
  return <SpoolGauge spool={spool} remainingRatio={getRemainingRatio(spool)} size={size} />;
}
