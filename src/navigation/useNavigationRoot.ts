import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

import type { NavigationRoot } from './createAppNavigation';

export function useNavigationRoot(): NavigationRoot {
  const root = useContext(NavigationContainerRefContext);
  if (root === undefined) {
    throw new Error('useNavigationRoot must be called inside a NavigationContainer.');
  }
  return root;
}
