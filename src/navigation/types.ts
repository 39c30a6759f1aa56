import type { PrintEditorRequest } from '@/database/printJobs/getPrintEditorData';
import type { PrintFilter } from '@/database/printJobs/listPrintJobs';
import type { TodoStatusFilter } from '@/database/todos/listTodos';
import type { SpoolTab } from '@/domain/spools/spoolList';

export type PrintListParams = Omit<PrintFilter, 'searchText'>;

/** Every screen and its params. An editor without its record's id creates a record. */
export type RouteParams = {
  Home: undefined;
  PrintList: PrintListParams | undefined;
  PrintDetail: { printJobId: string };
  PrintEditor: PrintEditorRequest | undefined;
  PhotoViewer: { printJobId: string; photoId?: string };
  SpoolList: { tab?: SpoolTab } | undefined;
  SpoolDetail: { spoolId: string };
  SpoolEditor: { spoolId?: string; duplicateOfId?: string } | undefined;
  AdjustWeight: { spoolId: string };
  SpoolImport: undefined;
  TodoList: { status?: TodoStatusFilter } | undefined;
  TodoDetail: { todoId: string };
  TodoEditor: { todoId?: string; projectId?: string; focus?: 'agreedPrice' } | undefined;
  PrinterList: undefined;
  PrinterDetail: { printerId: string };
  PrinterEditor: { printerId?: string } | undefined;
  MaintenanceEditor: { printerId: string; maintenanceId?: string };
  ProjectList: undefined;
  ProjectDetail: { projectId: string };
  ProjectEditor: { projectId?: string } | undefined;
  Statistics: undefined;
  More: undefined;
  Settings: undefined;
  CostSettings: undefined;
  Backup: undefined;
  SignIn: undefined;
  Sync: undefined;
  /** The `extraScreen` that an entry point passes to `App`. */
  Extra: undefined;
};

export type RouteName = keyof RouteParams;

/** A screen name followed by its params, which may be left out where they are optional. */
export type RouteArguments = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? [name: Name, params?: RouteParams[Name]]
    : [name: Name, params: RouteParams[Name]];
}[RouteName];

export interface ScreenProps<Name extends RouteName> {
  route: undefined extends RouteParams[Name]
    ? { params?: RouteParams[Name] }
    : { params: RouteParams[Name] };
}

export type RecordEditorName =
  'PrintEditor' | 'SpoolEditor' | 'TodoEditor' | 'PrinterEditor' | 'ProjectEditor';

/** What screens navigate with. Each method behaves the same in the phone and wide layouts. */
export interface AppNavigation {
  /** Opens a screen. A list that is already open gets `params` in place of its current ones. */
  navigate: (...route: RouteArguments) => void;
  /** Closes the calling screen and opens another in its place. */
  replace: (...route: RouteArguments) => void;
  /** Closes the calling screen. */
  goBack: () => void;
  /** Opens an editor over the caller, and passes the id of the record it saves to `onCreated`. */
  createRecord: (editorName: RecordEditorName, onCreated: (recordId: string) => void) => void;
  /** Closes the calling editor: back to its `createRecord` caller, or else to the record's detail. */
  completeEditor: (recordId: string) => void;
}
