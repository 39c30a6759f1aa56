import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { ALL_ROWS } from '@/database/PageRange';
import { getProjectDetail, type ProjectDetail } from '@/database/projects/getProjectDetail';
import { listProjects, type ProjectListItem } from '@/database/projects/listProjects';
import { useDatabaseQuery, usePagedDatabaseQuery } from './useDatabaseQuery';

export function useProjectList(search: string): UseInfiniteQueryResult<ProjectListItem[]> {
  return usePagedDatabaseQuery(['projectList', search], (database, range) =>
    listProjects(database, { search }, range),
  );
}

export function useSelectableProjects(options: {
  isEnabled: boolean;
  includesArchived: boolean;
}): UseQueryResult<ProjectListItem[]> {
  const { isEnabled, includesArchived } = options;
  return useDatabaseQuery(
    ['selectableProjects', includesArchived],
    database => listProjects(database, { excludesArchived: !includesArchived }, ALL_ROWS),
    { isEnabled },
  );
}

export function useProjectDetail(projectId: string): UseQueryResult<ProjectDetail | null> {
  return useDatabaseQuery(['projectDetail', projectId], database =>
    getProjectDetail(database, projectId),
  );
}
