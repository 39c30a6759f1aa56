import { getProjectDetail, type ProjectDetail } from '@/database/projects/getProjectDetail';
import { listProjects, type ProjectListItem } from '@/database/projects/listProjects';
import { getLiveRecord } from '@/database/records/readRecords';
import type { ProjectFields } from '@/domain/records/project';
import type { PagedQueryDefinition, QueryDefinition } from '@/hooks/queryOptions';

export function defineProjectListQuery(searchText: string): PagedQueryDefinition<ProjectListItem> {
  return {
    key: ['projectList', searchText],
    readPage: (database, range) => listProjects(database, { searchText }, range),
  };
}

export function defineProjectDetailQuery(projectId: string): QueryDefinition<ProjectDetail | null> {
  return {
    key: ['projectDetail', projectId],
    read: database => getProjectDetail(database, projectId),
  };
}

/** The data is empty for a new project, and null if `projectId` no longer exists. */
export function defineProjectEditorQuery(
  projectId?: string,
): QueryDefinition<Partial<ProjectFields> | null> {
  return {
    key: ['projectEditor', projectId],
    read: async database => (projectId ? getLiveRecord(database, 'project', projectId) : {}),
  };
}
