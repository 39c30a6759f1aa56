import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Disc3 from 'lucide-react-native/icons/disc-3';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Menu from 'lucide-react-native/icons/menu';
import Printer from 'lucide-react-native/icons/printer';
import Settings from 'lucide-react-native/icons/settings';

export const SECTION_ICONS = {
  Home: House,
  PrintList: Layers,
  SpoolList: Disc3,
  TodoList: ListChecks,
  PrinterList: Printer,
  ProjectList: FolderKanban,
  Statistics: ChartColumn,
  Settings,
  More: Menu,
} satisfies Record<string, LucideIcon>;
