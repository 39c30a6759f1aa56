import type { Material } from '@/domain/records/spool';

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
