import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type ParamListBase,
  type PartialState,
} from '@react-navigation/native';
import { z } from 'zod';
import { OUTCOMES } from '@/domain/records/printJob';
import { MATERIALS } from '@/domain/records/spool';
import { TODO_STATUSES } from '@/domain/records/todo';
import { SPOOL_TABS } from '@/domain/spools/spoolList';
import {
  getRouteDefinition,
  isTabName,
  ROUTE_DEFINITIONS,
  TABS_ROUTE_NAME,
} from './routeDefinitions';

type LinkState = PartialState<NavigationState>;

export const LINK_PREFIX = 'nozzlebook://';

const PATH_CONFIG = {
  screens: Object.fromEntries(
    Object.entries(ROUTE_DEFINITIONS).map(([name, { path }]) => [name, path]),
  ),
};

const idSchema = z.string().optional().catch(undefined);
const dateSchema = z.iso.date().optional().catch(undefined);

/** Drops the query parameters that no screen takes, and the values that a screen could not use. */
const linkParamsSchema = z.object({
  printJobId: idSchema,
  spoolId: idSchema,
  printerId: idSchema,
  projectId: idSchema,
  todoId: idSchema,
  maintenanceId: idSchema,
  photoId: idSchema,
  duplicateOfId: idSchema,
  fromDate: dateSchema,
  toDate: dateSchema,
  outcome: z.enum(OUTCOMES).optional().catch(undefined),
  material: z.enum(MATERIALS).optional().catch(undefined),
  tab: z.enum(SPOOL_TABS).optional().catch(undefined),
  status: z
    .enum(['open', 'all', 'unpaid', ...TODO_STATUSES])
    .optional()
    .catch(undefined),
});

/** Returns the stack that ends at screen `name`: the tab navigator, its parents, then the screen. */
function createRoutes(name: string, params?: object): LinkState['routes'] {
  if (isTabName(name)) {
    return [{ name: TABS_ROUTE_NAME, state: { routes: [{ name, params }] } }];
  }
  return [...createRoutes(getRouteDefinition(name).parent ?? 'Home'), { name, params }];
}

/** An unknown `path` leads to Home. */
export function parsePath(path: string): LinkState {
  const route = getStateFromPath(path, PATH_CONFIG)?.routes[0];
  const params = route?.params && linkParamsSchema.parse(route.params);
  return { routes: createRoutes(route?.name ?? 'Home', params) };
}

export function formatPath(name: string, params: object = {}): string {
  const definedParams = Object.fromEntries(
    Object.entries(params).filter(([, value]) => value !== undefined),
  );
  return getPathFromState({ routes: [{ name, params: definedParams }] }, PATH_CONFIG);
}

/** An address names the top screen alone, wherever in the navigators that screen is. */
export const LINKING: LinkingOptions<ParamListBase> = {
  prefixes: [LINK_PREFIX],
  getStateFromPath: parsePath,
  getPathFromState: state => {
    const route = findFocusedRoute(state);
    return route === undefined || route.name === TABS_ROUTE_NAME
      ? '/'
      : formatPath(route.name, route.params);
  },
  // Without an action, a link resets the stack to what `parsePath` returns.
  getActionFromState: () => undefined,
};
