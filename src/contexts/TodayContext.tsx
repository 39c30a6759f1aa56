import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { MS_PER_MINUTE } from '@/utils/units';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

/** Timers pause while a computer sleeps, so one timer that runs until midnight would be late. */
const MAX_CHECK_INTERVAL_MS = MS_PER_MINUTE;

const TodayContext = createContext<number | null>(null);

interface TodayProviderProps {
  children: ReactNode;
}

/** Follows the local date while the app stays open, and when it returns to the foreground. */
export function TodayProvider({ children }: TodayProviderProps): ReactNode {
  const { clock } = useServices();
  const [todayMs, setTodayMs] = useState(() => startOfDay(clock.getTime()).getTime());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function updateToday(): void {
      const nowMs = clock.getTime();
      const today = startOfDay(nowMs);
      const msUntilMidnight = addDays(today, 1).getTime() - nowMs;
      setTodayMs(today.getTime());
      clearTimeout(timer);
      timer = setTimeout(updateToday, Math.min(msUntilMidnight, MAX_CHECK_INTERVAL_MS));
    }

    updateToday();
    const subscription = AppState.addEventListener('change', updateToday);
    return () => {
      subscription.remove();
      clearTimeout(timer);
    };
  }, [clock]);

  return <TodayContext value={todayMs}>{children}</TodayContext>;
}

/** Returns the last local midnight in epoch milliseconds, and renders again when the date changes. */
export function useStartOfToday(): number {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
