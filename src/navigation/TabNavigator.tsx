import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { PrintListScreen } from '@/screens/prints/PrintListScreen';
import { MoreScreen } from '@/screens/settings/MoreScreen';
import { SpoolListScreen } from '@/screens/spools/SpoolListScreen';
import { TodoListScreen } from '@/screens/todos/TodoListScreen';
import { ICON_SIZE, SPACING, useIsWideLayout } from '@/theme';
import { ROUTE_DEFINITIONS, type TabName } from './routeDefinitions';
import { ScreenFrame } from './ScreenFrame';
import { SECTION_ICONS } from './sectionIcons';
import type { RouteParams } from './types';

const TAB_BAR_HEIGHT = 58;
// A browser's Back retraces every tab that was visited. Android's returns to Home.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

const Tab = createBottomTabNavigator<Pick<RouteParams, TabName>>();

function createTabOptions(name: TabName): BottomTabNavigationOptions {
  const { title } = ROUTE_DEFINITIONS[name];
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        icon={SECTION_ICONS[name]}
        color={focused ? 'accent' : 'textSecondary'}
        size={ICON_SIZE.lg}
      />
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="smallStrong"
        color={focused ? 'accent' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {title}
      </AppText>
    ),
  };
}

function renderTabLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFrame isTab>{children}</ScreenFrame>;
}

export function TabNavigator(): ReactNode {
  const isWide = useIsWideLayout();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      backBehavior={BACK_BEHAVIOR}
      tabBar={isWide ? () => null : undefined}
      screenLayout={renderTabLayout}
      screenOptions={({ route }) => ({
        ...createTabOptions(route.name),
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: SPACING.xs / 2 },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="PrintList" component={PrintListScreen} />
      <Tab.Screen name="SpoolList" component={SpoolListScreen} />
      <Tab.Screen name="TodoList" component={TodoListScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
