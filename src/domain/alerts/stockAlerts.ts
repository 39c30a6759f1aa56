import type { SpoolWithStock } from '@/domain/records/spool';
import type { Todo } from '@/domain/records/todo';
import { getStockState } from '@/domain/spools/stock';
import { indexById } from '@/utils/collections';
import { roundGrams, roundHalfUp } from '@/utils/rounding';

export const FORECAST_WINDOW_DAYS = 30;
export const RUN_OUT_ALERT_DAYS = 14;

export type SpoolActivity = SpoolWithStock & {
  /** The grams that prints used in the last `FORECAST_WINDOW_DAYS` days. */
  recentUsageG: number;
  /** The number of other full spools of the same filament. */
  spareCount: number;
};

/** An open to-do that names a spool and has an estimate. */
export type TodoDemand = Pick<Todo, 'id' | 'title' | 'quantity'> & {
  spoolId: string;
  estimatedWeightG: number;
  /** The grams of its successful prints, which have already left the stock. */
  printedG: number;
};

export interface RunOutAlert {
  spool: SpoolActivity;
  dayCount: number;
}

export interface ShortageAlert {
  todo: TodoDemand;
  spool: SpoolActivity;
  requiredG: number;
  shortfallG: number;
}

export interface StockAlerts {
  /** The soonest first. */
  runOuts: RunOutAlert[];
  shortages: ShortageAlert[];
  lowSpools: SpoolActivity[];
}

/** Returns the days that the stock lasts at its recent rate, rounded up, or null without usage. */
export function calculateDaysUntilEmpty({
  remainingG,
  recentUsageG,
}: Pick<SpoolActivity, 'remainingG' | 'recentUsageG'>): number | null {
  if (recentUsageG === 0) {
    return null;
  }
  const dailyUsageG = recentUsageG / FORECAST_WINDOW_DAYS;
  // Rounding first keeps a result such as 14.000000000000002 at 14.
  return Math.ceil(roundHalfUp(remainingG / dailyUsageG, 6));
}

function findRunOut(spool: SpoolActivity): RunOutAlert[] {
  const dayCount = calculateDaysUntilEmpty(spool);
  const isFlagged = spool.remainingG > 0 && dayCount !== null && dayCount <= RUN_OUT_ALERT_DAYS;
  return isFlagged ? [{ spool, dayCount }] : [];
}

function findShortage(todo: TodoDemand, spool: SpoolActivity | undefined): ShortageAlert[] {
  if (spool === undefined) {
    return [];
  }
  const requiredG = roundGrams(todo.estimatedWeightG * todo.quantity - todo.printedG);
  const shortfallG = roundGrams(requiredG - spool.remainingG);
  return shortfallG > 0 ? [{ todo, spool, requiredG, shortfallG }] : [];
}

/** A to-do whose spool is not in `spools`, because it is archived or deleted, is not flagged. */
export function findStockAlerts(
  spools: readonly SpoolActivity[],
  todos: readonly TodoDemand[],
): StockAlerts {
  const spoolsById = indexById(spools);
  return {
    runOuts: spools.flatMap(findRunOut).sort((first, second) => first.dayCount - second.dayCount),
    shortages: todos.flatMap(todo => findShortage(todo, spoolsById.get(todo.spoolId))),
    lowSpools: spools.filter(spool => getStockState(spool) === 'low'),
  };
}
