import { z } from 'zod';
import {
  acceptDuration,
  formatDurationInput,
  type DurationInput,
} from '@/components/form/inputSchemas';
import { MIN_USAGE_WEIGHT_G } from '@/domain/records/fields';
import { formatNumberInput } from '@/utils/formatNumber';
import { parseNumberOrNull } from '@/utils/parseNumber';
import { roundGrams } from '@/utils/rounding';

/** The text of the print time and of each usage's grams. */
export interface AmountInputs {
  duration: DurationInput;
  grams: string[];
}

const anyDurationSchema = acceptDuration(z.number().nullable());

/** Returns the minutes in `input`, or null while it is blank or invalid. */
export function parseDurationOrNull(input: DurationInput): number | null {
  return anyDurationSchema.safeParse(input).data ?? null;
}

/** Multiplies each amount by `factor`, down to the smallest valid one. Other text is kept. */
export function scaleAmounts({ duration, grams }: AmountInputs, factor: number): AmountInputs {
  const durationMin = parseDurationOrNull(duration);
  return {
    duration: durationMin
      ? formatDurationInput(Math.max(1, Math.round(durationMin * factor)))
      : duration,
    grams: grams.map(text => {
      const value = parseNumberOrNull(text);
      return value
        ? formatNumberInput(Math.max(MIN_USAGE_WEIGHT_G, roundGrams(value * factor)))
        : text;
    }),
  };
}
