import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { PaneContext, type Pane } from '@/contexts/PaneContext';
import { CloseShortcut } from './CloseShortcut';
import { createAppNavigation } from './createAppNavigation';
import { getPane, PaneLayoutContext } from './paneLayout';
import { ScreenErrorState } from './ScreenErrorState';
import { AppNavigationContext } from './useAppNavigation';
import { useNavigationRoot } from './useNavigationRoot';

interface ScreenFrameProps {
  isTab: boolean;
  children: ReactNode;
}

/** Gives a screen its pane and navigation, and hides it from focus while it is covered. */
export function ScreenFrame({ isTab, children }: ScreenFrameProps): ReactNode {
  const root = useNavigationRoot();
  const { dispatch } = useNavigation();
  const { key, name } = useRoute();
  const layout = useContext(PaneLayoutContext);
  const { kind, isActive, canGoBack, selectedRecordId } = getPane(layout, { key, name }, isTab);

  const pane = useMemo<Pane>(
    () => ({ kind, isActive, canGoBack, selectedRecordId }),
    [kind, isActive, canGoBack, selectedRecordId],
  );
  const appNavigation = useMemo(() => {
    const replaceParams = (params: object): void => dispatch(CommonActions.replaceParams(params));
    return createAppNavigation(root, { key, name, isTab, replaceParams });
  }, [root, key, name, isTab, dispatch]);

  return (
    <PaneContext value={pane}>
      <AppNavigationContext value={appNavigation}>
        <CloseShortcut />
        {/* Fabric flattens a collapsable view unless it is hidden, which would re-attach the screen. */}
        <View aria-hidden={!isActive} inert={!isActive} collapsable={false} style={styles.screen}>
          <ErrorBoundary FallbackComponent={ScreenErrorState}>{children}</ErrorBoundary>
        </View>
      </AppNavigationContext>
    </PaneContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
