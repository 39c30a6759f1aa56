import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/common/ListRow';
import { useStartOfToday } from '@/contexts/TodayContext';
import type { SpoolHistoryEntry } from '@/domain/spools/spoolHistory';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatDate } from '@/utils/formatDate';
import { formatGramsChange } from '@/utils/formatNumber';
import { ADJUSTMENT_APPEARANCES } from './spoolLabels';

interface SpoolHistoryRowProps {
  entry: SpoolHistoryEntry;
}

export function SpoolHistoryRow({ entry }: SpoolHistoryRowProps): ReactNode {
  const { navigate } = useAppNavigation();
  const todayMs = useStartOfToday();
  const subtitle = formatDate(entry.at, todayMs);
  const value = formatGramsChange(entry.deltaG);

  if (entry.kind === 'adjustment') {
    const { label, icon } = ADJUSTMENT_APPEARANCES[entry.adjustment.reason];

    return <ListRow icon={icon} title={label} subtitle={subtitle} value={value} />;
  }

  return (
    <ListRow
      icon={Layers}
      title={entry.printName}
      subtitle={subtitle}
      value={value}
      onPress={() => navigate('PrintDetail', { printJobId: entry.id })}
    />
  );
}
