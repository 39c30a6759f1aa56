import type { ReactNode } from 'react';
import type { PickerOption } from '@/components/common/PickerSheet';
import type { RecordPickerProps } from '@/components/common/RecordPickerProps';
import { RecordPickerSheet } from '@/components/common/RecordPickerSheet';
import type { Printer } from '@/domain/records/printer';
import { usePrinters } from '@/hooks/printers/usePrinters';
import { describePrinter } from './describePrinter';

function buildPrinterOption(printer: Printer): PickerOption {
  return {
    value: printer.id,
    label: printer.name,
    description: describePrinter(printer),
    detail: printer.archived ? 'Archived' : undefined,
  };
}

export function PrinterPickerSheet(props: RecordPickerProps<Printer>): ReactNode {
  const { data, isError, refetch } = usePrinters();
  const printers = data?.filter(printer => props.includesArchived || !printer.archived);
  return (
    <RecordPickerSheet<Printer>
      {...props}
      recordName="printer"
      query={{ data: printers, isError, refetch }}
      buildOption={buildPrinterOption}
    />
  );
}
