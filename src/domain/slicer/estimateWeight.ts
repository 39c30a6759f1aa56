import type { Material } from '@/domain/records/spool';
import { roundGrams } from '@/utils/rounding';
import type { SlicedFilament } from './slicedPlate';

export const DEFAULT_DIAMETER_MM = 1.75;
const MM3_PER_CM3 = 1000;

/** Typical densities in g/cm³. `Other` spans too wide a range to have one. */
const DENSITIES: Record<Material, number | null> = {
  PLA: 1.24,
  PETG: 1.27,
  ABS: 1.04,
  ASA: 1.07,
  TPU: 1.21,
  Nylon: 1.14,
  PC: 1.2,
  Other: null,
};

/** Returns the grams of the filament's volume or length in `material`, or null if unknown. */
export function estimateWeightG(filament: SlicedFilament, material: Material): number | null {
  const volumeMm3 = filament.volumeMm3 ?? calculateVolumeMm3(filament);
  const density = DENSITIES[material];
  if (volumeMm3 === null || density === null) {
    return null;
  }
  return roundGrams((volumeMm3 / MM3_PER_CM3) * density);
}

function calculateVolumeMm3({ lengthMm, diameterMm }: SlicedFilament): number | null {
  const radiusMm = (diameterMm ?? DEFAULT_DIAMETER_MM) / 2;
  return lengthMm === null ? null : lengthMm * Math.PI * radiusMm ** 2;
}
