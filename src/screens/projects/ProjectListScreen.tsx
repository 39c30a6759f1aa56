import { useMemo, useState, type ReactNode } from 'react';
import { CardList } from '@/components/common/CardList';
import { ListScreenHeader } from '@/components/common/ListScreenHeader';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { ProjectListEmptyState } from '@/components/projects/ProjectListEmptyState';
import { ProjectRow } from '@/components/projects/ProjectRow';
import { PROJECT_STATUS_OPTIONS } from '@/components/projects/projectStatusAppearances';
import { defineProjectListQuery } from '@/hooks/projects/projectQueries';
import { useOpenEditor } from '@/hooks/records/useOpenEditor';
import { usePagedDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function ProjectListScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const openEditor = useOpenEditor();
  const projectsQuery = usePagedDatabaseQuery(defineProjectListQuery(searchText));
  const { data: projects, isPlaceholderData } = projectsQuery;
  const hasNoProjects = projects?.length === 0 && searchText === '' && !isPlaceholderData;
  const sections = useMemo(
    () =>
      PROJECT_STATUS_OPTIONS.map(({ value, label }) => ({
        key: value,
        title: label,
        items: projects?.filter(project => project.status === value) ?? [],
      })),
    [projects],
  );

  const addProject = (): void => openEditor('project', 'ProjectEditor');

  return (
    <Screen
      header={<ListScreenHeader title="Projects" addLabel="Add project" onAdd={addProject} />}
    >
      <CardList
        sections={sections}
        renderItem={project => <ProjectRow project={project} />}
        onEndReached={projectsQuery.loadNextPage}
        header={
          !hasNoProjects && (
            <SearchField
              placeholder="Search projects"
              value={searchText}
              onChangeText={setSearchText}
            />
          )
        }
        empty={
          <QueryBoundary query={projectsQuery}>
            {() => (
              <ProjectListEmptyState
                isSearching={!hasNoProjects}
                onAdd={addProject}
                onClearSearch={() => setSearchText('')}
              />
            )}
          </QueryBoundary>
        }
      />
    </Screen>
  );
}
