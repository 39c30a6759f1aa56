import type { PrintJob } from '@/domain/records/printJob';
import type { Material } from '@/domain/records/spool';
import type { Todo } from '@/domain/records/todo';

export type SpoolListTab = 'active' | 'low' | 'empty' | 'archived';
/** `open` is planned or printing. */
export type TodoListFilter = 'open' | 'all' | 'unpaid' | Todo['status'];

export interface PrintListParams {
  outcome?: PrintJob['outcome'];
  printerId?: string;
  spoolId?: string;
  projectId?: string;
  todoId?: string;
  material?: Material;
  /** Inclusive local calendar dates, `YYYY-MM-DD`. */
  fromDate?: string;
  toDate?: string;
}

/** `printJobId` edits that print. Each other id pre-fills a new one. */
export interface PrintEditorParams {
  printJobId?: string;
  duplicateOfId?: string;
  todoId?: string;
  spoolId?: string;
  printerId?: string;
  projectId?: string;
}

/** Every screen and its params. An editor without its record's id creates a record. */
export type RouteParams = {
  Home: undefined;
  PrintList: PrintListParams | undefined;
  PrintDetail: { printJobId: string };
  PrintEditor: PrintEditorParams | undefined;
  PhotoViewer: { printJobId: string; photoId?: string };
  SpoolList: { tab?: SpoolListTab } | undefined;
  SpoolDetail: { spoolId: string };
  SpoolEditor: { spoolId?: string; duplicateOfId?: string } | undefined;
  AdjustWeight: { spoolId: string };
  SpoolImport: undefined;
  TodoList: { status?: TodoListFilter } | undefined;
  TodoDetail: { todoId: string };
  TodoEditor: { todoId?: string; projectId?: string } | undefined;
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
