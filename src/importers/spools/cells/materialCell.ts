import { MATERIALS, type Material, type SpoolLabel } from '@/domain/records/spool';

/** Matched against lower-case words, so `PLA+`, `ePLA-CF` and `Silk PLA` are all PLA. */
const MATERIAL_PATTERNS: [Material, RegExp][] = [
  ['PLA', /\b(e|r|s|ht|lw)?pla(\d*|cf|plus|pro)\b/],
  ['PETG', /\b(e|r)?pet[- ]?g(cf|gf|hf)?\b/],
  ['PC', /\b(e?pc|polycarbonate)\b/],
  ['ABS', /\be?abs\b/],
  ['ASA', /\be?asa\b/],
  ['TPU', /\be?tpu(\d+[ad]?)?\b/],
  ['Nylon', /\b(nylon[a-z]?|polyamide?|(e|co)?pa(\d+|ht)?)\b/],
  ['Other', /\b(other|pva|pvb|hips|pctg|pet|pp|tpe|bvoh|peek)\b/],
];

export function findMaterial(text: string): Material | null {
  const words = text.toLowerCase().replace(/_/g, ' ');
  return MATERIAL_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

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
