import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createContext } from 'react';
import type { Pane } from '@/contexts/PaneContext';
import { isRecordList, RECORD_ROUTES } from './recordRoutes';
import { TABS_ROUTE_NAME } from './routeDefinitions';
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

/** Describes the pane of `route`, which is a route of the stack or, if `isTab`, of the tab navigator. */
export function getPane(layout: PaneLayout, route: StackRoute, isTab: boolean): Pane {
  const { isWide, mainRoutes, detailRoutes, dialogRoutes } = layout;
  const isRoute = (other?: StackRoute): boolean => other?.key === route.key;
  const hasDialog = dialogRoutes.length > 0;

  if (dialogRoutes.some(isRoute)) {
    const isActive = isRoute(dialogRoutes[dialogRoutes.length - 1]);
    return { kind: isWide ? 'dialog' : 'full', isActive, canGoBack: true, selectedRecordId: null };
  }
  if (detailRoutes.some(isRoute)) {
    const isActive = !hasDialog && isRoute(detailRoutes[detailRoutes.length - 1]);
    return {
      kind: 'detail',
      isActive,
      canGoBack: !isRoute(detailRoutes[0]),
      selectedRecordId: null,
    };
  }

  const topRoute = mainRoutes[mainRoutes.length - 1];
  const isOnTop = isTab
    ? topRoute?.name === TABS_ROUTE_NAME && route.name === layout.tabName
    : isRoute(topRoute);
  return {
    kind: isWide && isRecordList(route.name) ? 'list' : 'full',
    isActive: isOnTop && !hasDialog,
    canGoBack: !isTab && !(isWide && hasRole(route, 'section')),
    selectedRecordId: isOnTop ? getSelectedRecordId(layout) : null,
  };
}
