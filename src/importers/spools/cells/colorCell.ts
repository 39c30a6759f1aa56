import { MAX_EXTRA_COLOR_COUNT, type SpoolLabel } from '@/domain/records/spool';
import { FILAMENT_COLORS } from '@/domain/spools/filamentColors';
import { normalizeSearchText } from '@/utils/searchText';

const UNKNOWN_COLOR_NAME = 'Unknown colour';
const UNKNOWN_COLOR_HEX = '#80858C';

/** Other words for the palette's colours, in lower case and without accents. */
const COLOR_SYNONYMS: Record<string, string> = {
  Black: 'carbon charcoal onyx ebony schwarz noir negro nero zwart',
  Grey: 'gray graphite anthracite slate stone grau gris grigio grijs',
  Silver: 'steel aluminium aluminum chrome silber argent plata zilver',
  White: 'marble snow pearl weiss weiß blanc blanco bianco wit',
  Natural: 'clear transparent translucent ivory cream bone natur klar',
  Beige: 'tan sand skin khaki wood latte holz',
  Brown: 'chocolate coffee walnut braun marron bruin',
  Copper: 'bronze terracotta rust kupfer cuivre cobre',
  Gold: 'golden brass dorado goud',
  Yellow: 'lemon mustard gelb jaune amarillo giallo geel',
  Orange: 'amber tangerine naranja oranje',
  Red: 'scarlet crimson ruby rot rouge rojo rosso rood',
  Burgundy: 'maroon wine bordeaux',
  Pink: 'rose salmon coral peach rosa roze',
  Magenta: 'fuchsia',
  Purple: 'violet lavender lilac plum lila violett morado paars',
  Navy: 'indigo',
  Blue: 'cobalt sapphire blau bleu azul blu blauw',
  'Sky blue': 'cyan azure hellblau',
  Teal: 'turquoise aqua turkis petrol',
  Green: 'emerald jade grun gruen vert verde groen',
  Olive: 'army oliv',
};

const HEX_BY_NAME = new Map(FILAMENT_COLORS.map(({ name, hex }) => [name.toLowerCase(), hex]));
const HEX_BY_SYNONYM = new Map(
  FILAMENT_COLORS.flatMap(({ name, hex }) =>
    (COLOR_SYNONYMS[name]?.split(' ') ?? []).map(word => [word, hex] as const),
  ),
);
const SHADE_REPLACEMENTS: [RegExp, string][] = [
  [/\b(light|baby|ice) blue/, 'sky blue'],
  [/\b(dark|navy|midnight) blue/, 'navy'],
  [/\b(dark|wine) red/, 'burgundy'],
  [/\b(army|military|olive) green/, 'olive'],
  [/\b(lime|neon|light) green/, 'lime'],
  [/\bmint green/, 'mint'],
  [/\brainbow/, 'red/yellow/green/blue'],
];

const HEX_CODE_PATTERN = /^(?:#|0x)?([0-9a-f]{6})(?:[0-9a-f]{2})?$/i;
const SHORT_HEX_CODE_PATTERN = /^#([0-9a-f])([0-9a-f])([0-9a-f])$/i;

export interface ParsedColor {
  color: Pick<SpoolLabel, 'colorName' | 'colorHex' | 'extraColorHexes'>;
  warning: string | null;
}

/** Takes the swatch from `hexCell`, or else from the colour words in `nameCell`. */
export function parseColor(nameCell: string, hexCell: string): ParsedColor {
  const statedHexes = parseHexCodes(hexCell) ?? parseHexCodes(nameCell);
  const [colorHex, ...extraHexes] = statedHexes ?? findNamedHexes(nameCell);
  const color = {
    colorName: nameCell || (colorHex ?? UNKNOWN_COLOR_NAME),
    colorHex: colorHex ?? UNKNOWN_COLOR_HEX,
    extraColorHexes: extraHexes.slice(0, MAX_EXTRA_COLOR_COUNT),
  };
  if (colorHex === undefined) {
    return { color, warning: 'Colour not recognised, so the swatch is grey.' };
  }
  if (hexCell !== '' && statedHexes === null) {
    return { color, warning: `“${hexCell}” isn’t a hex colour, so the swatch follows the name.` };
  }
  return { color, warning: null };
}

/** Returns the `#RRGGBB` codes in `cell` without any alpha, or null if it holds anything else. */
export function parseHexCodes(cell: string): string[] | null {
  const codes = cell
    .split(/[\s,;/|]+/)
    .map(code => HEX_CODE_PATTERN.exec(code.replace(SHORT_HEX_CODE_PATTERN, '$1$1$2$2$3$3'))?.[1]);
  return codes.every(code => code !== undefined)
    ? codes.map(code => `#${code.toUpperCase()}`)
    : null;
}

/** `Red/Blue` gives two colours, and `Sand Gold` one. */
function findNamedHexes(name: string): string[] {
  const plainName = normalizeSearchText(name);
  return SHADE_REPLACEMENTS.reduce((text, [shade, color]) => text.replace(shade, color), plainName)
    .split(/[/&+,]| and /)
    .flatMap(part => findNamedHex(part) ?? []);
}

/** The last colour word decides, and a palette name takes priority over a synonym. */
function findNamedHex(name: string): string | undefined {
  const words = (name.match(/sky blue|[a-zß]+/g) ?? []).reverse();
  return [
    ...words.map(word => HEX_BY_NAME.get(word)),
    ...words.map(word => HEX_BY_SYNONYM.get(word)),
  ].find(Boolean);
}
