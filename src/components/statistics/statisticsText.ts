import { format } from 'date-fns/format';
import type { Bucket, Period } from '@/domain/statistics/periods';
import type { Metric } from '@/domain/statistics/printTotals';
import { toLocalDate } from '@/utils/formatDate';
import { formatMoney, getCurrencySymbol } from '@/utils/formatMoney';
import { formatCount, formatHours, formatNumber, formatWeight } from '@/utils/formatNumber';

export const PERIOD_LABELS: Record<Period, string> = {
  thisMonth: 'This month',
  sixMonths: '6 months',
  twelveMonths: '12 months',
  thisYear: 'This year',
  lastYear: 'Last year',
  allTime: 'All time',
};

type Formatter = (value: number, currency: string) => string;

interface MetricText {
  label: string;
  /** Beside `label`. */
  formatValue: Formatter;
  /** Without `label`. */
  describeValue: Formatter;
  formatTick: Formatter;
}

export const METRIC_TEXTS: Record<Metric, MetricText> = {
  printCount: {
    label: 'Prints',
    formatValue: count => formatNumber(count),
    describeValue: count => formatCount(count, 'print'),
    formatTick: formatCompactNumber,
  },
  hours: {
    label: 'Print time',
    formatValue: formatHours,
    describeValue: formatHours,
    formatTick: hours => `${formatCompactNumber(hours)} h`,
  },
  grams: {
    label: 'Filament',
    formatValue: formatWeight,
    describeValue: formatWeight,
    formatTick: formatWeight,
  },
  cost: {
    label: 'Cost',
    formatValue: formatMoney,
    describeValue: formatMoney,
    formatTick: (amount, currency) => getCurrencySymbol(currency) + formatCompactNumber(amount),
  },
};

/** `800`, `12k` or `4M`. Hermes has no compact notation in `Intl`. */
function formatCompactNumber(value: number): string {
  if (value >= 1e6) {
    return `${formatNumber(value / 1e6)}M`;
  }
  return value >= 1e4 ? `${formatNumber(value / 1e3)}k` : formatNumber(value);
}

/** `8–14`, `Jan` or `2027`: for an axis. */
export function formatBucketTick({ unit, fromDate, toDate }: Bucket): string {
  const start = toLocalDate(fromDate);
  if (unit !== 'week') {
    return format(start, unit === 'month' ? 'MMM' : 'yyyy');
  }
  const days = new Set([start.getDate(), toLocalDate(toDate).getDate()]);
  return [...days].join('–');
}

/** `8–14 January`, `January 2027` or `2027`. */
export function formatBucketTitle(bucket: Bucket): string {
  const start = toLocalDate(bucket.fromDate);
  if (bucket.unit === 'week') {
    return `${formatBucketTick(bucket)} ${format(start, 'MMMM')}`;
  }
  return format(start, bucket.unit === 'month' ? 'MMMM yyyy' : 'yyyy');
}
