import { calendarDateSchema } from '@/domain/records/fields';
import { MS_PER_DAY } from '@/utils/units';

export type DateOrder = 'dayFirst' | 'monthFirst';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/i;
const TIME_PATTERN = /,?[T\s]+\d{1,2}:\d{2}.*$/i;
const SERIAL_NUMBER_PATTERN = /^([3-6]\d{4})([.,]\d+)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$/;
const DAY_MONTH_NAME_PATTERN = /^(\d{1,2})[a-z]{0,2}[-/. ]+([a-z]{3,})[-/., ]+(\d{4}|\d{2})$/i;
const MONTH_NAME_DAY_PATTERN = /^([a-z]{3,})[-/. ]+(\d{1,2})[a-z]{0,2}[-/., ]+(\d{4}|\d{2})$/i;

/** Returns `YYYY-MM-DD`, or null. `order` applies only to forms such as `01/02/2024`. */
export function parseDate(cell: string, order: DateOrder): string | null {
  const text = cell.replace(WEEKDAY_PATTERN, '').replace(TIME_PATTERN, '');

  const serialNumber = SERIAL_NUMBER_PATTERN.exec(text)?.[1];
  if (serialNumber) {
    const instant = new Date(SPREADSHEET_EPOCH_MS + Number(serialNumber) * MS_PER_DAY);
    return instant.toISOString().slice(0, 'YYYY-MM-DD'.length);
  }
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) {
    return buildDate(yearFirst[1], yearFirst[2], yearFirst[3]);
  }
  const dayFirst =
    DAY_MONTH_NAME_PATTERN.exec(text) ?? (order === 'dayFirst' && YEAR_LAST_PATTERN.exec(text));
  if (dayFirst) {
    return buildDate(dayFirst[3], dayFirst[2], dayFirst[1]);
  }
  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(text) ?? YEAR_LAST_PATTERN.exec(text);
  return monthFirst && buildDate(monthFirst[3], monthFirst[1], monthFirst[2]);
}

/** Returns the order that a header such as `Bought (dd.mm.yyyy)` states. */
export function findHeaderDateOrder(header: string): DateOrder | null {
  if (/(dd|tt|jj)\W?mm/i.test(header)) {
    return 'dayFirst';
  }
  return /mm\W?dd\W?yy/i.test(header) ? 'monthFirst' : null;
}

function buildDate(year = '', month = '', day = ''): string | null {
  const monthNumber = Number(month) || MONTH_NAMES.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).success ? date : null;
}
