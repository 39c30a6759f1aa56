import type { ReactNode } from 'react';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { EditorHeader } from '@/components/form/EditorHeader';
import { SpoolForm } from '@/components/spools/SpoolForm';
import { defineSpoolEditorQuery } from '@/hooks/spools/spoolEditorQuery';
import { useEditorQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';

export function SpoolEditorScreen({ route }: ScreenProps<'SpoolEditor'>): ReactNode {
  const { spoolId, duplicateOfId } = route.params ?? {};
  const title = spoolId ? 'Edit spool' : 'Add spool';
  const dataQuery = useEditorQuery(defineSpoolEditorQuery(spoolId ?? duplicateOfId));

  return (
    <QueryBoundary query={dataQuery} recordName="spool" header={<EditorHeader title={title} />}>
      {data => <SpoolForm {...data} title={title} spoolId={spoolId} />}
    </QueryBoundary>
  );
}
