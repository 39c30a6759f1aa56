import { formatQuote } from '@/domain/todos/quote';

const QUOTE = {
  todo: { title: 'Dice tower', quantity: 2, recipient: 'Chess club', dueDate: '2027-03-01' },
  spool: { material: 'PETG', materialVariant: 'PETG-CF', colorName: 'Graphite' },
  price: 30,
  currency: 'EUR',
  today: '2027-02-20',
} as const;

it('lists the recipient, pieces, material, date and price', () => {
  expect(formatQuote(QUOTE).split('\n')).toEqual([
    'Quote for Chess club',
    'Dice tower × 2',
    'Material: PETG-CF, Graphite',
    'Ready by: 1 Mar 2027',
    'Price: €30.00 (€15.00 each)',
  ]);
});

it('leaves out what the to-do does not state', () => {
  const todo = { title: 'Dice tower', quantity: 1, recipient: null, dueDate: null };

  expect(formatQuote({ ...QUOTE, todo, spool: null })).toBe('Quote\nDice tower\nPrice: €30.00');
});

it('leaves out a unit price that does not multiply back to the total', () => {
  expect(formatQuote({ ...QUOTE, price: 30.01 })).toMatch(/Price: €30\.01$/);
});

it('promises no date in the past', () => {
  expect(formatQuote({ ...QUOTE, today: '2027-03-02' })).not.toContain('Ready by');
});
