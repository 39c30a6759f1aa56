import fc from 'fast-check';
import { formatNumberInput } from '@/utils/formatNumber';
import { parseNumber, parseNumberOrNull } from '@/utils/parseNumber';

it.each([
  ['24,99', 24.99],
  ['24.99', 24.99],
  [' 12,5 ', 12.5],
  [',5', 0.5],
  ['5.', 5],
  ['0,125', 0.125],
  ['1.125', 1.125],
  ['1,000.50', 1000.5],
  ['1.000,50', 1000.5],
  ['1 000', 1000],
  ['1,250,000', 1_250_000],
  ['-3', -3],
])('reads "%s" as %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ status: 'valid', value });
});

it.each(['1.2.3', '12abc', '', '.', '1e3', '0x10', 'Infinity', '1,000,5', '1 2'])(
  'rejects "%s"',
  text => {
    expect(parseNumber(text)).toEqual({ status: 'invalid' });
  },
);

it.each([
  ['1,000', 1000, '1'],
  ['1.000', 1000, '1'],
  ['2,500', 2500, '2,5'],
  ['6,125', 6125, '6,1250'],
])('reports both readings of "%s"', (text, groupedValue, decimalText) => {
  expect(parseNumber(text)).toEqual({ status: 'ambiguous', groupedValue, decimalText });
});

it('reads back the input text of any stored amount', () => {
  const amounts = fc.nat({ max: 1e10 }).map(tenThousandths => tenThousandths / 10_000);
  fc.assert(
    fc.property(amounts, amount => parseNumberOrNull(formatNumberInput(amount)) === amount),
    { seed: 1 },
  );
});
