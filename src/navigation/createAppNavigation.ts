import {
  CommonActions,
  TabActions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { createId } from '@/utils/ids';
import { RECORD_ROUTES } from './recordRoutes';
import { getRouteDefinition, isTabName } from './routeDefinitions';
import { openRoute, replaceRoute, type StackRoute } from './routeStack';
import type { AppNavigation } from './types';
import type { PreloadRoute } from './usePreloadRoute';

export type NavigationRoot = NavigationContainerRef<ParamListBase>;

export interface CallerScreen {
  key: string;
  name: string;
  isTab: boolean;
  replaceParams: (params: object) => void;
}

/** The latest `createRecord` call for each editor. `routeKey` identifies the editor it opened. */
const creationRequests = new Map<
  string,
  { routeKey: string; onCreated: (recordId: string) => void }
>();

function createRoute(name: string, params?: object): StackRoute {
  return { key: `${name}-${createId()}`, name, params };
}

/** Without `caller`, as for the sidebar or a notification, the top screen counts as the caller. */
export function createAppNavigation(
  root: NavigationRoot,
  preloadRoute: PreloadRoute,
  caller?: CallerScreen,
): AppNavigation {
  function getRoutes(): StackRoute[] {
    return root.getRootState()?.routes ?? [];
  }

  /** Returns -1 once the caller has closed. */
  function getCallerIndex(): number {
    if (caller === undefined) {
      return getRoutes().length - 1;
    }
    return caller.isTab ? 0 : getRoutes().findIndex(route => route.key === caller.key);
  }

  function setRoutes(routes: StackRoute[]): void {
    const state = root.getRootState();
    if (state !== undefined) {
      root.dispatch({
        ...CommonActions.reset({ ...state, routes, index: routes.length - 1 }),
        target: state.key,
      });
    }
  }

  /** Returns the route on top afterwards. */
  function pushRoute(route: StackRoute): StackRoute {
    // On a phone, a covered input would keep the keyboard up and receive what is typed.
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
    const callerIndex = getCallerIndex();
    const routes = openRoute(
      getRoutes(),
      callerIndex < 0 ? getRoutes().length - 1 : callerIndex,
      route,
    );
    setRoutes(routes);
    return routes[routes.length - 1] ?? route;
  }

  function showRoute(route: StackRoute): void {
    if (isTabName(route.name) && getRoutes().length === 1) {
      root.dispatch(TabActions.jumpTo(route.name, route.params));
    } else {
      pushRoute(route);
    }
  }

  function navigate(name: string, params?: object): void {
    if (name === caller?.name && getRouteDefinition(name).role === 'section') {
      caller.replaceParams(params ?? {});
    } else {
      const route = createRoute(name, params);
      void preloadRoute(route).then(() => showRoute(route));
    }
  }

  function goBack(): void {
    if (getCallerIndex() > 0) {
      setRoutes(getRoutes().slice(0, getCallerIndex()));
    }
  }

  function replace(name: string, params?: object): void {
    const callerIndex = getCallerIndex();
    if (callerIndex === 1 && isTabName(name)) {
      goBack();
      showRoute(createRoute(name, params));
    } else if (callerIndex > 0) {
      setRoutes(replaceRoute(getRoutes(), callerIndex, createRoute(name, params)));
    }
  }

  function createRecord(editorName: string, onCreated: (recordId: string) => void): void {
    creationRequests.set(editorName, {
      routeKey: pushRoute(createRoute(editorName)).key,
      onCreated,
    });
  }

  function completeEditor(recordId: string): void {
    const request = caller && creationRequests.get(caller.name);
    const onCreated = request?.routeKey === caller?.key ? request?.onCreated : undefined;
    const recordRoutes = RECORD_ROUTES.find(({ editorName }) => editorName === caller?.name);
    if (onCreated === undefined && recordRoutes !== undefined) {
      replace(recordRoutes.detailName, { [recordRoutes.idParam]: recordId });
    } else {
      goBack();
      onCreated?.(recordId);
    }
  }

  return { navigate, replace, goBack, createRecord, completeEditor };
}
