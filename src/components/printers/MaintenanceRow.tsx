import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { SwipeableRow } from '@/components/common/SwipeableRow';
import { useStartOfToday } from '@/contexts/TodayContext';
import type { Maintenance } from '@/domain/records/maintenance';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { formatHours } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';
import { MAINTENANCE_APPEARANCES } from './maintenanceAppearances';
import { useDeleteMaintenance } from './useDeleteMaintenance';

interface MaintenanceRowProps {
  entry: Maintenance;
  currency: string;
}

export function MaintenanceRow({ entry, currency }: MaintenanceRowProps): ReactNode {
  const { navigate } = useAppNavigation();
  const todayMs = useStartOfToday();
  const deleteMaintenance = useDeleteMaintenance();
  const { label, icon } = MAINTENANCE_APPEARANCES[entry.type];

  return (
    <SwipeableRow
      recordId={entry.id}
      title={label}
      actions={[
        { label: 'Delete', icon: Trash, tone: 'error', onPress: () => deleteMaintenance(entry) },
      ]}
    >
      <ListRow
        icon={icon}
        title={label}
        subtitle={joinDetails([
          formatDate(entry.date, todayMs),
          `at ${formatHours(entry.atPrinterHours)}`,
        ])}
        value={entry.cost === null ? undefined : formatMoney(entry.cost, currency)}
        onPress={() =>
          navigate('MaintenanceEditor', { printerId: entry.printerId, maintenanceId: entry.id })
        }
      >
        {entry.note !== null && (
          <AppText variant="caption" numberOfLines={2}>
            {entry.note}
          </AppText>
        )}
      </ListRow>
    </SwipeableRow>
  );
}
