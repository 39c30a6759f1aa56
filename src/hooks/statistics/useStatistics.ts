import type { UseQueryResult } from '@tanstack/react-query';
import { useStartOfToday } from '@/contexts/TodayContext';
import { getStatistics, type Statistics } from '@/database/statistics/getStatistics';
import type { Period } from '@/domain/statistics/periods';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { toCalendarDate } from '@/utils/formatDate';

export function useStatistics(period: Period): UseQueryResult<Statistics> {
  const today = toCalendarDate(useStartOfToday());
  return useDatabaseQuery(
    ['statistics', period, today],
    database => getStatistics(database, period, today),
    { keepsPreviousData: true },
  );
}
