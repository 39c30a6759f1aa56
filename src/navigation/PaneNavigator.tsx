import {
  CommonActions,
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import {
  NativeStackView,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
  type NativeStackTypeBag,
} from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useIsWideLayout } from '@/theme';
import { createPaneLayout, PaneLayoutContext } from './paneLayout';
import { PaneLayoutView } from './PaneLayoutView';
import { moveSectionToTabs, type StackRoute } from './routeStack';

/**
 * A stack navigator that shows its one stack in up to three native stacks: main, detail and dialog.
 * Every window width shows that same stack, so resizing keeps what is open.
 */
function PaneNavigator(props: NativeStackNavigatorProps): ReactNode {
  const { state, descriptors, describe, navigation, NavigationContent } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
  const isWide = useIsWideLayout();
  const layout = useMemo(() => createPaneLayout(state.routes, isWide), [state.routes, isWide]);

  useEffect(() => {
    const narrowState = isWide ? null : moveSectionToTabs(navigation.getState().routes);
    if (narrowState !== null) {
      navigation.dispatch(CommonActions.reset(narrowState));
    }
  }, [isWide, navigation]);

  function renderStack(routes: StackRoute[]): ReactNode {
    return (
      <NativeStackView
        state={{ ...state, routes, index: routes.length - 1 }}
        navigation={navigation}
        descriptors={descriptors}
        describe={describe}
      />
    );
  }

  return (
    <NavigationContent>
      <PaneLayoutContext value={layout}>
        <PaneLayoutView layout={layout} renderStack={renderStack} />
      </PaneLayoutContext>
    </NavigationContent>
  );
}

export function createPaneNavigator<ParamList extends ParamListBase>(): TypedNavigator<
  NativeStackTypeBag<ParamList, undefined>,
  undefined
> {
  return createNavigatorFactory(PaneNavigator)();
}
