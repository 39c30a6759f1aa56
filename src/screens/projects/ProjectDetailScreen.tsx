import type { ReactNode } from 'react';
import { DetailHeader } from '@/components/common/DetailHeader';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { ProjectOverview } from '@/components/projects/ProjectOverview';
import { defineProjectDetailQuery } from '@/hooks/projects/projectQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';

export function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>): ReactNode {
  const detailQuery = useDatabaseQuery(defineProjectDetailQuery(route.params.projectId));

  return (
    <QueryBoundary
      query={detailQuery}
      recordName="project"
      header={<DetailHeader title="Project" />}
    >
      {detail => <ProjectOverview detail={detail} />}
    </QueryBoundary>
  );
}
