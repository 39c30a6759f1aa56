import type { ReactNode } from 'react';
import type { PickerOption } from '@/components/common/PickerSheet';
import type { RecordPickerProps } from '@/components/common/RecordPickerProps';
import { RecordPickerSheet } from '@/components/common/RecordPickerSheet';
import type { DatabaseReader } from '@/database/Database';
import type { PageRange } from '@/database/PageRange';
import { listPrinters } from '@/database/printers/readPrinters';
import type { Printer } from '@/domain/records/printer';
import { searchItems } from '@/utils/searchText';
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
  async function readPage(
    reader: DatabaseReader,
    searchText: string,
    { offset, limit }: PageRange,
  ): Promise<Printer[]> {
    const printers = (await listPrinters(reader)).filter(
      printer => props.includesArchived || !printer.archived,
    );
    const matches = searchItems(
      printers,
      searchText,
      ({ name, model }) => `${name} ${model ?? ''}`,
    );
    return matches.slice(offset, offset + limit);
  }

  return (
    <RecordPickerSheet
      {...props}
      recordName="printer"
      readPage={readPage}
      buildOption={buildPrinterOption}
    />
  );
}
