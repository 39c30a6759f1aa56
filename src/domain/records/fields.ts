import { z } from 'zod';

/** Field schemas that several record types share. Their messages are shown in forms. */

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 4000;
const MAX_MONEY_AMOUNT = 1e12;
export const MAX_SPOOL_WEIGHT_G = 25_000;
export const MIN_USAGE_WEIGHT_G = 0.1;
const MAX_USAGE_WEIGHT_G = 5000;
const MAX_DURATION_MIN = 20_000;
export const MAX_PRINTER_HOURS = 1_000_000;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `Use ${maxLength} characters or fewer`)
    .refine(text => !text.includes('\0'), 'Remove the invisible character from this text');
}

/** Returns a schema for numbers from `min` to `max` inclusive. `unit` is appended to its message. */
export function createRangeSchema(min: number, max: number, unit = ''): z.ZodNumber {
  const message = `Enter ${min} to ${max} ${unit}`.trim();
  return z.number(message).min(min, message).max(max, message);
}

export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** A UTC instant with milliseconds. The fixed width makes text order equal time order. */
export const instantSchema = z.iso.datetime({ precision: 3 });

/** A `YYYY-MM-DD` date that no time zone shifts. */
export const calendarDateSchema = z.iso.date('Choose a date');

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Fill this in');
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const colorHexSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Use the form #RRGGBB');

export const moneySchema = z
  .number('Enter an amount')
  .min(0, 'Enter 0 or more')
  .max(MAX_MONEY_AMOUNT, 'Enter a smaller amount');

/** A calculated amount. It has no upper bound, since its inputs do. */
export const calculatedMoneySchema = z.number().min(0);

export const spoolWeightSchema = createRangeSchema(0, MAX_SPOOL_WEIGHT_G, 'g');
export const usageWeightSchema = createRangeSchema(MIN_USAGE_WEIGHT_G, MAX_USAGE_WEIGHT_G, 'g');
export const printerHoursSchema = createRangeSchema(0, MAX_PRINTER_HOURS, 'h');
export const durationSchema = createRangeSchema(1, MAX_DURATION_MIN, 'min').int(
  'Use whole minutes',
);
export const labourDurationSchema = createRangeSchema(0, MAX_DURATION_MIN, 'min').int(
  'Use whole minutes',
);
