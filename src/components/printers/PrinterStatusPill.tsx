import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StatusPill } from '@/components/common/StatusPill';
import type { PrinterSummary } from '@/database/printers/readPrinters';
import { getMaintenanceSchedule } from '@/domain/maintenanceSchedule';

interface PrinterStatusPillProps {
  printer: PrinterSummary;
}

export function PrinterStatusPill({ printer }: PrinterStatusPillProps): ReactNode {
  if (printer.archived) {
    return <StatusPill label="Archived" tone="neutral" />;
  }
  return (
    getMaintenanceSchedule(printer)?.isDue && (
      <StatusPill label="Due" tone="warning" icon={Wrench} />
    )
  );
}
