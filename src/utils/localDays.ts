import { addDays } from 'date-fns/addDays';
import { toLocalDate } from './formatDate';

/** Returns the UTC instant of the local midnight that begins `date`, a `YYYY-MM-DD` date. */
export function getDayStart(date: string): string {
  return toLocalDate(date).toISOString();
}

/** Returns the UTC instant of the local midnight that ends `date`. It is not part of that day. */
export function getDayEnd(date: string): string {
  return addDays(toLocalDate(date), 1).toISOString();
}
