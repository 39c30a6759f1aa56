import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createContext } from 'react';
import type { Pane } from '@/contexts/PaneContext';
import { isRecordList, RECORD_ROUTES } from './recordRoutes';
import { hasRole, type StackRoute } from './routeStack';

/** One stack of routes, divided among the areas of the window. */
export interface PaneLayout {
  isWide: boolean;
  tabName: string;
  /** The latest section that was opened. */
  sectionName: string;
  hasDetailPane: boolean;
  mainRoutes: StackRoute[];
  detailRoutes: StackRoute[];
  /** The first dialog and everything opened from it. */
  dialogRoutes: StackRoute[];
}

/** `routes[0]` is the tab navigator. */
export function createPaneLayout(routes: StackRoute[], isWide: boolean): PaneLayout {
  const dialogIndex = routes.findIndex(route => hasRole(route, 'dialog'));
  const pageRoutes = dialogIndex < 0 ? routes : routes.slice(0, dialogIndex);
  const sectionIndex = pageRoutes.map(route => hasRole(route, 'section')).lastIndexOf(true);
  const tabName = (routes[0] && getFocusedRouteNameFromRoute(routes[0])) ?? 'Home';
  const sectionName = sectionIndex > 0 ? (routes[sectionIndex]?.name ?? tabName) : tabName;
  const hasDetailPane = isWide && isRecordList(sectionName);
  const detailIndex = hasDetailPane ? sectionIndex + 1 : pageRoutes.length;
  // The sidebar adds to the stack so that Back retraces it. Earlier sections need not stay mounted.
  const firstMountedIndex = isWide ? sectionIndex : 0;

  return {
    isWide,
    tabName,
    sectionName,
    hasDetailPane,
    mainRoutes: pageRoutes
      .slice(0, detailIndex)
      .filter((_, index) => index === 0 || index >= firstMountedIndex),
    detailRoutes: pageRoutes.slice(detailIndex),
    dialogRoutes: routes.slice(pageRoutes.length),
  };
}

export const PaneLayoutContext = createContext<PaneLayout>(createPaneLayout([], false));

function getSelectedRecordId({ sectionName, detailRoutes: [route] }: PaneLayout): string | null {
  const recordRoutes = RECORD_ROUTES.find(({ listName }) => listName === sectionName);
  if (recordRoutes === undefined || route?.name !== recordRoutes.detailName) {
    return null;
  }
  const params: Record<string, unknown> = { ...route.params };
  return String(params[recordRoutes.idParam]);
}

/** True if another screen lies over `route` in its own pane, so that none of it can be seen. */
export function isRouteCovered(layout: PaneLayout, route: StackRoute, isTab: boolean): boolean {
  const { mainRoutes, detailRoutes, dialogRoutes, tabName } = layout;
  if (isTab) {
    return mainRoutes.length > 1 || route.name !== tabName;
  }
  return [mainRoutes, detailRoutes, dialogRoutes].every(routes => routes.at(-1)?.key !== route.key);
}

/** False while another screen or a dialog is over `route`. A list beside its detail is active. */
export function isRouteActive(layout: PaneLayout, route: StackRoute, isTab: boolean): boolean {
  const topDialogRoute = layout.dialogRoutes.at(-1);
  return topDialogRoute ? topDialogRoute.key === route.key : !isRouteCovered(layout, route, isTab);
}

/** Describes the pane of `route`, which is a route of the stack or, if `isTab`, of the tab navigator. */
export function getPane(layout: PaneLayout, route: StackRoute, isTab: boolean): Pane {
  const { isWide, detailRoutes, dialogRoutes } = layout;
  const isRoute = (other?: StackRoute): boolean => other?.key === route.key;

  if (dialogRoutes.some(isRoute)) {
    return { kind: isWide ? 'dialog' : 'full', canGoBack: true, selectedRecordId: null };
  }
  if (detailRoutes.some(isRoute)) {
    return { kind: 'detail', canGoBack: !isRoute(detailRoutes[0]), selectedRecordId: null };
  }
  return {
    kind: isWide && isRecordList(route.name) ? 'list' : 'full',
    canGoBack: !isTab && !(isWide && hasRole(route, 'section')),
    selectedRecordId: isRouteCovered(layout, route, isTab) ? null : getSelectedRecordId(layout),
  };
}
