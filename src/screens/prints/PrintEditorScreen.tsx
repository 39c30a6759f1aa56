import type { ReactNode } from 'react';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { EditorHeader } from '@/components/form/EditorHeader';
import { PrintEditor } from '@/components/prints/editor/PrintEditor';
import { useServices } from '@/contexts/ServicesContext';
import { definePrintEditorQuery } from '@/hooks/prints/printQueries';
import { useEditorQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';

export function PrintEditorScreen({
  route: { params = {} },
}: ScreenProps<'PrintEditor'>): ReactNode {
  const { clock } = useServices();
  const dataQuery = useEditorQuery(definePrintEditorQuery(params, clock));
  const title = params.printJobId === undefined ? 'Log print' : 'Edit print';

  return (
    <QueryBoundary query={dataQuery} recordName="print" header={<EditorHeader title={title} />}>
      {data => <PrintEditor title={title} data={data} />}
    </QueryBoundary>
  );
}
