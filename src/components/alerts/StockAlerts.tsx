import { useState, type ReactNode } from 'react';
import { ListCard } from '@/components/common/ListCard';
import { Section } from '@/components/common/Section';
import { SpoolRow } from '@/components/spools/SpoolRow';
import { getStockState } from '@/domain/spools/stock';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { useStockAlerts } from '@/hooks/alerts/useStockAlerts';
import { NotificationOffer } from './NotificationOffer';
import { ShortageRow } from './ShortageRow';

const ROW_COUNT_STEP = 4;

/** Home's section of Pro alerts. Low spools show their forecast in the low-stock list instead. */
export function StockAlerts(): ReactNode {
  const alerts = useStockAlerts();
  const { canOffer, answerOffer } = useNotificationPermission();
  const [maxRowCount, setMaxRowCount] = useState(ROW_COUNT_STEP);
  if (alerts === undefined) {
    return null;
  }

  const rows = [
    ...alerts.shortages.map(alert => <ShortageRow key={alert.todo.id} alert={alert} />),
    ...alerts.runOuts
      .filter(({ spool }) => getStockState(spool) === 'inStock')
      .map(({ spool }) => <SpoolRow key={spool.id} spool={spool} />),
  ];
  const hasOffer = canOffer && rows.length + alerts.lowSpools.length > 0;
  const showMoreAction = {
    label: 'Show more',
    onPress: () => setMaxRowCount(maxRowCount + ROW_COUNT_STEP),
  };

  return (
    (rows.length > 0 || hasOffer) && (
      <Section
        title="Filament alerts"
        action={rows.length > maxRowCount ? showMoreAction : undefined}
      >
        {rows.length > 0 && <ListCard>{rows.slice(0, maxRowCount)}</ListCard>}
        {hasOffer && <NotificationOffer onAnswer={answerOffer} />}
      </Section>
    )
  );
}
