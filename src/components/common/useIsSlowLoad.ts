import { useEffect, useState } from 'react';

const SLOW_LOAD_THRESHOLD_MS = 200;

/** True once `isLoading` has lasted long enough for a placeholder or a spinner not to flash. */
export function useIsSlowLoad(isLoading: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isLoading]);

  return isLoading && isSlow;
}
