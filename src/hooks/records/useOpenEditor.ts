import { useUpgrade } from '@/contexts/UpgradeContext';
import type { LimitedType } from '@/domain/limits';
import { useRunAction } from '@/hooks/useRunAction';
import type { RouteArguments } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Returns a function that opens the editor of a new record, or offers Pro at the cap of `type`. */
export function useOpenEditor(): (type: LimitedType, ...route: RouteArguments) => void {
  const { navigate } = useAppNavigation();
  const { checkLimit } = useUpgrade();
  const runAction = useRunAction();

  return (type, ...route) =>
    runAction(async () => {
      if (await checkLimit(type)) {
        navigate(...route);
      }
    });
}
