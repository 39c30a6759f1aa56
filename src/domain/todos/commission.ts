import type { TodoFields } from '@/domain/records/todo';
import { sumBy } from '@/utils/collections';

export type PaymentState = 'unpriced' | 'unpaid' | 'paid';

type PaymentFields = Pick<TodoFields, 'agreedPrice' | 'paidOn' | 'status'>;

export interface Commission extends PaymentFields {
  /** The cost of the to-do's prints, failed ones included. */
  printCost: number;
}

export interface CommissionTotals {
  commissionCount: number;
  paidAmount: number;
  unpaidAmount: number;
  printCost: number;
  profit: number;
}

/** Nothing is owed for a gift, or for a to-do that was cancelled before it was paid. */
export function getPaymentState({ agreedPrice, paidOn, status }: PaymentFields): PaymentState {
  if (agreedPrice === null || agreedPrice === 0) {
    return 'unpriced';
  }
  if (paidOn !== null) {
    return 'paid';
  }
  return status === 'cancelled' ? 'unpriced' : 'unpaid';
}

/** Returns the amount that was paid or is owed. */
function calculateIncome(todo: PaymentFields): number {
  return getPaymentState(todo) === 'unpriced' ? 0 : (todo.agreedPrice ?? 0);
}

export function calculateProfit(commission: Commission): number {
  return calculateIncome(commission) - commission.printCost;
}

/** Totals the to-dos among `todos` that have an agreed price. */
export function calculateCommissionTotals(todos: readonly Commission[]): CommissionTotals {
  const commissions = todos.filter(todo => todo.agreedPrice !== null);
  const sumIncome = (state: PaymentState): number =>
    sumBy(commissions, todo => (getPaymentState(todo) === state ? calculateIncome(todo) : 0));

  return {
    commissionCount: commissions.length,
    paidAmount: sumIncome('paid'),
    unpaidAmount: sumIncome('unpaid'),
    printCost: sumBy(commissions, todo => todo.printCost),
    profit: sumBy(commissions, calculateProfit),
  };
}
