import type { ReactNode } from 'react';
import { StatusPill } from '@/components/common/StatusPill';
import { formatApproximateDays } from '@/domain/alerts/stockNotifications';
import { useRunOutAlert } from '@/hooks/alerts/useStockAlerts';

interface RunOutPillProps {
  spoolId: string;
  /** Shown when the spool has no forecast, as is always the case without Pro. */
  fallback?: ReactNode;
}

export function RunOutPill({ spoolId, fallback }: RunOutPillProps): ReactNode {
  const alert = useRunOutAlert(spoolId);
  return alert ? (
    <StatusPill tone="warning" label={`Runs out in ${formatApproximateDays(alert.dayCount)}`} />
  ) : (
    fallback
  );
}
