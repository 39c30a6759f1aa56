import {
  calculateCommissionTotals,
  calculateProfit,
  getPaymentState,
} from '@/domain/todos/commission';

const COMMISSION = { agreedPrice: 30, paidOn: null, status: 'done', printCost: 8 } as const;

it.each([
  ['no agreed price', { agreedPrice: null }, 'unpriced'],
  ['an agreed price of 0', { agreedPrice: 0 }, 'unpriced'],
  ['a price and no payment', {}, 'unpaid'],
  ['a payment', { paidOn: '2027-01-05' }, 'paid'],
  ['a cancellation before payment', { status: 'cancelled' }, 'unpriced'],
  ['a cancellation after payment', { status: 'cancelled', paidOn: '2027-01-05' }, 'paid'],
] as const)('returns the payment state of a to-do with %s', (_name, overrides, expected) => {
  expect(getPaymentState({ ...COMMISSION, ...overrides })).toBe(expected);
});

it('subtracts the print cost from the agreed price', () => {
  expect(calculateProfit(COMMISSION)).toBe(22);
});

it('counts the prints of a cancelled, unpaid commission as a loss', () => {
  expect(calculateProfit({ ...COMMISSION, status: 'cancelled' })).toBe(-8);
});

it('totals only the to-dos that have an agreed price', () => {
  const totals = calculateCommissionTotals([
    COMMISSION,
    { ...COMMISSION, agreedPrice: 12, paidOn: '2027-01-05', printCost: 2 },
    { ...COMMISSION, agreedPrice: null, printCost: 100 },
  ]);

  expect(totals).toEqual({
    commissionCount: 2,
    paidAmount: 12,
    unpaidAmount: 30,
    printCost: 10,
    profit: 32,
  });
});
