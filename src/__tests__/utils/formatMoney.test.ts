import { formatMoney, formatMoneyRate, getCurrencySymbol } from '@/utils/formatMoney';

it.each([
  [1.005, 'EUR', '€1.01'],
  [0, 'USD', '$0.00'],
  [299.7, 'JPY', '¥300'],
  [90_000, 'KRW', '₩90,000'],
  [-0.001, 'EUR', '€0.00'],
])('formats %d %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

it.each([
  [0.2845, 'EUR', '€0.2845'],
  [0.3, 'EUR', '€0.30'],
  [27.5, 'JPY', '¥27.5'],
])('keeps the digits of the rate %d %s', (rate, currency, expected) => {
  expect(formatMoneyRate(rate, currency)).toBe(expected);
});

it.each([
  ['EUR', '€'],
  ['JPY', '¥'],
  ['CHF', 'CHF'],
])('gives %s the symbol %s', (currency, expected) => {
  expect(getCurrencySymbol(currency)).toBe(expected);
});
