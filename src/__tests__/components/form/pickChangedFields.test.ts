import { pickChangedFields } from '@/components/form/pickChangedFields';

it('returns the parsed values of the changed inputs only', () => {
  const initialInput = { name: 'Vase', price: '20', colors: ['#FF0000'] };
  const currentInput = { name: 'Vase', price: '24,99', colors: ['#FF0000'] };
  const values = { name: 'Vase', price: 24.99, colors: ['#FF0000'] };

  expect(pickChangedFields(values, initialInput, currentInput)).toEqual({ price: 24.99 });
});
