import { GRAMS_PER_KILOGRAM } from '@/utils/units';

export type DecimalSeparator = '.' | ',';
export type WeightUnit = 'g' | 'kg' | 'lb' | 'oz' | '%';

export interface NumberCell {
  /** The digits and separators, such as `1,234.5`. */
  numberText: string;
  unit: WeightUnit | null;
}

export const GRAMS_PER_UNIT = { g: 1, kg: GRAMS_PER_KILOGRAM, lb: 453.59237, oz: 28.349523125 };

const UNIT_PATTERNS: [WeightUnit, RegExp][] = [
  ['kg', /(kgs?|kilo(gram)?s?)\.?$/i],
  ['g', /(g|gr|gramm?e?s?)\.?$/i],
  ['lb', /lbs?\.?$/i],
  ['oz', /oz\.?$/i],
  ['%', /%$/],
];
const FILL_LEVEL_PERCENTAGES = new Map([
  ['full', '100'],
  ['new', '100'],
  ['sealed', '100'],
  ['unopened', '100'],
  ['half', '50'],
  ['empty', '0'],
]);
const APPROXIMATION_PATTERN = /^(~|≈|ca\.?|approx\.?|about)/i;
const CURRENCY_PATTERN_SOURCE =
  '[a-z]{0,2}\\$|[€£¥￥₩₹₽₺₪₴₱฿]|eur(os?)?|usd|gbp|cad|aud|nzd|chf|sek|dkk|nok|pln|czk|huf|jpy|cny|krw|inr|brl|mxn|zar|kr\\.?|fr\\.?|zł|kč|ft|円|元';
const CURRENCY_PATTERN = new RegExp(
  `^(${CURRENCY_PATTERN_SOURCE})|(${CURRENCY_PATTERN_SOURCE})$`,
  'gi',
);
/** A space or an apostrophe between groups of three digits. */
const GROUPING_PATTERN = /(\d)[\s'’](?=\d{3}(\D|$))/g;

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[-+]?(\d+|[1-9]\d{0,2}(,\d{2,3})*,\d{3}|(?=\.\d))(\.\d*)?(e[-+]?\d+)?$/i,
  ',': /^[-+]?(\d+|[1-9]\d{0,2}(\.\d{3})+|(?=,\d))(,\d*)?(e[-+]?\d+)?$/i,
};

export function splitWeightCell(cell: string): NumberCell {
  const percentage = FILL_LEVEL_PERCENTAGES.get(cell.toLowerCase());
  if (percentage !== undefined) {
    return { numberText: percentage, unit: '%' };
  }
  const text = cell.replace(APPROXIMATION_PATTERN, '');
  const [unit, unitPattern] = UNIT_PATTERNS.find(([, pattern]) => pattern.test(text)) ?? [null, ''];
  return { numberText: cleanNumberText(text.replace(unitPattern, '')), unit };
}

export function splitMoneyCell(cell: string): NumberCell {
  const amount = cleanNumberText(cell.replace(CURRENCY_PATTERN, '')).replace(/[.,][-–]+$/, '');
  return { numberText: /^(free|gift)$/i.test(cell) ? '0' : amount, unit: null };
}

/** Returns the currency symbol or code at either end of `text`, in upper case. */
export function findCurrencyMarker(text: string): string | null {
  return text.match(CURRENCY_PATTERN)?.[0]?.toUpperCase() ?? null;
}

function cleanNumberText(text: string): string {
  return text.normalize('NFKC').replace(GROUPING_PATTERN, '$1').replace('−', '-').trim();
}

/** Returns null if `numberText` is not a number that is written with `decimalSeparator`. */
export function parseNumberText(
  numberText: string,
  decimalSeparator: DecimalSeparator,
): number | null {
  if (!NUMBER_PATTERNS[decimalSeparator].test(numberText)) {
    return null;
  }
  const groupSeparator = decimalSeparator === '.' ? /,/g : /\./g;
  return Number(numberText.replace(groupSeparator, '').replace(',', '.'));
}
