import { roundHalfUp } from './rounding';

const MAX_RATE_FRACTION_DIGITS = 6;

interface CurrencyFormat {
  amountFormat: Intl.NumberFormat;
  rateFormat: Intl.NumberFormat;
  fractionDigits: number;
}

/** Constructing an Intl formatter is slow on Hermes, so each currency's are built once. */
const formatsByCurrency = new Map<string, CurrencyFormat>();

function createCurrencyFormat(currency: string): CurrencyFormat {
  const options = { style: 'currency', currency } as const;
  const amountFormat = new Intl.NumberFormat('en', options);
  return {
    amountFormat,
    rateFormat: new Intl.NumberFormat('en', {
      ...options,
      maximumFractionDigits: MAX_RATE_FRACTION_DIGITS,
    }),
    fractionDigits: amountFormat.resolvedOptions().maximumFractionDigits ?? 2,
  };
}

function getCurrencyFormat(currency: string): CurrencyFormat {
  const format = formatsByCurrency.get(currency) ?? createCurrencyFormat(currency);
  formatsByCurrency.set(currency, format);
  return format;
}

/** Rounds `amount` half up to the digits of `currency`, an ISO 4217 code. */
export function roundMoney(amount: number, currency: string): number {
  return roundHalfUp(amount, getCurrencyFormat(currency).fractionDigits);
}

/** `€4.01` or `¥300`. */
export function formatMoney(amount: number, currency: string): string {
  return getCurrencyFormat(currency).amountFormat.format(roundMoney(amount, currency));
}

/** Formats a price per unit with the digits that were typed: `€0.2845`. */
export function formatMoneyRate(rate: number, currency: string): string {
  return getCurrencyFormat(currency).rateFormat.format(rate);
}

/** Hermes on iOS has no `formatToParts`, so the digits are removed from a formatted amount. */
export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency).replace(/[\d\s.,]/g, '');
}
