import { z } from 'zod';
import { formatNumberInput } from '@/utils/formatNumber';
import { parseNumber } from '@/utils/parseNumber';
import { MINUTES_PER_HOUR } from '@/utils/units';

/**
 * Adapters from what a field holds to a record's field schema, which keeps the rule.
 * A blank field becomes null if the record's schema is nullable, and is an error otherwise.
 */

export interface DurationInput {
  hours: string;
  minutes: string;
}

type IssueContext = z.core.$RefinementCtx;

function reportIssue(context: IssueContext, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

function applySchema<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  context: IssueContext,
  blankMessage = 'Fill this in',
): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const message = value === null ? undefined : result.error.issues[0]?.message;
  return reportIssue(context, message ?? blankMessage);
}

const numberTextSchema = z.string().transform((text, context): number | null => {
  if (text.trim() === '') {
    return null;
  }
  const parsed = parseNumber(text);
  switch (parsed.status) {
    case 'valid':
      return parsed.value;
    case 'ambiguous':
      return reportIssue(context, `Write ${parsed.groupedValue} or ${parsed.decimalText}`);
    case 'invalid':
      return reportIssue(context, 'Enter a number');
  }
});

const durationPartSchema = numberTextSchema.pipe(z.number().min(0).nullable());

/** For `TextField`. Trims the text. */
export function acceptText<Output>(schema: z.ZodType<Output>): z.ZodType<Output, string> {
  return z.string().transform((text, context) => applySchema(schema, text.trim() || null, context));
}

/** For `NumberField` and `MoneyField`. */
export function acceptNumber<Output>(schema: z.ZodType<Output>): z.ZodType<Output, string> {
  return numberTextSchema.transform((value, context) => applySchema(schema, value, context));
}

/** For `SelectField` and `DateField`, which hold null until the user chooses. */
export function acceptChoice<Output>(schema: z.ZodType<Output>): z.ZodType<Output, string | null> {
  return z
    .string()
    .nullable()
    .transform((value, context) => applySchema(schema, value, context, 'Choose one'));
}

/** For `DurationField`. `schema` receives whole minutes; `1.5` hours is 90. */
export function acceptDuration<Output>(
  schema: z.ZodType<Output>,
): z.ZodType<Output, DurationInput> {
  const partsSchema = z.object({ hours: durationPartSchema, minutes: durationPartSchema });
  return z.object({ hours: z.string(), minutes: z.string() }).transform((input, context) => {
    const parts = partsSchema.safeParse(input);
    if (!parts.success) {
      return reportIssue(context, 'Enter hours and minutes as numbers');
    }
    const { hours, minutes } = parts.data;
    const durationMin =
      hours === null && minutes === null
        ? null
        : Math.round((hours ?? 0) * MINUTES_PER_HOUR + (minutes ?? 0));
    return applySchema(schema, durationMin, context);
  });
}

export function formatDurationInput(durationMin: number | null | undefined): DurationInput {
  if (durationMin === null || durationMin === undefined) {
    return { hours: '', minutes: '' };
  }
  return {
    hours: formatNumberInput(Math.floor(durationMin / MINUTES_PER_HOUR)),
    minutes: formatNumberInput(durationMin % MINUTES_PER_HOUR),
  };
}
