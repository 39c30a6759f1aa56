import type { ReactNode } from 'react';
import { EditorBoundary } from '@/components/form/EditorBoundary';
import { PrintEditor } from '@/components/prints/editor/PrintEditor';
import { usePrintEditorData } from '@/hooks/usePrints';
import type { ScreenProps } from '@/navigation/types';

export function PrintEditorScreen({
  route: { params = {} },
}: ScreenProps<'PrintEditor'>): ReactNode {
  const dataQuery = usePrintEditorData(params);
  const title = params.printJobId === undefined ? 'Log print' : 'Edit print';
  return (
    <EditorBoundary query={dataQuery} recordName="print" title={title}>
      {data => <PrintEditor title={title} data={data} />}
    </EditorBoundary>
  );
}
