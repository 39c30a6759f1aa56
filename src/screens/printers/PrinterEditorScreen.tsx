import type { ReactNode } from 'react';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { EditorHeader } from '@/components/form/EditorHeader';
import { PrinterForm } from '@/components/printers/PrinterForm';
import { definePrinterEditorQuery } from '@/hooks/printers/printerEditorQueries';
import { useEditorQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';

export function PrinterEditorScreen({ route }: ScreenProps<'PrinterEditor'>): ReactNode {
  const printerId = route.params?.printerId;
  const title = printerId ? 'Edit printer' : 'Add printer';
  const dataQuery = useEditorQuery(definePrinterEditorQuery(printerId));

  return (
    <QueryBoundary query={dataQuery} recordName="printer" header={<EditorHeader title={title} />}>
      {data => <PrinterForm {...data} title={title} />}
    </QueryBoundary>
  );
}
