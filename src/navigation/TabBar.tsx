import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { createThemedStyles } from '@/theme';
import { PaneLayoutContext } from './paneLayout';
import { TAB_NAMES, type TabName } from './routeDefinitions';
import { TabBarItem } from './TabBarItem';
import { usePreloadRoute } from './usePreloadRoute';

const TAB_BAR_HEIGHT = 58;

/** Renders two items when the tab changes. The library's bar renders all five, each icon twice. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const isCovered = useContext(PaneLayoutContext).mainRoutes.length > 1;
  const selectedName = state.routes[state.index]?.name;
  const preloadRoute = usePreloadRoute();
  const selectTab = useLatestCallback(async (name: TabName) => {
    const route = state.routes.find(tabRoute => tabRoute.name === name);
    if (route) {
      await preloadRoute(route);
      navigation.navigate(name, route.params);
    }
  });

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        isCovered && styles.covered,
        {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      {TAB_NAMES.map(name => (
        <TabBarItem
          key={name}
          name={name}
          isSelected={name === selectedName}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  covered: { contentVisibility: 'hidden' },
}));
