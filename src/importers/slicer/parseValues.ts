import { sumBy } from '@/utils/collections';
import { roundHalfUp } from '@/utils/rounding';

/** Above any printer's slot count, including the several entries that Bambu Studio keeps a slot. */
const MAX_LIST_LENGTH = 256;
const MAX_LIST_CHARACTERS = 4096;
const MM_PER_METRE = 1000;
const SECONDS_BY_UNIT: Record<string, number> = { d: 86_400, h: 3600, m: 60, s: 1 };

/** Returns the non-negative number that `text` starts with, ignoring a unit after it. */
export function parseLeadingNumber(text: string | undefined): number | null {
  const value = Number.parseFloat(text ?? '');
  return Number.isFinite(value) && value >= 0 ? value : null;
}

/** Slicers write 0 for an unused slot, an unknown density and an automatic speed. */
export function parsePositiveNumber(text: string | undefined): number | null {
  return parseLeadingNumber(text) || null;
}

export function parseMetresAsMm(text: string | undefined): number | null {
  const metres = parsePositiveNumber(text);
  return metres === null ? null : roundHalfUp(metres * MM_PER_METRE, 3);
}

/** Splits on commas and semicolons, and removes the quotes around each item. */
export function parseList(text: string | undefined): string[] {
  const items = text?.slice(0, MAX_LIST_CHARACTERS).split(/[,;]/, MAX_LIST_LENGTH) ?? [];
  return items.map(item => item.replaceAll('"', '').trim());
}

/** Accepts `#RRGGBB` and `#RRGGBBAA`. */
export function parseColorHex(text: string | undefined): string | null {
  return text?.match(/^#[0-9a-f]{6}/i)?.[0].toUpperCase() ?? null;
}

/** Parses `1d 2h 3m 4s` and `1 hour 3 minutes`. */
export function parseDurationSeconds(text: string | undefined): number | null {
  const parts = [...(text ?? '').matchAll(/(\d{1,9}(?:\.\d{1,9})?) ?([dhms])/g)];
  const seconds = sumBy(
    parts,
    ([, amount, unit = '']) => Number(amount) * (SECONDS_BY_UNIT[unit] ?? 0),
  );
  return seconds || null;
}

/**
 * Returns the `key<separator>value` pairs of `lines` by lower-case key. The first value of a
 * repeated key wins.
 */
export function parseKeyValues(lines: string[], separator: string): Map<string, string> {
  const values = new Map<string, string>();
  for (const line of lines) {
    const index = line.indexOf(separator);
    if (index < 0) {
      continue;
    }
    const key = line.slice(0, index).trim().toLowerCase();
    if (!values.has(key)) {
      values.set(key, line.slice(index + separator.length).trim());
    }
  }
  return values;
}
