import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { getMaintenanceSchedule } from '@/domain/maintenanceSchedule';
import { definePrinterListQuery } from '@/hooks/printers/printerQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatHours } from '@/utils/formatNumber';

/** One banner for the unarchived printers that are due for maintenance, or nothing. */
export function MaintenanceBanners(): ReactNode {
  const { navigate } = useAppNavigation();
  const duePrinters = (useDatabaseQuery(definePrinterListQuery()).data ?? []).flatMap(printer => {
    const schedule = getMaintenanceSchedule(printer);
    return !printer.archived && schedule?.isDue ? [{ ...printer, ...schedule }] : [];
  });
  const [printer] = duePrinters;

  if (!printer) {
    return null;
  }
  if (duePrinters.length > 1) {
    return (
      <Banner
        tone="warning"
        icon={Wrench}
        title={`${duePrinters.length} printers are due for maintenance`}
        message={duePrinters.map(({ name }) => name).join(', ')}
        onPress={() => navigate('PrinterList')}
      />
    );
  }
  const since =
    printer.lastMaintenanceHours === null ? 'printed, and none logged yet' : 'since the last one';

  return (
    <Banner
      tone="warning"
      icon={Wrench}
      title={`${printer.name} is due for maintenance`}
      message={`${formatHours(printer.hoursSinceLast)} ${since}`}
      onPress={() => navigate('PrinterDetail', { printerId: printer.id })}
    />
  );
}
