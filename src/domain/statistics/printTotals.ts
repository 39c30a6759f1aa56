import { sumBy } from '@/utils/collections';
import { MINUTES_PER_HOUR } from '@/utils/units';
import type { Outcome } from '../records/printJob';
import { calculateSuccessRate } from '../successRate';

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

export interface PrinterFigures {
  printCount: number;
  hours: number;
  successRate: number;
  costPerHour: number;
}

/** `groups` must hold at least one print. */
export function calculatePrinterFigures(groups: readonly OutcomeTotals[]): PrinterFigures {
  const { printCount, hours, cost } = sumPrintTotals(groups);
  const countPrints = (outcome: Outcome): number => sumPrintTotals(groups, [outcome]).printCount;
  const successRate = calculateSuccessRate({
    success: countPrints('success'),
    partial: countPrints('partial'),
    failed: countPrints('failed'),
  });
  return { printCount, hours, successRate: successRate ?? 0, costPerHour: cost / hours };
}
