import type { RecordEditorName, RouteName } from './types';

interface RecordRoutes {
  listName: RouteName;
  detailName: RouteName;
  editorName: RecordEditorName;
  /** The param of the detail that holds the record's id. */
  idParam: string;
}

/** The screens of each record type that has a list, a detail and an editor. */
export const RECORD_ROUTES: readonly RecordRoutes[] = [
  {
    listName: 'PrintList',
    detailName: 'PrintDetail',
    editorName: 'PrintEditor',
    idParam: 'printJobId',
  },
  {
    listName: 'SpoolList',
    detailName: 'SpoolDetail',
    editorName: 'SpoolEditor',
    idParam: 'spoolId',
  },
  { listName: 'TodoList', detailName: 'TodoDetail', editorName: 'TodoEditor', idParam: 'todoId' },
  {
    listName: 'PrinterList',
    detailName: 'PrinterDetail',
    editorName: 'PrinterEditor',
    idParam: 'printerId',
  },
  {
    listName: 'ProjectList',
    detailName: 'ProjectDetail',
    editorName: 'ProjectEditor',
    idParam: 'projectId',
  },
];

export function isRecordList(routeName: string): boolean {
  return RECORD_ROUTES.some(({ listName }) => listName === routeName);
}
