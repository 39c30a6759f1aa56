import type {
  NavigationRoute,
  NavigationState,
  ParamListBase,
  PartialState,
} from '@react-navigation/native';
import { getRouteDefinition, isTabName } from './routeDefinitions';

export type StackRoute = NavigationRoute<ParamListBase, string>;

export function hasRole(route: StackRoute, role: 'section' | 'detail' | 'dialog'): boolean {
  return getRouteDefinition(route.name).role === role;
}

function isSameScreen(first: StackRoute | undefined, second: StackRoute): boolean {
  return (
    first?.name === second.name && JSON.stringify(first.params) === JSON.stringify(second.params)
  );
}

/**
 * Returns the stack after the screen at `callerIndex` opens `route`. The route replaces whatever
 * the caller opened before, so a list swaps its detail and a double tap opens one screen. A detail
 * stays open under a dialog or a new section.
 */
export function openRoute(
  routes: StackRoute[],
  callerIndex: number,
  route: StackRoute,
): StackRoute[] {
  if (isSameScreen(routes[routes.length - 1], route)) {
    return routes;
  }
  const keptRoutes = routes.filter(
    (other, index) =>
      index <= callerIndex || (hasRole(other, 'detail') && !hasRole(route, 'detail')),
  );
  return [...keptRoutes, route];
}

/**
 * Returns the stack after `route` replaces the screen at `callerIndex`. A screen of the same name
 * directly below is replaced too, so that saving never stacks one print's detail on another's.
 */
export function replaceRoute(
  routes: StackRoute[],
  callerIndex: number,
  route: StackRoute,
): StackRoute[] {
  const routeBelow = routes[callerIndex - 1];
  if (isSameScreen(routeBelow, route)) {
    return routes.slice(0, callerIndex);
  }
  const keptCount = routeBelow?.name === route.name ? callerIndex - 1 : callerIndex;
  return [...routes.slice(0, keptCount), route];
}

/**
 * The sidebar adds each section to the stack, where a narrow window would show it without the tab
 * bar. Returns the stack with the latest such section as the selected tab and only what was opened
 * after it, or null if there is none. A list that has a filter as its params stays on the stack.
 */
export function moveSectionToTabs(routes: StackRoute[]): PartialState<NavigationState> | null {
  const sectionIndex = routes
    .map(route => isTabName(route.name) && !route.params)
    .lastIndexOf(true);
  const [tabsRoute] = routes;
  const section = routes[sectionIndex];
  if (tabsRoute === undefined || section === undefined) {
    return null;
  }
  const laterRoutes = routes
    .slice(sectionIndex + 1)
    .map(({ key, name, params }) => ({ key, name, params }));
  return {
    routes: [{ ...tabsRoute, state: { routes: [{ name: section.name }] } }, ...laterRoutes],
  };
}
