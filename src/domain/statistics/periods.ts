import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { min } from 'date-fns/min';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { toCalendarDate, toLocalDate } from '@/utils/formatDate';
import { DAYS_PER_WEEK } from '@/utils/units';

export const PERIODS = [
  'thisMonth',
  'sixMonths',
  'twelveMonths',
  'thisYear',
  'lastYear',
  'allTime',
] as const;

export type Period = (typeof PERIODS)[number];
export const DEFAULT_PERIOD: Period = 'sixMonths';
export type BucketUnit = 'week' | 'month' | 'year';

/** Inclusive local calendar dates, `YYYY-MM-DD`. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

/** The range that one bar of a chart covers. */
export interface Bucket extends DateRange {
  unit: BucketUnit;
}

const MAX_BUCKET_COUNT = 24;
const MONTHS_PER_YEAR = 12;

function createDateRange(start: Date, end: Date): DateRange {
  return { fromDate: toCalendarDate(start), toDate: toCalendarDate(end) };
}

/** Returns the whole months that `period` covers on the date `today`, or null for all time. */
export function getPeriodRange(period: Period, today: string): DateRange | null {
  const month = startOfMonth(toLocalDate(today));
  const previousYear = addMonths(month, -MONTHS_PER_YEAR);
  switch (period) {
    case 'thisMonth':
      return createDateRange(month, endOfMonth(month));
    case 'sixMonths':
      return createDateRange(addMonths(month, -5), endOfMonth(month));
    case 'twelveMonths':
      return createDateRange(addMonths(month, -11), endOfMonth(month));
    case 'thisYear':
      return createDateRange(startOfYear(month), endOfYear(month));
    case 'lastYear':
      return createDateRange(startOfYear(previousYear), endOfYear(previousYear));
    case 'allTime':
      return null;
  }
}

/** Splits one month into weeks, up to 24 months into months, and a longer range into years. */
export function splitIntoBuckets({ fromDate, toDate }: DateRange): Bucket[] {
  const interval = { start: toLocalDate(fromDate), end: toLocalDate(toDate) };
  const monthCount = differenceInCalendarMonths(interval.end, interval.start) + 1;
  if (monthCount === 1) {
    return splitIntoWeeks(startOfMonth(interval.start));
  }
  if (monthCount <= MAX_BUCKET_COUNT) {
    return eachMonthOfInterval(interval).map(month => ({
      unit: 'month',
      ...createDateRange(month, endOfMonth(month)),
    }));
  }
  // The first bucket includes any earlier years, such as that of a mistyped date.
  return eachYearOfInterval(interval)
    .slice(-MAX_BUCKET_COUNT)
    .map((year, index) => ({
      unit: 'year',
      ...createDateRange(index === 0 ? startOfYear(interval.start) : year, endOfYear(year)),
    }));
}

/** Weeks count from the 1st, so that none spans two months. */
function splitIntoWeeks(month: Date): Bucket[] {
  return Array.from({ length: Math.ceil(getDaysInMonth(month) / DAYS_PER_WEEK) }, (_, index) => {
    const start = addDays(month, index * DAYS_PER_WEEK);
    const end = min([addDays(start, DAYS_PER_WEEK - 1), endOfMonth(month)]);
    return { unit: 'week', ...createDateRange(start, end) };
  });
}
