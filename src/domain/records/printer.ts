import { z } from 'zod';
import {
  createRangeSchema,
  MAX_PRINTER_HOURS,
  moneySchema,
  nameSchema,
  printerHoursSchema,
} from './fields';
import type { RecordMetadata } from './metadata';

export const powerSchema = createRangeSchema(0, 10_000, 'W');

export const printerFieldsSchema = z.object({
  name: nameSchema,
  model: nameSchema.nullable(),
  nozzleMm: createRangeSchema(0.05, 5, 'mm'),
  powerW: powerSchema,
  purchasePrice: moneySchema.nullable(),
  lifeHours: createRangeSchema(1, MAX_PRINTER_HOURS, 'h').nullable(),
  maintIntervalH: createRangeSchema(1, MAX_PRINTER_HOURS, 'h').nullable(),
  /** Hours printed before the first logged print. */
  initialHours: printerHoursSchema.nullable(),
  archived: z.boolean(),
});

export type PrinterFields = z.infer<typeof printerFieldsSchema>;
export type Printer = RecordMetadata & PrinterFields;
