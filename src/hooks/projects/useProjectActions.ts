import Archive from 'lucide-react-native/icons/archive';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash from 'lucide-react-native/icons/trash';
import type { MenuAction } from '@/components/common/ActionSheet';
import type { Project, ProjectStatus } from '@/domain/records/project';
import { useDeleteRecord } from '@/hooks/records/useDeleteRecord';
import { useUndoableChange } from '@/hooks/records/useUndoableChange';
import { useRunAction } from '@/hooks/useRunAction';

const STATUS_CHANGES: (Omit<MenuAction, 'onPress'> & { status: ProjectStatus })[] = [
  { status: 'active', label: 'Reopen', icon: FolderOpen, tone: 'accent' },
  { status: 'done', label: 'Mark done', icon: FolderCheck, tone: 'success' },
  { status: 'archived', label: 'Archive', icon: Archive, tone: 'neutral' },
];

/** Returns the actions of a project's row and menu. */
export function useProjectActions(project: Project, onDeleted?: () => void): MenuAction[] {
  const changeField = useUndoableChange('project');
  const deleteRecord = useDeleteRecord();
  const runAction = useRunAction();

  async function deleteProject(): Promise<void> {
    const message = 'Its prints and to-dos stay in your logbook, without a project.';
    if (await deleteRecord({ type: 'project', id: project.id, name: project.name, message })) {
      onDeleted?.();
    }
  }

  return [
    ...STATUS_CHANGES.filter(({ status }) => status !== project.status).map(
      ({ status, ...action }) => ({
        ...action,
        onPress: () =>
          changeField(project, 'status', status, `Marked “${project.name}” as ${status}`),
      }),
    ),
    { label: 'Delete', icon: Trash, tone: 'error', onPress: () => runAction(deleteProject) },
  ];
}
