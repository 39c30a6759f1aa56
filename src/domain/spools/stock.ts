import { getNextInstant } from '@/domain/records/metadata';
import type { SpoolAdjustmentFields } from '@/domain/records/spoolAdjustment';
import { sumBy } from '@/utils/collections';
import { roundGrams } from '@/utils/rounding';

/** Keeps an adjustment below the 64 KB that sync allows a record: an id takes 39 bytes. */
const MAX_INCLUDED_PRINT_COUNT = 1500;

export interface LedgerUsage {
  printJobId: string;
  grams: number;
  recordedAt: string;
}

export type LedgerAdjustment = Pick<
  SpoolAdjustmentFields,
  'at' | 'baselineWeightG' | 'includedPrintJobIds'
>;

/** Everything that determines one spool's stock. `usages` are those of live prints. */
export interface StockLedger<Usage extends LedgerUsage = LedgerUsage> {
  initialWeightG: number;
  usages: readonly Usage[];
  latestAdjustment: LedgerAdjustment | null;
}

export type StockState = 'inStock' | 'low' | 'empty';

/**
 * Returns the stock before it is clamped to 0. A usage that was recorded before the latest
 * adjustment but is not included in it came from another device, and was already on the scale.
 */
function calculateBalance({ initialWeightG, usages, latestAdjustment }: StockLedger): number {
  if (latestAdjustment === null) {
    return roundGrams(initialWeightG - sumGrams(usages));
  }
  const includedIds = new Set(latestAdjustment.includedPrintJobIds);
  const countedUsages = usages.filter(
    usage => includedIds.has(usage.printJobId) || usage.recordedAt > latestAdjustment.at,
  );
  return roundGrams(latestAdjustment.baselineWeightG - sumGrams(countedUsages));
}

export function calculateRemainingWeight(ledger: StockLedger): number {
  return Math.max(0, calculateBalance(ledger));
}

/** Returns the instant of the ledger's latest usage or adjustment, or null if it has neither. */
export function getLatestEntryInstant({ usages, latestAdjustment }: StockLedger): string | null {
  return usages.reduce<string | null>(
    (latest, { recordedAt }) => (latest === null || recordedAt > latest ? recordedAt : latest),
    latestAdjustment?.at ?? null,
  );
}

/** The most recently recorded prints. An older one no longer moves the stock if it is edited. */
function selectIncludedPrintJobIds(usages: readonly LedgerUsage[]): Set<string> {
  const newestFirst = [...usages].sort(
    (first, second) => Date.parse(second.recordedAt) - Date.parse(first.recordedAt),
  );
  const printJobIds = new Set(newestFirst.map(usage => usage.printJobId));
  return new Set([...printJobIds].slice(0, MAX_INCLUDED_PRINT_COUNT));
}

/** Returns the adjustment that sets the ledger's stock to `statedWeightG`. */
export function buildAdjustment(
  ledger: StockLedger,
  statedWeightG: number,
  now: string,
): LedgerAdjustment & { deltaG: number } {
  const includedIds = selectIncludedPrintJobIds(ledger.usages);
  const includedUsages = ledger.usages.filter(usage => includedIds.has(usage.printJobId));
  return {
    at: getNextInstant(now, getLatestEntryInstant(ledger)),
    deltaG: roundGrams(statedWeightG - calculateRemainingWeight(ledger)),
    baselineWeightG: statedWeightG + sumGrams(includedUsages),
    includedPrintJobIds: [...includedIds],
  };
}

export function getStockState(spool: { remainingG: number; lowThresholdG: number }): StockState {
  if (spool.remainingG === 0) {
    return 'empty';
  }
  return spool.remainingG <= spool.lowThresholdG ? 'low' : 'inStock';
}

export function sumGrams(usages: readonly { grams: number }[]): number {
  return sumBy(usages, usage => usage.grams);
}

/** Returns the stock as a share of a full spool, from 0 to 1. */
export function getRemainingRatio(spool: { remainingG: number; netWeightG: number }): number {
  return Math.min(1, spool.remainingG / spool.netWeightG);
}
