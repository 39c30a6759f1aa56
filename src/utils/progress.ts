const YIELD_INTERVAL_MS = 30;

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Returns a function that adds completed units, out of `totalCount`, and reports the fraction. */
export function createProgressCounter(
  totalCount: number,
  onProgress: ProgressListener,
): (unitCount: number) => void {
  let completedCount = 0;
  return unitCount => {
    completedCount += unitCount;
    onProgress(Math.min(1, completedCount / Math.max(1, totalCount)));
  };
}

/** Returns a listener for one phase, which spans `start` to `end` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress(start + fraction * (end - start));
}

/** Lets rendering and touch handling run between the batches of a long task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Returns a `yieldToEventLoop` that yields only after `YIELD_INTERVAL_MS` of work. A yield costs a
 * timer's delay and a render of the progress, which is more than a batch takes on a fast device.
 */
export function createPeriodicYield(): () => Promise<void> {
  let resumedAtMs = Date.now();
  return async () => {
    if (Date.now() - resumedAtMs >= YIELD_INTERVAL_MS) {
      await yieldToEventLoop();
      resumedAtMs = Date.now();
    }
  };
}
