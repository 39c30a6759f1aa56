import { z } from 'zod';
import { calendarDateSchema, moneySchema, nameSchema, noteSchema } from './fields';
import type { RecordMetadata } from './metadata';

export const PROJECT_STATUSES = ['active', 'done', 'archived'] as const;

interface DateRange {
  startDate: string | null;
  endDate: string | null;
}

export function isDateRangeOrdered({ startDate, endDate }: DateRange): boolean {
  return !startDate || !endDate || endDate >= startDate;
}

export const DATE_ORDER_ISSUE: z.core.$ZodCustomParams = {
  path: ['endDate'],
  message: 'Can’t be before the start date',
  // Zod skips refinements while another field is invalid; this error must show regardless.
  when: ({ value }) => typeof value === 'object' && value !== null,
};

export const projectFieldsSchema = z
  .object({
    name: nameSchema,
    startDate: calendarDateSchema.nullable(),
    endDate: calendarDateSchema.nullable(),
    budget: moneySchema.nullable(),
    status: z.enum(PROJECT_STATUSES),
    notes: noteSchema.nullable(),
  })
  .refine(isDateRangeOrdered, DATE_ORDER_ISSUE);

export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
export type ProjectFields = z.infer<typeof projectFieldsSchema>;
export type Project = RecordMetadata & ProjectFields;
