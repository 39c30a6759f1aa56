import type { TodoFields } from '@/domain/records/todo';

/** `Dice tower`, or `Dice tower × 2` for several pieces. */
export function formatTodoTitle({
  title,
  quantity,
}: Pick<TodoFields, 'title' | 'quantity'>): string {
  return quantity === 1 ? title : `${title} × ${quantity}`;
}

/** `For Chess club`, or null without a recipient. */
export function formatRecipient({ recipient }: Pick<TodoFields, 'recipient'>): string | null {
  return recipient === null ? null : `For ${recipient}`;
}
