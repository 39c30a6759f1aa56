import { z } from 'zod';
import { acceptNumber } from '@/components/form/inputSchemas';
import { createRangeSchema, MAX_SPOOL_WEIGHT_G } from '@/domain/records/fields';
import { spoolFieldsSchema } from '@/domain/records/spool';
import { spoolAdjustmentFieldsSchema } from '@/domain/records/spoolAdjustment';
import { calculateFilamentWeight } from '@/domain/spools/weighIn';

export const adjustWeightFormSchema = z
  .object({
    scaleWeightG: acceptNumber(createRangeSchema(0, 2 * MAX_SPOOL_WEIGHT_G, 'g')),
    tareWeightG: acceptNumber(spoolFieldsSchema.shape.tareWeightG),
    reason: spoolAdjustmentFieldsSchema.shape.reason,
  })
  .transform(values => ({
    ...values,
    remainingG: calculateFilamentWeight(values.scaleWeightG, values.tareWeightG),
  }))
  .refine(({ remainingG }) => remainingG >= 0, {
    path: ['scaleWeightG'],
    message: 'That is less than the empty spool',
  })
  .refine(({ remainingG }) => remainingG <= MAX_SPOOL_WEIGHT_G, {
    path: ['scaleWeightG'],
    message: `A spool holds up to ${MAX_SPOOL_WEIGHT_G} g`,
  });
