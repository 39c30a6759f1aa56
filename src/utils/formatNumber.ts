import { roundGrams, roundHalfUp } from './rounding';
import { GRAMS_PER_KILOGRAM, MINUTES_PER_HOUR } from './units';

/** Shown in place of a value that does not exist. */
export const MISSING_VALUE = '–';

const MAX_INPUT_FRACTION_DIGITS = 10;
const groupedFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 6 });
const inputFormat = new Intl.NumberFormat('en', {
  maximumFractionDigits: MAX_INPUT_FRACTION_DIGITS,
  useGrouping: false,
});

/** Groups thousands from 10,000 up, so that `1000 g` reads as it is typed. */
export function formatNumber(value: number, maxFractionDigits = 2): string {
  const rounded = roundHalfUp(value, maxFractionDigits);
  return Math.abs(rounded) < 10_000 ? String(rounded) : groupedFormat.format(rounded);
}

/** Returns the text of a number field for `value`. `parseNumber` reads it back unchanged. */
export function formatNumberInput(value: number | null | undefined): string {
  return value === null || value === undefined ? '' : inputFormat.format(value);
}

/** `987.5 g`: for a stock or a usage. */
export function formatGrams(grams: number): string {
  return `${formatNumber(grams)} g`;
}

/** `+20 g` or `−118 g`. */
export function formatGramsChange(deltaG: number): string {
  const sign = roundGrams(deltaG) < 0 ? '−' : '+';
  return `${sign}${formatGrams(Math.abs(deltaG))}`;
}

export function formatWeightParts(grams: number): { value: string; unit: 'g' | 'kg' } {
  return roundHalfUp(grams, 1) < GRAMS_PER_KILOGRAM
    ? { value: formatNumber(grams, 1), unit: 'g' }
    : { value: formatNumber(grams / GRAMS_PER_KILOGRAM), unit: 'kg' };
}

/** `640 g` or `1.42 kg`: for a total. */
export function formatWeight(grams: number): string {
  const { value, unit } = formatWeightParts(grams);
  return `${value} ${unit}`;
}

/** `48 min`, `6 h` or `5 h 20 min`. */
export function formatDuration(durationMin: number): string {
  const totalMinutes = Math.round(durationMin);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? formatHours(hours) : `${formatHours(hours)} ${minutes} min`;
}

/** `2.5` or `1910`, for a tile that shows the unit apart. */
export function formatHoursValue(hours: number): string {
  return formatNumber(hours, hours < 100 ? 1 : 0);
}

/** `2.5 h` or `1910 h`: for a total. */
export function formatHours(hours: number): string {
  return `${formatHoursValue(hours)} h`;
}

/** Formats `ratio` (0 to 1) as `60%`, and null as a dash. */
export function formatPercent(ratio: number | null): string {
  return ratio === null ? MISSING_VALUE : `${formatNumber(ratio * 100, 0)}%`;
}

/** `1 print` or `18 prints`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
