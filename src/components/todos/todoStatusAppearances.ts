import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { StatusAppearance } from '@/components/common/StatusAppearance';
import { TODO_STATUSES, type TodoStatus } from '@/domain/records/todo';

export const TODO_STATUS_APPEARANCES: Record<TodoStatus, StatusAppearance> = {
  planned: { label: 'Planned', icon: CircleDashed, tone: 'neutral' },
  printing: { label: 'Printing', icon: CircleDotDashed, tone: 'info' },
  done: { label: 'Done', icon: CircleCheck, tone: 'success' },
  delivered: { label: 'Delivered', icon: PackageCheck, tone: 'accent' },
  cancelled: { label: 'Cancelled', icon: CircleSlash, tone: 'neutral' },
};

export const TODO_STATUS_OPTIONS = TODO_STATUSES.map(status => ({
  value: status,
  ...TODO_STATUS_APPEARANCES[status],
}));
