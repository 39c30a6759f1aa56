import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme';
import { PaneLayoutContext } from './paneLayout';
import { TAB_NAMES, type TabName } from './routeDefinitions';
import { TabBarItem } from './TabBarItem';

const TAB_BAR_HEIGHT = 58;

/** Renders two items when the tab changes. The library's bar renders all five, each icon twice. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const isCovered = useContext(PaneLayoutContext).mainRoutes.length > 1;
  const selectedName = state.routes[state.index]?.name;
  const selectTab = useCallback(
    (name: TabName) => navigation.navigate(name, undefined, { merge: true }),
    [navigation],
  );

  return (
    <View
      role="tablist"
      inert={isCovered}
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
