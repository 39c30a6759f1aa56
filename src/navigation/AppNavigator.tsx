import {
  NavigationContainer,
  useNavigationContainerRef,
  type DocumentTitleOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { BackgroundTasks } from '@/components/app/BackgroundTasks';
import { ToastOutlet } from '@/components/app/ToastOutlet';
import { UpgradeProvider } from '@/components/pro/UpgradeProvider';
import { SlicerFileDropTarget } from '@/components/slicer/SlicerFileDropTarget';
import { DialogProvider } from '@/contexts/DialogContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { createNavigationTheme, useTheme } from '@/theme';
import { createAppNavigation } from './createAppNavigation';
import { LINKING } from './linking';
import { RootNavigator } from './RootNavigator';
import { AppNavigationContext } from './useAppNavigation';
import { usePreloadRoute } from './usePreloadRoute';

const DOCUMENT_TITLE: DocumentTitleOptions = {
  formatter: options => (options?.title ? `${options.title} · Nozzlebook` : 'Nozzlebook'),
};

/** The screens, inside the providers that may navigate or draw over them. */
export function AppNavigator(): ReactNode {
  const theme = useTheme();
  const root = useNavigationContainerRef<ParamListBase>();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const preloadRoute = usePreloadRoute();
  const appNavigation = useMemo(
    () => createAppNavigation(root, preloadRoute),
    [root, preloadRoute],
  );

  return (
    <NavigationContainer
      ref={root}
      theme={navigationTheme}
      linking={LINKING}
      documentTitle={DOCUMENT_TITLE}
    >
      <AppNavigationContext value={appNavigation}>
        <ToastProvider>
          <Portal.Host>
            <UpgradeProvider>
              <DialogProvider>
                <RootNavigator />
                <ToastOutlet />
                <BackgroundTasks />
                <SlicerFileDropTarget />
              </DialogProvider>
            </UpgradeProvider>
          </Portal.Host>
        </ToastProvider>
      </AppNavigationContext>
    </NavigationContainer>
  );
}
