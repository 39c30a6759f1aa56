import {
  formatDate,
  formatDateTime,
  formatMonth,
  toCalendarDate,
  toLocalDate,
} from '@/utils/formatDate';

const NOW_MS = new Date(2027, 0, 15, 0, 5).getTime();

it.each([
  ['2027-01-15', 'Today'],
  ['2027-01-14', 'Yesterday'],
  ['2027-01-16', 'Tomorrow'],
  ['2027-03-01', '1 Mar'],
  ['2026-12-24', '24 Dec 2026'],
])('formats %s as %s', (date, expected) => {
  expect(formatDate(date, NOW_MS)).toBe(expected);
});

it('reads a calendar date as local midnight', () => {
  expect(toLocalDate('2027-03-01')).toEqual(new Date(2027, 2, 1));
});

it('gives the local date of an instant just before midnight', () => {
  expect(toCalendarDate(new Date(2027, 2, 1, 23, 59).toISOString())).toBe('2027-03-01');
});

it('counts calendar days, not 24-hour periods', () => {
  expect(formatDateTime(new Date(2027, 0, 14, 23, 55), NOW_MS)).toBe('Yesterday, 23:55');
});

it('adds the year to a month of another year', () => {
  expect(formatMonth('2026-12-24', NOW_MS)).toBe('December 2026');
});
