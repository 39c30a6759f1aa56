import { z } from 'zod';
import {
  calendarDateSchema,
  createRangeSchema,
  createTextSchema,
  durationSchema,
  idSchema,
  labourDurationSchema,
  moneySchema,
  nameSchema,
  usageWeightSchema,
} from './fields';
import type { RecordMetadata } from './metadata';

export const TODO_STATUSES = ['planned', 'printing', 'done', 'delivered', 'cancelled'] as const;

export const todoFieldsSchema = z.object({
  title: nameSchema,
  modelRef: createTextSchema(500).nullable(),
  recipient: nameSchema.nullable(),
  dueDate: calendarDateSchema.nullable(),
  quantity: createRangeSchema(1, 9999).int('Use a whole number'),
  spoolId: idSchema.nullable(),
  projectId: idSchema.nullable(),
  status: z.enum(TODO_STATUSES),
  /** For one piece. */
  estimatedWeightG: usageWeightSchema.nullable(),
  /** For one piece. */
  estimatedDurationMin: durationSchema.nullable(),
  /** Hands-on time for one piece. When null, labour is charged for the print time. */
  estimatedLabourDurationMin: labourDurationSchema.nullable(),
  /** For all pieces. */
  agreedPrice: moneySchema.nullable(),
  /** The date of payment, or null while unpaid. */
  paidOn: calendarDateSchema.nullable(),
});

export type TodoStatus = (typeof TODO_STATUSES)[number];
export type TodoFields = z.infer<typeof todoFieldsSchema>;
export type Todo = RecordMetadata & TodoFields;
