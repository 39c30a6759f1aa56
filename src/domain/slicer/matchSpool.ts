import type { Material, SpoolWithStock } from '@/domain/records/spool';
import { calculateColorDistance } from '@/domain/spools/colorDistance';
import { findMaterial } from '@/domain/spools/materialNames';
import { getMaterialName } from '@/domain/spools/spoolLabel';
import type { SlicedFilament } from './slicedPlate';

/** Filament types that slicers name differently from spool labels. */
const SLICER_MATERIALS = new Map<string, Material>([
  ['FLEX', 'TPU'],
  ['PET', 'PETG'],
  ['SILK', 'PLA'],
]);

const FIBRE_SUFFIX = /[CG]F(?![a-z])/i;

export function findSlicerMaterial(name: string): Material {
  return SLICER_MATERIALS.get(name.toUpperCase()) ?? findMaterial(name) ?? 'Other';
}

/**
 * Returns the spool in stock of the filament's material that is nearest in colour, or null.
 * A material or colour that the file does not state excludes no spool.
 */
export function matchSpool(
  filament: SlicedFilament,
  spools: readonly SpoolWithStock[],
  selectedSpoolId?: string,
): SpoolWithStock | null {
  const rankedSpools = spools
    .filter(spool => !spool.archived && spool.remainingG > 0 && hasMaterial(spool, filament))
    .map(spool => ({ spool, penalties: listPenalties(spool, filament, selectedSpoolId) }))
    .sort((first, second) => comparePenalties(first.penalties, second.penalties));
  return rankedSpools[0]?.spool ?? null;
}

function hasMaterial(spool: SpoolWithStock, { material }: SlicedFilament): boolean {
  if (material === null) {
    return true;
  }
  if (spool.material !== findSlicerMaterial(material)) {
    return false;
  }
  // `Other` covers unrelated plastics, so PVA must not match a spool of HIPS.
  return (
    spool.material !== 'Other' ||
    getMaterialName(spool).toUpperCase().includes(material.toUpperCase())
  );
}

/** Lower is better. Each penalty breaks the ties of the one before it. */
function listPenalties(
  spool: SpoolWithStock,
  { material, colorHex, grams }: SlicedFilament,
  selectedSpoolId: string | undefined,
): number[] {
  const hasOtherFibre =
    material !== null && FIBRE_SUFFIX.test(material) !== FIBRE_SUFFIX.test(getMaterialName(spool));
  return [
    Number(hasOtherFibre),
    colorHex === null ? 0 : calculateColorDistance(colorHex, spool.colorHex),
    Number(spool.id !== selectedSpoolId),
    Number(spool.remainingG < (grams ?? 0)),
    spool.lastUsedAt === null ? 0 : -Date.parse(spool.lastUsedAt),
    spool.remainingG,
  ];
}

function comparePenalties(first: number[], second: number[]): number {
  return first.map((penalty, index) => penalty - (second[index] ?? 0)).find(Boolean) ?? 0;
}
