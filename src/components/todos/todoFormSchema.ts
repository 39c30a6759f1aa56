import type { Control } from 'react-hook-form';
import { z } from 'zod';
import {
  acceptChoice,
  acceptDuration,
  acceptNumber,
  acceptText,
  formatDurationInput,
} from '@/components/form/inputSchemas';
import { todoFieldsSchema, type TodoFields } from '@/domain/records/todo';
import { formatNumberInput } from '@/utils/formatNumber';

const { shape } = todoFieldsSchema;

export const todoEstimateSchema = z.object({
  quantity: acceptNumber(shape.quantity),
  estimatedWeightG: acceptNumber(shape.estimatedWeightG),
  estimatedDurationMin: acceptDuration(shape.estimatedDurationMin),
  estimatedLabourDurationMin: acceptDuration(shape.estimatedLabourDurationMin),
});

export const todoFormSchema = z
  .object({
    title: acceptText(shape.title),
    recipient: acceptText(shape.recipient),
    dueDate: acceptChoice(shape.dueDate),
    modelRef: acceptText(shape.modelRef),
    projectId: acceptChoice(shape.projectId),
    status: shape.status,
    spoolId: acceptChoice(shape.spoolId),
    ...todoEstimateSchema.shape,
    agreedPrice: acceptNumber(shape.agreedPrice),
    paidOn: acceptChoice(shape.paidOn),
  })
  .refine(({ agreedPrice, paidOn }) => paidOn === null || agreedPrice !== null, {
    path: ['agreedPrice'],
    message: 'Enter the price that was paid',
    when: () => true,
  });

export type TodoFormInput = z.input<typeof todoFormSchema>;
export type TodoFormControl = Control<TodoFormInput, unknown, TodoFields>;

export function buildTodoInput(todo: Partial<TodoFields>): TodoFormInput {
  return {
    title: todo.title ?? '',
    recipient: todo.recipient ?? '',
    dueDate: todo.dueDate ?? null,
    modelRef: todo.modelRef ?? '',
    projectId: todo.projectId ?? null,
    status: todo.status ?? 'planned',
    spoolId: todo.spoolId ?? null,
    quantity: formatNumberInput(todo.quantity ?? 1),
    estimatedWeightG: formatNumberInput(todo.estimatedWeightG),
    estimatedDurationMin: formatDurationInput(todo.estimatedDurationMin),
    estimatedLabourDurationMin: formatDurationInput(todo.estimatedLabourDurationMin),
    agreedPrice: formatNumberInput(todo.agreedPrice),
    paidOn: todo.paidOn ?? null,
  };
}
