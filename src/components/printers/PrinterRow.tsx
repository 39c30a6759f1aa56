import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { SwipeableRow } from '@/components/common/SwipeableRow';
import type { PrinterSummary } from '@/database/printers/readPrinters';
import { calculateSuccessRate, countJobs } from '@/domain/prints/successRate';
import { usePrinterActions } from '@/hooks/printers/usePrinterActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatCount, formatHours, formatPercent } from '@/utils/formatNumber';
import { joinDetails, preventWrapping } from '@/utils/formatText';
import { describePrinter } from './describePrinter';
import { PrinterPicture } from './PrinterPicture';
import { PrinterStatusPill } from './PrinterStatusPill';

interface PrinterRowProps {
  printer: PrinterSummary;
}

export function PrinterRow({ printer }: PrinterRowProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { toggleArchived, deletePrinter } = usePrinterActions();
  const successRate = calculateSuccessRate(printer.outcomeCounts);

  return (
    <SwipeableRow
      recordId={printer.id}
      title={printer.name}
      actions={[
        {
          label: printer.archived ? 'Unarchive' : 'Archive',
          icon: Archive,
          tone: 'neutral',
          onPress: () => toggleArchived(printer),
        },
        { label: 'Delete', icon: Trash, tone: 'error', onPress: () => deletePrinter(printer) },
      ]}
    >
      <ListRow
        leading={<PrinterPicture size={56} isArchived={printer.archived} />}
        title={printer.name}
        subtitle={describePrinter(printer)}
        titleBadge={!printer.archived && <PrinterStatusPill printer={printer} />}
        onPress={() => navigate('PrinterDetail', { printerId: printer.id })}
      >
        <AppText variant="caption" color="textSecondary">
          {joinDetails([
            formatCount(countJobs(printer.outcomeCounts), 'print'),
            formatHours(printer.totalHours),
            successRate !== null && preventWrapping(`${formatPercent(successRate)} success`),
          ])}
        </AppText>
      </ListRow>
    </SwipeableRow>
  );
}
