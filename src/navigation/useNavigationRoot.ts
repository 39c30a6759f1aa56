import { NavigationContainerRefContext } from '@react-navigation/native';

import type { NavigationRoot } from './createAppNavigation';
import { useRequiredContext } from '@/contexts/useRequiredContext';

export function useNavigationRoot(): NavigationRoot {
  return useRequiredContext(NavigationContainerRefContext, 'NavigationContainer');
}
