import type { Outcome } from '@/domain/records/printJob';
import { sumBy } from '@/utils/collections';
import { MINUTES_PER_HOUR } from '@/utils/units';

export const METRICS = ['printCount', 'hours', 'grams', 'cost'] as const;

export type Metric = (typeof METRICS)[number];
export type PrintTotals = Record<Metric, number>;

/** The totals of the prints that have one outcome. */
export interface OutcomeTotals {
  outcome: Outcome;
  printCount: number;
  durationMin: number;
  grams: number;
  cost: number;
}

/** Adds up `groups`, or only those with one of `outcomes`. */
export function sumPrintTotals(
  groups: readonly OutcomeTotals[],
  outcomes?: readonly Outcome[],
): PrintTotals {
  const included = groups.filter(group => outcomes?.includes(group.outcome) ?? true);
  return {
    printCount: sumBy(included, group => group.printCount),
    hours: sumBy(included, group => group.durationMin) / MINUTES_PER_HOUR,
    grams: sumBy(included, group => group.grams),
    cost: sumBy(included, group => group.cost),
  };
}
