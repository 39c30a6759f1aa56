import type { ReactNode } from 'react';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { EditorHeader } from '@/components/form/EditorHeader';
import { MaintenanceForm } from '@/components/printers/MaintenanceForm';
import { defineMaintenanceEditorQuery } from '@/hooks/printers/printerEditorQueries';
import { useEditorQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';

export function MaintenanceEditorScreen({ route }: ScreenProps<'MaintenanceEditor'>): ReactNode {
  const { printerId, maintenanceId } = route.params;
  const title = maintenanceId ? 'Edit maintenance' : 'Log maintenance';
  const dataQuery = useEditorQuery(defineMaintenanceEditorQuery(printerId, maintenanceId));

  return (
    <QueryBoundary query={dataQuery} recordName="entry" header={<EditorHeader title={title} />}>
      {data => <MaintenanceForm {...data} title={title} />}
    </QueryBoundary>
  );
}
