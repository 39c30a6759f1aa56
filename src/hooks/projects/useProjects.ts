import type { UseQueryResult } from '@tanstack/react-query';
import { getProjectDetail, type ProjectDetail } from '@/database/projects/getProjectDetail';
import { listProjects, type ProjectListItem } from '@/database/projects/listProjects';
import { getLiveRecord } from '@/database/records/readRecords';
import type { ProjectFields } from '@/domain/records/project';
import {
  useDatabaseQuery,
  useEditorQuery,
  usePagedDatabaseQuery,
  type PagedQuery,
} from '@/hooks/useDatabaseQuery';

export function useProjectList(searchText: string): PagedQuery<ProjectListItem> {
  return usePagedDatabaseQuery(['projectList', searchText], (database, range) =>
    listProjects(database, { searchText }, range),
  );
}

export function useProjectDetail(projectId: string): UseQueryResult<ProjectDetail | null> {
  return useDatabaseQuery(['projectDetail', projectId], database =>
    getProjectDetail(database, projectId),
  );
}

/** The data is empty for a new project, and null if `projectId` no longer exists. */
export function useProjectEditorData(
  projectId?: string,
): UseQueryResult<Partial<ProjectFields> | null> {
  return useEditorQuery(['projectEditor', projectId], async database =>
    projectId ? getLiveRecord(database, 'project', projectId) : {},
  );
}
