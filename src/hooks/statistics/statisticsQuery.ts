import { getStatistics, type Statistics } from '@/database/statistics/getStatistics';
import type { Period } from '@/domain/statistics/periods';
import type { QueryDefinition } from '@/hooks/queryOptions';
import { toCalendarDate } from '@/utils/formatDate';

export function defineStatisticsQuery(period: Period, nowMs: number): QueryDefinition<Statistics> {
  const today = toCalendarDate(nowMs);
  return {
    key: ['statistics', period, today],
    read: database => getStatistics(database, period, today),
  };
}
