export type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'invalid' }
  /** The separator could group thousands or start the decimals, as in `1,000`. */
  | { status: 'ambiguous'; groupedValue: number; decimalText: string };

const PLAIN_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
/** A point is the app's own decimal mark, so `1.125` is a decimal; `1.500` may be 1500. */
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}(,\d{3}|\.\d{2}0)$/;
const GROUPED_PATTERN = /^(-?[1-9]\d{0,2}([.,\s'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Rewrites 3 decimals as fewer or as 4. It keeps the mark, since a keypad may have no other. */
function disambiguateDecimal(text: string): string {
  return text.endsWith('0') ? text.replace(/[.,]?0+$/, '') : `${text}0`;
}

/** Parses a typed number whose decimal mark is a comma or a point. */
export function parseNumber(text: string): ParsedNumber {
  const trimmedText = text.trim();

  if (AMBIGUOUS_PATTERN.test(trimmedText)) {
    const groupedValue = Number(trimmedText.replace(/[.,]/, ''));
    return { status: 'ambiguous', groupedValue, decimalText: disambiguateDecimal(trimmedText) };
  }
  if (PLAIN_PATTERN.test(trimmedText)) {
    return { status: 'valid', value: Number(trimmedText.replace(',', '.')) };
  }
  const [, integerPart, , fractionPart = '0'] = GROUPED_PATTERN.exec(trimmedText) ?? [];
  if (integerPart === undefined) {
    return { status: 'invalid' };
  }
  return {
    status: 'valid',
    value: Number(`${integerPart.replace(/[^-\d]/g, '')}.${fractionPart}`),
  };
}

/** Returns the number in `text`, or null if it is blank, invalid or ambiguous. */
export function parseNumberOrNull(text: string): number | null {
  const parsed = parseNumber(text);
  return parsed.status === 'valid' ? parsed.value : null;
}
