import { z } from 'zod';
import { createRangeSchema, moneySchema } from './fields';

/** Every device uses this id, so that the settings sync as one record. */
export const COST_SETTINGS_ID = '00000000-0000-4000-8000-000000000001';

export const costSettingsFieldsSchema = z.object({
  currency: z.string().regex(/^[A-Z]{3}$/, 'Choose a currency'),
  kwhPrice: moneySchema,
  labourPerHour: moneySchema,
  markupPct: createRangeSchema(0, 10_000, '%'),
  failurePct: createRangeSchema(0, 100, '%'),
});

export type CostSettingsFields = z.infer<typeof costSettingsFieldsSchema>;

export const DEFAULT_COST_SETTINGS: CostSettingsFields = {
  currency: 'USD',
  kwhPrice: 0.15,
  labourPerHour: 0,
  markupPct: 30,
  failurePct: 10,
};
