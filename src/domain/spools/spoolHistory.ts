import type { SpoolAdjustment } from '@/domain/records/spoolAdjustment';
import { calculateRemainingWeight, type LedgerUsage } from './stock';

export interface HistoryUsage extends LedgerUsage {
  printName: string;
  startedAt: string;
}

export type SpoolHistoryEntry = { id: string; at: string; deltaG: number } & (
  { kind: 'usage'; printName: string } | { kind: 'adjustment'; adjustment: SpoolAdjustment }
);

export interface WeightPoint {
  at: string;
  remainingG: number;
}

/** Returns a spool's prints and adjustments, newest first. A usage's `id` is its print's. */
export function buildSpoolHistory(
  usages: readonly HistoryUsage[],
  adjustments: readonly SpoolAdjustment[],
): SpoolHistoryEntry[] {
  const entries: SpoolHistoryEntry[] = [
    ...usages.map(({ printJobId, printName, startedAt, grams }) => ({
      kind: 'usage' as const,
      id: printJobId,
      at: startedAt,
      deltaG: -grams,
      printName,
    })),
    ...adjustments.map(adjustment => ({
      kind: 'adjustment' as const,
      id: adjustment.id,
      at: adjustment.at,
      deltaG: adjustment.deltaG,
      adjustment,
    })),
  ];
  return entries.sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
}

/** Returns the stock after each entry of `history`, oldest first. */
export function buildWeightSeries(
  initialWeightG: number,
  history: readonly SpoolHistoryEntry[],
  usages: readonly LedgerUsage[],
): WeightPoint[] {
  let remainingG = initialWeightG;
  return [...history].reverse().map(entry => {
    if (entry.kind === 'usage') {
      remainingG = Math.max(0, remainingG + entry.deltaG);
    } else {
      remainingG = calculateRemainingWeight({
        initialWeightG,
        usages: usages.filter(usage => usage.recordedAt <= entry.at),
        latestAdjustment: entry.adjustment,
      });
    }
    return { at: entry.at, remainingG };
  });
}
