/** Fewer digits than a double holds, so that the binary residue of arithmetic is dropped. */
const SIGNIFICANT_DIGITS = 14;

/** Rounds half away from zero on the decimal value: 1.005 becomes 1.01, not 1.00. */
export function roundHalfUp(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  const scaled = Math.abs(value) * scale;
  const rounded = Math.round(Number(scaled.toPrecision(SIGNIFICANT_DIGITS))) / scale;
  return value < 0 && rounded > 0 ? -rounded : rounded;
}

/** Rounds to 0.01 g, the resolution of all stock. */
export function roundGrams(grams: number): number {
  return roundHalfUp(grams, 2);
}
