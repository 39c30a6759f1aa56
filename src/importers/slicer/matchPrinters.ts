import type { PrinterFields } from '@/domain/records/printer';
import { normalizeSearchText } from '@/utils/searchText';

/** PrusaSlicer omits the manufacturer, and appends `IS` for an input shaper profile. */
const PRUSA_MODEL_PATTERN = /^(MK[\d.]+S?|MINI|XL)(IS)?$/;
/** A run of words such as `p1s` or `x1carbon` identifies a model without its manufacturer. */
const MODEL_CODE_PATTERN = /[a-z]\d|\d[a-z]/;

/** Returns `['prusacoreone', 'coreone', 'one']` for `Prusa Core One`. */
function listWordSuffixes(text: string): string[] {
  const words = normalizeSearchText(text).match(/[a-z0-9]+/g) ?? [];
  return words.map((_, index) => words.slice(index).join(''));
}

/**
 * Returns the length of the trailing words that both names share, or 0 if those identify no model.
 * Names are compared from the end, because the manufacturer is often left out, while a last word
 * such as `mini` makes another model.
 */
function calculateMatchLength(firstName: string, secondName: string): number {
  const firstSuffixes = listWordSuffixes(firstName);
  const secondSuffixes = listWordSuffixes(secondName);
  const sharedSuffix = firstSuffixes.find(suffix => secondSuffixes.includes(suffix)) ?? '';
  const isWholeName = sharedSuffix === firstSuffixes[0] || sharedSuffix === secondSuffixes[0];
  return isWholeName || MODEL_CODE_PATTERN.test(sharedSuffix) ? sharedSuffix.length : 0;
}

/** Returns the printers whose model, or else whose name, is closest to a file's `printerModel`. */
export function matchPrinters<Printer extends Pick<PrinterFields, 'name' | 'model'>>(
  printerModel: string,
  printers: readonly Printer[],
): Printer[] {
  const fullModel = printerModel.replace(PRUSA_MODEL_PATTERN, 'Prusa $1');
  const matchLengths = printers.map(({ model, name }) =>
    calculateMatchLength(fullModel, model ?? name),
  );
  const maxLength = Math.max(0, ...matchLengths);
  return maxLength === 0 ? [] : printers.filter((_, index) => matchLengths[index] === maxLength);
}
