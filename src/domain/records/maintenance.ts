import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  moneySchema,
  noteSchema,
  printerHoursSchema,
} from './fields';
import type { RecordMetadata } from './metadata';

export const MAINTENANCE_TYPES = [
  'nozzleChange',
  'bedLevelling',
  'lubrication',
  'beltTension',
  'cleaning',
  'other',
] as const;

export const maintenanceFieldsSchema = z.object({
  printerId: idSchema,
  date: calendarDateSchema,
  type: z.enum(MAINTENANCE_TYPES),
  cost: moneySchema.nullable(),
  note: noteSchema.nullable(),
  atPrinterHours: printerHoursSchema,
});

export type MaintenanceType = (typeof MAINTENANCE_TYPES)[number];
export type MaintenanceFields = z.infer<typeof maintenanceFieldsSchema>;
export type Maintenance = RecordMetadata & MaintenanceFields;
