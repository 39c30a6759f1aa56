import type { ReactNode } from 'react';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { EditorHeader } from '@/components/form/EditorHeader';
import { ProjectForm } from '@/components/projects/ProjectForm';
import { defineProjectEditorQuery } from '@/hooks/projects/projectQueries';
import { useEditorQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';

export function ProjectEditorScreen({ route }: ScreenProps<'ProjectEditor'>): ReactNode {
  const projectId = route.params?.projectId;
  const title = projectId ? 'Edit project' : 'Add project';
  const fieldsQuery = useEditorQuery(defineProjectEditorQuery(projectId));

  return (
    <QueryBoundary query={fieldsQuery} recordName="project" header={<EditorHeader title={title} />}>
      {fields => <ProjectForm title={title} projectId={projectId} initialFields={fields} />}
    </QueryBoundary>
  );
}
