const STEP_MULTIPLES = [1, 2, 3, 4, 5, 6, 8, 10];

/** Returns the top, middle and zero ticks of an axis that holds `maxValue`, as round numbers. */
export function calculateAxisTicks(maxValue: number): [top: number, middle: number, zero: 0] {
  const minStep = Math.max(1, maxValue / 2);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = (STEP_MULTIPLES.find(multiple => multiple * magnitude >= minStep) ?? 10) * magnitude;
  return [2 * step, step, 0];
}
