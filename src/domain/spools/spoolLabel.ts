import { calculatePricePerGram } from '@/domain/cost';
import type { SpoolUsage } from '@/domain/records/printJob';
import type { Spool, SpoolLabel } from '@/domain/records/spool';

export type SpoolSnapshot = Pick<SpoolUsage, 'spoolId' | 'spool' | 'pricePerGram'>;

export function getMaterialName(spool: Pick<SpoolLabel, 'material' | 'materialVariant'>): string {
  return spool.materialVariant ?? spool.material;
}

export function getColorHexes(spool: Pick<SpoolLabel, 'colorHex' | 'extraColorHexes'>): string[] {
  return [spool.colorHex, ...spool.extraColorHexes];
}

/** Returns, for example, `Polymaker · PLA · #14`. */
export function describeSpool(spool: SpoolLabel): string {
  return `${spool.brand} · ${getMaterialName(spool)} · #${spool.spoolNumber}`;
}

/** Returns what a print keeps of `spool`. */
export function buildSpoolSnapshot(spool: Spool): SpoolSnapshot {
  const { spoolNumber, brand, material, materialVariant, colorName, colorHex, extraColorHexes } =
    spool;
  return {
    spoolId: spool.id,
    pricePerGram: calculatePricePerGram(spool),
    spool: { spoolNumber, brand, material, materialVariant, colorName, colorHex, extraColorHexes },
  };
}
