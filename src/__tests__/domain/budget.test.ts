import { calculateBudgetUsage } from '@/domain/budget';

it.each([
  [4, 10, 'EUR', { remainingAmount: 6, isOverBudget: false, spentRatio: 0.4 }],
  [11, 10, 'EUR', { remainingAmount: -1, isOverBudget: true, spentRatio: 1 }],
  [10.004, 10, 'EUR', { remainingAmount: 0, isOverBudget: false, spentRatio: 1 }],
  [300.4, 300, 'JPY', { remainingAmount: 0, isOverBudget: false, spentRatio: 1 }],
  [0, 0, 'EUR', { remainingAmount: 0, isOverBudget: false, spentRatio: 0 }],
  [1, 0, 'EUR', { remainingAmount: -1, isOverBudget: true, spentRatio: 1 }],
])('compares a cost of %d with a budget of %d %s', (cost, budget, currency, expected) => {
  expect(calculateBudgetUsage(cost, budget, currency)).toEqual(expected);
});
