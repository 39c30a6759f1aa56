import { z } from 'zod';
import { costSettingsFieldsSchema } from './costSettings';
import {
  calculatedMoneySchema,
  createRangeSchema,
  durationSchema,
  idSchema,
  instantSchema,
  labourDurationSchema,
  nameSchema,
  noteSchema,
  usageWeightSchema,
} from './fields';
import type { RecordMetadata } from './metadata';
import { powerSchema } from './printer';
import { spoolLabelSchema } from './spool';

export const OUTCOMES = ['success', 'partial', 'failed'] as const;
export const MAX_USAGE_COUNT = 32;

/** One spool's share of a print, with a snapshot that outlives the spool. */
export const spoolUsageSchema = z.object({
  id: idSchema,
  spoolId: idSchema,
  grams: usageWeightSchema,
  /** Orders the usage against the spool's adjustments. An edit keeps it. */
  recordedAt: instantSchema,
  pricePerGram: calculatedMoneySchema,
  spool: spoolLabelSchema,
});

/** The printer's and the cost settings' rates when the print was costed. */
export const printRatesSchema = costSettingsFieldsSchema.omit({ currency: true }).extend({
  powerW: powerSchema,
  wearPerHour: calculatedMoneySchema,
});

export const printSettingsSchema = z.object({
  layerMm: createRangeSchema(0.01, 5, 'mm').nullable(),
  nozzleC: createRangeSchema(0, 600, '°C').nullable(),
  bedC: createRangeSchema(0, 300, '°C').nullable(),
  speedMms: createRangeSchema(1, 2000, 'mm/s').nullable(),
  infillPct: createRangeSchema(0, 100, '%').nullable(),
});

export const printCostSchema = z.object({
  costFilament: calculatedMoneySchema,
  costPower: calculatedMoneySchema,
  costWear: calculatedMoneySchema,
  costTotal: calculatedMoneySchema,
  suggestedPrice: calculatedMoneySchema,
});

export const printJobFieldsSchema = z.object({
  name: nameSchema,
  startedAt: instantSchema,
  durationMin: durationSchema,
  /** Hands-on time. When set, it replaces `durationMin` in the labour term of the price. */
  labourDurationMin: labourDurationSchema.nullable(),
  printerId: idSchema,
  printerName: nameSchema,
  projectId: idSchema.nullable(),
  todoId: idSchema.nullable(),
  outcome: z.enum(OUTCOMES),
  failureNote: noteSchema.nullable(),
  rating: createRangeSchema(1, 5).int().nullable(),
  notes: noteSchema.nullable(),
  usages: z
    .array(spoolUsageSchema)
    .min(1, 'Add a spool')
    .max(MAX_USAGE_COUNT, `Use ${MAX_USAGE_COUNT} spools or fewer`),
  rates: printRatesSchema,
  ...printSettingsSchema.shape,
  ...printCostSchema.shape,
});

export type Outcome = (typeof OUTCOMES)[number];
export type SpoolUsage = z.infer<typeof spoolUsageSchema>;
export type PrintRates = z.infer<typeof printRatesSchema>;
export type PrintSettings = z.infer<typeof printSettingsSchema>;
export type PrintCost = z.infer<typeof printCostSchema>;
export type PrintJobFields = z.infer<typeof printJobFieldsSchema>;
export type PrintJob = RecordMetadata & PrintJobFields;
