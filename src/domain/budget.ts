import { roundMoney } from '@/utils/formatMoney';

export interface BudgetUsage {
  /** Negative when over budget. */
  remainingAmount: number;
  isOverBudget: boolean;
  spentRatio: number;
}

/** Compares the amounts as they are shown, so that 10.00 of 10.00 is never over budget. */
export function calculateBudgetUsage(cost: number, budget: number, currency: string): BudgetUsage {
  const spentAmount = roundMoney(cost, currency);
  const remainingAmount = roundMoney(roundMoney(budget, currency) - spentAmount, currency);
  return {
    remainingAmount,
    isOverBudget: remainingAmount < 0,
    spentRatio: spentAmount === 0 ? 0 : Math.min(1, spentAmount / budget),
  };
}
