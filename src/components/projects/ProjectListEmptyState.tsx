import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';

interface ProjectListEmptyStateProps {
  isSearching: boolean;
  onAdd: () => void;
  onClearSearch: () => void;
}

export function ProjectListEmptyState({
  isSearching,
  onAdd,
  onClearSearch,
}: ProjectListEmptyStateProps): ReactNode {
  return isSearching ? (
    <EmptyState icon={SearchX} tone="neutral" title="No projects match" message="Try another name.">
      <Button variant="secondary" label="Clear search" onPress={onClearSearch} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={FolderKanban}
      title="No projects yet"
      message="Group prints and to-dos, and keep their cost within a budget."
    >
      <Button label="Add a project" icon={Plus} onPress={onAdd} />
    </EmptyState>
  );
}
