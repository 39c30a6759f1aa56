import { endOfMonth } from 'date-fns/endOfMonth';
import type { CardListSection } from '@/components/common/CardList';
import type { MonthlyPrintListItem, PrintFilter } from '@/database/printJobs/listPrintJobs';
import { groupBy } from '@/utils/collections';
import { formatMonth, formatShortDate, toCalendarDate, toLocalDate } from '@/utils/formatDate';
import { formatCount, formatWeight } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

export function buildMonthSections(
  prints: readonly MonthlyPrintListItem[],
  nowMs: number,
): CardListSection<MonthlyPrintListItem>[] {
  return [...groupBy(prints, print => print.month.startsAt)].map(([startsAt, items]) => {
    const { printCount = 0, totalGrams = 0 } = items[0]?.month ?? {};
    return {
      key: startsAt,
      title: formatMonth(startsAt, nowMs),
      detail: joinDetails([formatCount(printCount, 'print'), formatWeight(totalGrams)]),
      items,
    };
  });
}

/** `January` for a whole month, otherwise its dates. Null if the filter has no date. */
export function describeDateRange({ fromDate, toDate }: PrintFilter, nowMs: number): string | null {
  if (fromDate === undefined) {
    return toDate === undefined ? null : `Until ${formatShortDate(toDate, nowMs)}`;
  }
  if (toDate === undefined) {
    return `Since ${formatShortDate(fromDate, nowMs)}`;
  }
  const isWholeMonth =
    fromDate.endsWith('-01') && toDate === toCalendarDate(endOfMonth(toLocalDate(fromDate)));
  return isWholeMonth
    ? formatMonth(fromDate, nowMs)
    : `${formatShortDate(fromDate, nowMs)} – ${formatShortDate(toDate, nowMs)}`;
}
