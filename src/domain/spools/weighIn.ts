import { roundGrams } from '@/utils/rounding';

/** Returns the filament's weight. It is negative if the scale reads less than the empty spool. */
export function calculateFilamentWeight(scaleWeightG: number, tareWeightG: number | null): number {
  return roundGrams(scaleWeightG - (tareWeightG ?? 0));
}
