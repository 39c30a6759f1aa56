import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** An ISO instant, a `YYYY-MM-DD` calendar date, epoch milliseconds or a Date. */
type DateValue = string | number | Date;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** A calendar date becomes local midnight; `new Date(text)` would read it as UTC and shift it. */
export function toLocalDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Returns the local `YYYY-MM-DD` date of `value`. */
export function toCalendarDate(value: DateValue): string {
  return format(toLocalDate(value), 'yyyy-MM-dd');
}

/** `12 Jan 2027`. */
export function formatFullDate(value: DateValue): string {
  return format(toLocalDate(value), 'd MMM yyyy');
}

/** `12 Jan`, with the year if it is not the year of `nowMs`. */
export function formatShortDate(value: DateValue, nowMs: number): string {
  const date = toLocalDate(value);
  return isSameYear(date, nowMs) ? format(date, 'd MMM') : formatFullDate(date);
}

/** `Today`, `Yesterday`, `Tomorrow` or a short date. */
export function formatDate(value: DateValue, nowMs: number): string {
  const dayOffset = differenceInCalendarDays(toLocalDate(value), nowMs);
  return RELATIVE_DAY_NAMES[dayOffset] ?? formatShortDate(value, nowMs);
}

/** `09:15`. */
export function formatTime(value: DateValue): string {
  return format(toLocalDate(value), 'HH:mm');
}

/** `Today, 09:15`. */
export function formatDateTime(value: DateValue, nowMs: number): string {
  return `${formatDate(value, nowMs)}, ${formatTime(value)}`;
}

/** `January`, with the year if it is not the year of `nowMs`. */
export function formatMonth(value: DateValue, nowMs: number): string {
  const date = toLocalDate(value);
  return format(date, isSameYear(date, nowMs) ? 'MMMM' : 'MMMM yyyy');
}
