import { MATERIALS, type SpoolLabel } from '@/domain/records/spool';
import { findMaterial } from '@/domain/spools/materialNames';

/** A variant is shown in place of its material, so `Silk` beside `PLA` becomes `PLA Silk`. */
export function parseMaterial(
  materialCell: string,
  variantCell: string,
): Pick<SpoolLabel, 'material' | 'materialVariant'> {
  const material = findMaterial(materialCell) ?? findMaterial(variantCell) ?? 'Other';
  const isVariantComplete = findMaterial(variantCell) !== null;
  const name = isVariantComplete ? variantCell : `${materialCell} ${variantCell}`.trim();
  const isPlainName = MATERIALS.some(plain => plain.toLowerCase() === name.toLowerCase());
  return { material, materialVariant: isPlainName || name === '' ? null : name };
}
