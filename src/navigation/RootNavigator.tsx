import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { useExtraScreen } from '@/contexts/ExtraScreenContext';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { PhotoViewerScreen } from '@/screens/photos/PhotoViewerScreen';
import { MaintenanceEditorScreen } from '@/screens/printers/MaintenanceEditorScreen';
import { PrinterDetailScreen } from '@/screens/printers/PrinterDetailScreen';
import { PrinterEditorScreen } from '@/screens/printers/PrinterEditorScreen';
import { PrinterListScreen } from '@/screens/printers/PrinterListScreen';
import { PrintDetailScreen } from '@/screens/prints/PrintDetailScreen';
import { PrintEditorScreen } from '@/screens/prints/PrintEditorScreen';
import { PrintListScreen } from '@/screens/prints/PrintListScreen';
import { ProjectDetailScreen } from '@/screens/projects/ProjectDetailScreen';
import { ProjectEditorScreen } from '@/screens/projects/ProjectEditorScreen';
import { ProjectListScreen } from '@/screens/projects/ProjectListScreen';
import { CostSettingsScreen } from '@/screens/settings/CostSettingsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { AdjustWeightScreen } from '@/screens/spools/AdjustWeightScreen';
import { SpoolDetailScreen } from '@/screens/spools/SpoolDetailScreen';
import { SpoolEditorScreen } from '@/screens/spools/SpoolEditorScreen';
import { SpoolImportScreen } from '@/screens/spools/SpoolImportScreen';
import { SpoolListScreen } from '@/screens/spools/SpoolListScreen';
import { StatisticsScreen } from '@/screens/statistics/StatisticsScreen';
import { SignInScreen } from '@/screens/sync/SignInScreen';
import { SyncScreen } from '@/screens/sync/SyncScreen';
import { TodoDetailScreen } from '@/screens/todos/TodoDetailScreen';
import { TodoEditorScreen } from '@/screens/todos/TodoEditorScreen';
import { TodoListScreen } from '@/screens/todos/TodoListScreen';
import { useIsWideLayout } from '@/theme';
import { createPaneNavigator } from './PaneNavigator';
import { getRouteDefinition, TABS_ROUTE_NAME } from './routeDefinitions';
import { ScreenFrame } from './ScreenFrame';
import { TabNavigator } from './TabNavigator';
import type { RouteParams } from './types';

const Stack = createPaneNavigator<RouteParams & { [TABS_ROUTE_NAME]: undefined }>();

// A browser gives the screen under a card `display: none`. Its list would then measure every row as
// zero and mount more of them, so `ScreenFrame` hides it instead.
const PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFrame isTab={false}>{children}</ScreenFrame>;
}

/** The tabs' screens are here too: opened from a detail, a list is pushed, so Back returns to it. */
export function RootNavigator(): ReactNode {
  const extraScreen = useExtraScreen();
  const isWide = useIsWideLayout();

  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        title: getRouteDefinition(route.name).title,
        headerShown: false,
        presentation: PRESENTATION,
        animation: isWide ? 'none' : 'default',
        // The sidebar's sections are not a hierarchy to swipe back through.
        gestureEnabled: !isWide || getRouteDefinition(route.name).role !== 'section',
      })}
    >
      <Stack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
      <Stack.Group screenLayout={renderScreenLayout}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="PrintList" component={PrintListScreen} />
        <Stack.Screen
          name="PrintDetail"
          component={PrintDetailScreen}
          // iOS 26 goes back on a swipe from anywhere, which would include the photo carousel.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="PrintEditor" component={PrintEditorScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="SpoolList" component={SpoolListScreen} />
        <Stack.Screen name="SpoolDetail" component={SpoolDetailScreen} />
        <Stack.Screen name="SpoolEditor" component={SpoolEditorScreen} />
        <Stack.Screen name="AdjustWeight" component={AdjustWeightScreen} />
        <Stack.Screen name="SpoolImport" component={SpoolImportScreen} />
        <Stack.Screen name="TodoList" component={TodoListScreen} />
        <Stack.Screen name="TodoDetail" component={TodoDetailScreen} />
        <Stack.Screen name="TodoEditor" component={TodoEditorScreen} />
        <Stack.Screen name="PrinterList" component={PrinterListScreen} />
        <Stack.Screen name="PrinterDetail" component={PrinterDetailScreen} />
        <Stack.Screen name="PrinterEditor" component={PrinterEditorScreen} />
        <Stack.Screen name="MaintenanceEditor" component={MaintenanceEditorScreen} />
        <Stack.Screen name="ProjectList" component={ProjectListScreen} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
        <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="CostSettings" component={CostSettingsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        {extraScreen && (
          <Stack.Screen
            name="Extra"
            component={extraScreen.component}
            options={{ title: extraScreen.title }}
          />
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
}
