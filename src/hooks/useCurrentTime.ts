import { useEffect, useReducer } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** Returns the clock's time, and renders again every `intervalMs` unless that is null. */
export function useCurrentTime(intervalMs: number | null): number {
  'use no memo'; // The React Compiler would cache the first reading.
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (intervalMs === null) {
      return;
    }
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return clock.getTime();
}
