import { NavigationContainerRefContext } from '@react-navigation/native';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { NavigationRoot } from './createAppNavigation';

export function useNavigationRoot(): NavigationRoot {
  return useRequiredContext(NavigationContainerRefContext, 'NavigationContainer');
}
