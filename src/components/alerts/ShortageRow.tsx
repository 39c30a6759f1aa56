import type { ReactNode } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { SpoolStockGauge } from '@/components/spools/SpoolStockGauge';
import type { ShortageAlert } from '@/domain/alerts/stockAlerts';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatCount, formatWeight } from '@/utils/formatNumber';
import { joinDetails, preventWrapping } from '@/utils/formatText';

interface ShortageRowProps {
  alert: ShortageAlert;
}

export function ShortageRow({ alert: { todo, spool, requiredG } }: ShortageRowProps): ReactNode {
  const { navigate } = useAppNavigation();

  return (
    <ListRow
      leading={<SpoolStockGauge spool={spool} />}
      title={`Not enough ${spool.colorName} for ${todo.title}`}
      subtitle={joinDetails([
        `Needs ${formatWeight(requiredG)}`,
        `${formatWeight(spool.remainingG)} left`,
        spool.spareCount > 0 && preventWrapping(formatCount(spool.spareCount, 'full spare')),
      ])}
      hasChevron
      onPress={() => navigate('TodoDetail', { todoId: todo.id })}
    />
  );
}
