import Plus from 'lucide-react-native/icons/plus';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { StatTile } from '@/components/common/StatTile';
import { TileRow } from '@/components/common/TileRow';
import type { PrinterSummary } from '@/database/printers/readPrinters';
import { calculateSuccessRate, countJobs } from '@/domain/prints/successRate';
import { usePrinterActions } from '@/hooks/printers/usePrinterActions';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatHoursValue, formatNumber, formatPercent } from '@/utils/formatNumber';

interface PrinterOverviewProps {
  printer: PrinterSummary;
}

export function PrinterOverview({ printer }: PrinterOverviewProps): ReactNode {
  const { navigate } = useAppNavigation();
  const { logPrint, toggleArchived } = usePrinterActions();
  const { id: printerId, outcomeCounts, archived } = printer;

  return (
    <>
      <TileRow>
        <StatTile
          label="Prints"
          value={formatNumber(countJobs(outcomeCounts))}
          onPress={() => navigate('PrintList', { printerId })}
        />
        <StatTile label="Total time" value={formatHoursValue(printer.totalHours)} unit="h" />
        <StatTile label="Success" value={formatPercent(calculateSuccessRate(outcomeCounts))} />
      </TileRow>
      <ButtonRow>
        <Button
          label={archived ? 'Unarchive' : 'Log print'}
          icon={archived ? undefined : Plus}
          onPress={() => (archived ? toggleArchived(printer) : logPrint(printer))}
        />
        <Button
          label="Log maintenance"
          icon={Wrench}
          variant="secondary"
          onPress={() => navigate('MaintenanceEditor', { printerId })}
        />
      </ButtonRow>
    </>
  );
}
