import type { UseQueryResult } from '@tanstack/react-query';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useStartOfToday } from '@/contexts/TodayContext';
import { getLimitUsage } from '@/database/limits';
import { getOutcomeCounts } from '@/database/printers/readPrinters';
import { getPrintTotals, type PrintTotals } from '@/database/printJobs/getPrintTotals';
import type { LimitUsage } from '@/domain/limits';
import type { OutcomeCounts } from '@/domain/prints/successRate';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { toCalendarDate } from '@/utils/formatDate';
import { getDayEnd, getDayStart } from '@/utils/localDays';

export interface MonthSummary extends PrintTotals {
  fromDate: string;
  toDate: string;
}

export interface HomeSummary {
  recordCounts: LimitUsage;
  outcomeCounts: OutcomeCounts;
  /** The current month in the device's time zone. */
  month: MonthSummary;
}

export function useHomeSummary(): UseQueryResult<HomeSummary> {
  const monthStart = startOfMonth(useStartOfToday());
  const fromDate = toCalendarDate(monthStart);
  const toDate = toCalendarDate(endOfMonth(monthStart));

  return useDatabaseQuery({
    key: ['homeSummary', fromDate],
    read: async database => {
      const [recordCounts, outcomeCounts, totals] = await Promise.all([
        getLimitUsage(database),
        getOutcomeCounts(database),
        getPrintTotals(database, getDayStart(fromDate), getDayEnd(toDate)),
      ]);

      return { recordCounts, outcomeCounts, month: { ...totals, fromDate, toDate } };
    },
  });
}
