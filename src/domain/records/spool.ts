import { z } from 'zod';
import {
  calendarDateSchema,
  colorHexSchema,
  createRangeSchema,
  MAX_SPOOL_WEIGHT_G,
  moneySchema,
  nameSchema,
  noteSchema,
  spoolWeightSchema,
} from './fields';
import type { RecordMetadata } from './metadata';

export const MATERIALS = ['PLA', 'PETG', 'ABS', 'ASA', 'TPU', 'Nylon', 'PC', 'Other'] as const;
export const DEFAULT_LOW_THRESHOLD_G = 150;
export const MAX_EXTRA_COLOR_COUNT = 3;

/** The fields that identify a spool on screen. A print keeps a copy of them. */
export const spoolLabelSchema = z.object({
  spoolNumber: createRangeSchema(1, 999_999_999).int('Use a whole number'),
  brand: nameSchema,
  material: z.enum(MATERIALS),
  /** Shown in place of `material`, for example `PETG-CF`. */
  materialVariant: nameSchema.nullable(),
  colorName: nameSchema,
  colorHex: colorHexSchema,
  extraColorHexes: z.array(colorHexSchema).max(MAX_EXTRA_COLOR_COUNT),
});

export const spoolFieldsSchema = spoolLabelSchema.extend({
  netWeightG: createRangeSchema(0.1, MAX_SPOOL_WEIGHT_G, 'g'),
  /** The stock at creation. The current stock is derived; see `calculateRemainingWeight`. */
  initialWeightG: spoolWeightSchema,
  tareWeightG: spoolWeightSchema.nullable(),
  lowThresholdG: spoolWeightSchema,
  price: moneySchema,
  purchasedOn: calendarDateSchema.nullable(),
  location: nameSchema.nullable(),
  notes: noteSchema.nullable(),
  archived: z.boolean(),
});

export type Material = (typeof MATERIALS)[number];
export type SpoolLabel = z.infer<typeof spoolLabelSchema>;
export type SpoolFields = z.infer<typeof spoolFieldsSchema>;
export type Spool = RecordMetadata & SpoolFields;
export type SpoolWithStock = Spool & { remainingG: number; lastUsedAt: string | null };
