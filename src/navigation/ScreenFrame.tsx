import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { PaneContext, type Pane } from '@/contexts/PaneContext';
import { ScreenActivityProvider } from '@/contexts/ScreenActivityContext';
import { CloseShortcut } from './CloseShortcut';
import { createAppNavigation } from './createAppNavigation';
import { getPane, isRouteActive, isRouteCovered, PaneLayoutContext } from './paneLayout';
import { ScreenErrorState } from './ScreenErrorState';
import { AppNavigationContext } from './useAppNavigation';
import { useNavigationRoot } from './useNavigationRoot';
import { usePreloadRoute } from './usePreloadRoute';

interface ScreenFrameProps {
  isTab: boolean;
  children: ReactNode;
}

/** Gives a screen its pane and navigation, and hides it from focus while it is covered. */
export function ScreenFrame({ isTab, children }: ScreenFrameProps): ReactNode {
  const root = useNavigationRoot();
  const preloadRoute = usePreloadRoute();
  const { dispatch } = useNavigation();
  const { key, name } = useRoute();
  const layout = useContext(PaneLayoutContext);
  const { kind, canGoBack, selectedRecordId } = getPane(layout, { key, name }, isTab);
  const isCovered = isRouteCovered(layout, { key, name }, isTab);
  const isActive = isRouteActive(layout, { key, name }, isTab);

  const pane = useMemo<Pane>(
    () => ({ kind, canGoBack, selectedRecordId }),
    [kind, canGoBack, selectedRecordId],
  );
  const appNavigation = useMemo(() => {
    const replaceParams = (params: object): void => dispatch(CommonActions.replaceParams(params));
    return createAppNavigation(root, preloadRoute, { key, name, isTab, replaceParams });
  }, [root, preloadRoute, key, name, isTab, dispatch]);

  return (
    <PaneContext value={pane}>
      <ScreenActivityProvider isActive={isActive}>
        <AppNavigationContext value={appNavigation}>
          <CloseShortcut />
          {/* Fabric flattens a collapsable view unless it is hidden, which would re-attach the screen. */}
          <View
            aria-hidden={!isActive}
            collapsable={false}
            style={[styles.screen, isCovered && styles.covered]}
          >
            <ErrorBoundary FallbackComponent={ScreenErrorState}>{children}</ErrorBoundary>
          </View>
        </AppNavigationContext>
      </ScreenActivityProvider>
    </PaneContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { contentVisibility: 'hidden' },
});
