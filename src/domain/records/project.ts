import { z } from 'zod';
import { calendarDateSchema, moneySchema, nameSchema, noteSchema } from './fields';
import type { RecordMetadata } from './metadata';

export const PROJECT_STATUSES = ['active', 'done', 'archived'] as const;

export const projectFieldsSchema = z
  .object({
    name: nameSchema,
    startDate: calendarDateSchema.nullable(),
    endDate: calendarDateSchema.nullable(),
    budget: moneySchema.nullable(),
    status: z.enum(PROJECT_STATUSES),
    notes: noteSchema.nullable(),
  })
  .refine(({ startDate, endDate }) => !startDate || !endDate || endDate >= startDate, {
    path: ['endDate'],
    message: 'The end date is before the start date',
    // Zod skips refinements while another field is invalid; this error must show regardless.
    when: ({ value }) => typeof value === 'object' && value !== null,
  });

export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
export type ProjectFields = z.infer<typeof projectFieldsSchema>;
export type Project = RecordMetadata & ProjectFields;
