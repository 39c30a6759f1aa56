import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { PrintListScreen } from '@/screens/prints/PrintListScreen';
import { MoreScreen } from '@/screens/settings/MoreScreen';
import { SpoolListScreen } from '@/screens/spools/SpoolListScreen';
import { TodoListScreen } from '@/screens/todos/TodoListScreen';
import { useIsWideLayout } from '@/theme';
import { isRecordList } from './recordRoutes';
import { ROUTE_DEFINITIONS, type TabName } from './routeDefinitions';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';
import type { RouteParams } from './types';
import { useListPaneWidth } from './useListPaneWidth';

// A browser's Back retraces every tab that was visited. Android's returns to Home.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

const Tab = createBottomTabNavigator<Pick<RouteParams, TabName>>();

function renderTabLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFrame isTab>{children}</ScreenFrame>;
}

export function TabNavigator(): ReactNode {
  const isWide = useIsWideLayout();
  const listWidth = useListPaneWidth();

  return (
    <Tab.Navigator
      backBehavior={BACK_BEHAVIOR}
      tabBar={props => !isWide && <TabBar {...props} />}
      screenLayout={renderTabLayout}
      screenOptions={({ route }) => ({
        title: ROUTE_DEFINITIONS[route.name].title,
        headerShown: false,
        // A list that mounts behind the wider Home must measure its rows at its own width.
        sceneStyle: isWide && isRecordList(route.name) && { width: listWidth },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {/* The first list to mount also initialises the list libraries, so it mounts at startup. */}
      <Tab.Screen name="PrintList" component={PrintListScreen} options={{ lazy: false }} />
      <Tab.Screen name="SpoolList" component={SpoolListScreen} />
      <Tab.Screen name="TodoList" component={TodoListScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
