import type { PrintJobFields, SpoolUsage } from '@/domain/records/printJob';
import { calculateRemainingWeight, sumGrams, type StockLedger } from '@/domain/spools/stock';
import { roundGrams } from '@/utils/rounding';
import { MS_PER_MINUTE } from '@/utils/units';

export type UsageAmount = Pick<SpoolUsage, 'spoolId' | 'grams'>;

/** A spool's stock with and without one stored print. */
export interface StockReturn {
  usage: SpoolUsage;
  remainingG: number;
  restoredG: number;
  /** True if the stock was stated after the print was logged, so it may be right as it is. */
  isWeighedSince: boolean;
}

export interface StockShortage extends UsageAmount {
  availableG: number;
}

export function calculateStockReturn(
  ledger: StockLedger,
  printJobId: string,
  usage: SpoolUsage,
): StockReturn {
  const otherUsages = ledger.usages.filter(other => other.printJobId !== printJobId);
  const remainingG = calculateRemainingWeight(ledger);
  const restoredG = calculateRemainingWeight({ ...ledger, usages: otherUsages });
  const isAdjustedSince =
    ledger.latestAdjustment !== null && ledger.latestAdjustment.at > usage.recordedAt;
  return {
    usage,
    remainingG,
    restoredG,
    isWeighedSince: isAdjustedSince && restoredG !== remainingG,
  };
}

/** Returns the grams that a draft may take from `spool`, counting what its stored version took. */
export function getAvailableGrams(
  spool: { id: string; remainingG: number },
  stockReturns: readonly StockReturn[],
): number {
  return (
    stockReturns.find(({ usage }) => usage.spoolId === spool.id)?.restoredG ?? spool.remainingG
  );
}

function sumSpoolGrams(usages: readonly UsageAmount[], spoolId: string): number {
  return roundGrams(sumGrams(usages.filter(usage => usage.spoolId === spoolId)));
}

/** Returns null if `spool` has the grams that `usages` take from it, or an edit did not raise them. */
export function findStockShortage(
  usages: readonly UsageAmount[],
  spool: { id: string; remainingG: number },
  stockReturns: readonly StockReturn[],
): StockShortage | null {
  const grams = sumSpoolGrams(usages, spool.id);
  const storedGrams = sumSpoolGrams(
    stockReturns.map(({ usage }) => usage),
    spool.id,
  );
  const availableG = getAvailableGrams(spool, stockReturns);
  return grams > Math.max(availableG, storedGrams)
    ? { spoolId: spool.id, grams, availableG }
    : null;
}

/** Returns the spools whose stock the draft would change although they were weighed after it ended. */
export function listSpoolsWeighedAfter(
  draft: Pick<PrintJobFields, 'startedAt' | 'durationMin'> & { usages: readonly UsageAmount[] },
  storedUsages: readonly UsageAmount[],
  weighInsBySpoolId: ReadonlyMap<string, string>,
): string[] {
  const endedAtMs = Date.parse(draft.startedAt) + draft.durationMin * MS_PER_MINUTE;
  return [...weighInsBySpoolId]
    .filter(([, weighedAt]) => Date.parse(weighedAt) > endedAtMs)
    .map(([spoolId]) => spoolId)
    .filter(
      spoolId => sumSpoolGrams(draft.usages, spoolId) !== sumSpoolGrams(storedUsages, spoolId),
    );
}
