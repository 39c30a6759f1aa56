const MAX_INTERVAL_COUNT = 4;
const STEP_MULTIPLES = [1, 2, 5];

/** Returns round, evenly spaced ticks from at least `maxValue` down to 0. */
export function calculateAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = (STEP_MULTIPLES.find(multiple => multiple * magnitude >= minStep) ?? 10) * magnitude;
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => (intervalCount - index) * step);
}
