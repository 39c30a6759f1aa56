import Archive from 'lucide-react-native/icons/archive';
import FolderCheck from 'lucide-react-native/icons/folder-check';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import type { StatusAppearance } from '@/components/common/StatusAppearance';
import { PROJECT_STATUSES, type ProjectStatus } from '@/domain/records/project';

export const PROJECT_STATUS_APPEARANCES: Record<ProjectStatus, StatusAppearance> = {
  active: { label: 'Active', icon: FolderKanban, tone: 'accent' },
  done: { label: 'Done', icon: FolderCheck, tone: 'success' },
  archived: { label: 'Archived', icon: Archive, tone: 'neutral' },
};

export const PROJECT_STATUS_OPTIONS = PROJECT_STATUSES.map(status => ({
  value: status,
  label: PROJECT_STATUS_APPEARANCES[status].label,
}));
