import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import type { RecordMetadata } from './metadata';

export const ADJUSTMENT_REASONS = ['weighed', 'manual', 'refill'] as const;

export const spoolAdjustmentFieldsSchema = z.object({
  spoolId: idSchema,
  reason: z.enum(ADJUSTMENT_REASONS),
  at: instantSchema,
  /** The stated weight minus the stock before it. Used by the history only. */
  deltaG: z.number(),
  /** The stated weight plus the grams of the prints in `includedPrintJobIds`. */
  baselineWeightG: z.number().min(0),
  /** The spool's live prints when the weight was stated; see `buildAdjustment` for the limit. */
  includedPrintJobIds: z.array(idSchema),
});

export type AdjustmentReason = (typeof ADJUSTMENT_REASONS)[number];
export type SpoolAdjustmentFields = z.infer<typeof spoolAdjustmentFieldsSchema>;
export type SpoolAdjustment = RecordMetadata & SpoolAdjustmentFields;
