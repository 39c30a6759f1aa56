import type { SpoolLabel } from '@/domain/records/spool';
import type { TodoFields } from '@/domain/records/todo';
import { getMaterialName } from '@/domain/spools/spoolLabel';
import { formatFullDate } from '@/utils/formatDate';
import { formatMoney, roundMoney } from '@/utils/formatMoney';
import { formatTodoTitle } from './todoLabel';

export interface QuoteInput {
  todo: Pick<TodoFields, 'title' | 'quantity' | 'recipient' | 'dueDate'>;
  spool: Pick<SpoolLabel, 'material' | 'materialVariant' | 'colorName'> | null;
  /** For all pieces. */
  price: number;
  currency: string;
  today: string;
}

/** Adds the price of one piece only where it multiplies back to the total exactly. */
function formatPrice({ todo: { quantity }, price, currency }: QuoteInput): string {
  const total = roundMoney(price, currency);
  const unitPrice = roundMoney(total / quantity, currency);
  const hasUnitPrice = quantity > 1 && roundMoney(unitPrice * quantity, currency) === total;
  return hasUnitPrice
    ? `${formatMoney(total, currency)} (${formatMoney(unitPrice, currency)} each)`
    : formatMoney(total, currency);
}

/** Returns the text for the recipient, which has none of the maker's costs. */
export function formatQuote(input: QuoteInput): string {
  const { todo, spool, today } = input;
  return [
    todo.recipient === null ? 'Quote' : `Quote for ${todo.recipient}`,
    formatTodoTitle(todo),
    spool && `Material: ${getMaterialName(spool)}, ${spool.colorName}`,
    todo.dueDate !== null && todo.dueDate >= today && `Ready by: ${formatFullDate(todo.dueDate)}`,
    `Price: ${formatPrice(input)}`,
  ]
    .filter(Boolean)
    .join('\n');
}
