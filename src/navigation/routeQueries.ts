import { DEFAULT_TODO_STATUS_FILTER } from '@/database/todos/listTodos';
import { DEFAULT_SPOOL_SORT, DEFAULT_SPOOL_TAB } from '@/domain/spools/spoolList';
import { DEFAULT_PERIOD } from '@/domain/statistics/periods';
import { definePrintPhotosQuery } from '@/hooks/photos/photoQueries';
import {
  defineMaintenanceEditorQuery,
  definePrinterEditorQuery,
} from '@/hooks/printers/printerEditorQueries';
import {
  defineMaintenanceListQuery,
  definePrinterDetailQuery,
  definePrinterListQuery,
} from '@/hooks/printers/printerQueries';
import {
  definePrintDetailQuery,
  definePrintEditorQuery,
  definePrintListQuery,
} from '@/hooks/prints/printQueries';
import {
  defineProjectDetailQuery,
  defineProjectEditorQuery,
  defineProjectListQuery,
} from '@/hooks/projects/projectQueries';
import type { PagedQueryDefinition, QueryDefinition } from '@/hooks/queryOptions';
import { defineCostSettingsEditorQuery } from '@/hooks/settings/costSettingsQueries';
import { defineSpoolEditorQuery } from '@/hooks/spools/spoolEditorQuery';
import {
  defineAdjustWeightQuery,
  defineSpoolDetailQuery,
  defineSpoolListQuery,
  defineSpoolTabTotalsQuery,
} from '@/hooks/spools/spoolQueries';
import { defineStatisticsQuery } from '@/hooks/statistics/statisticsQuery';
import { defineTodoEditorQuery } from '@/hooks/todos/todoEditorQuery';
import {
  defineTodoCountsQuery,
  defineTodoDetailQuery,
  defineTodoListQuery,
} from '@/hooks/todos/todoQueries';
import type { Clock } from '@/services/Clock';
import type { StackRoute } from './routeStack';
import type { RouteName, RouteParams } from './types';

export interface RouteQueries {
  queries?: QueryDefinition<unknown>[];
  pagedQuery?: PagedQueryDefinition<unknown>;
  editorQuery?: QueryDefinition<unknown>;
}

type RouteQueryTable = {
  [Name in RouteName]?: (params: RouteParams[Name], clock: Clock) => RouteQueries;
};

/** What each screen reads for its first frame, with the arguments that the screen itself uses. */
const ROUTE_QUERIES: RouteQueryTable = {
  PrintList: filter => ({ pagedQuery: definePrintListQuery({ ...filter, searchText: '' }) }),
  PrintDetail: ({ printJobId }) => ({
    queries: [definePrintDetailQuery(printJobId), definePrintPhotosQuery(printJobId)],
  }),
  PrintEditor: (request = {}, clock) => ({ editorQuery: definePrintEditorQuery(request, clock) }),
  SpoolList: ({ tab = DEFAULT_SPOOL_TAB } = {}) => ({
    queries: [defineSpoolTabTotalsQuery('')],
    pagedQuery: defineSpoolListQuery({ tab, searchText: '', sort: DEFAULT_SPOOL_SORT }),
  }),
  SpoolDetail: ({ spoolId }) => ({ queries: [defineSpoolDetailQuery(spoolId)] }),
  SpoolEditor: ({ spoolId, duplicateOfId } = {}) => ({
    editorQuery: defineSpoolEditorQuery(spoolId ?? duplicateOfId),
  }),
  AdjustWeight: ({ spoolId }) => ({ editorQuery: defineAdjustWeightQuery(spoolId) }),
  TodoList: ({ status = DEFAULT_TODO_STATUS_FILTER } = {}) => ({
    queries: [defineTodoCountsQuery()],
    pagedQuery: defineTodoListQuery({ status, searchText: '' }),
  }),
  TodoDetail: ({ todoId }) => ({ queries: [defineTodoDetailQuery(todoId)] }),
  TodoEditor: ({ todoId } = {}) => ({ editorQuery: defineTodoEditorQuery(todoId) }),
  PrinterList: () => ({ queries: [definePrinterListQuery()] }),
  PrinterDetail: ({ printerId }) => ({
    queries: [definePrinterDetailQuery(printerId), defineMaintenanceListQuery(printerId)],
  }),
  PrinterEditor: ({ printerId } = {}) => ({ editorQuery: definePrinterEditorQuery(printerId) }),
  MaintenanceEditor: ({ printerId, maintenanceId }) => ({
    editorQuery: defineMaintenanceEditorQuery(printerId, maintenanceId),
  }),
  ProjectList: () => ({ pagedQuery: defineProjectListQuery('') }),
  ProjectDetail: ({ projectId }) => ({ queries: [defineProjectDetailQuery(projectId)] }),
  ProjectEditor: ({ projectId } = {}) => ({ editorQuery: defineProjectEditorQuery(projectId) }),
  Statistics: (_, clock) => ({ queries: [defineStatisticsQuery(DEFAULT_PERIOD, clock.getTime())] }),
  CostSettings: () => ({ editorQuery: defineCostSettingsEditorQuery() }),
};

export function getRouteQueries({ name, params }: StackRoute, clock: Clock): RouteQueries {
  return ROUTE_QUERIES[name as RouteName]?.(params as never, clock) ?? {};
}
