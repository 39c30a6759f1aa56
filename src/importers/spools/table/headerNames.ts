import type { WeightUnit } from '@/importers/spools/cells/numberCell';
import { IMPORT_FIELDS, type ImportField } from '@/importers/spools/importFields';

const MAX_HEADER_LENGTH = 100;

/**
 * Regular expression sources that match a whole normalised header, best match first.
 * They cover Spoolman, this app, and spreadsheets in English, German, French, Spanish and Dutch.
 */
const HEADER_PATTERN_SOURCES: Record<ImportField, string[]> = {
  id: ['nozzlebookid'],
  spoolNumber: [
    '(spool|roll)(number|no|nr|id|code|label)|number|no|nr|nummer',
    'id|code|label|spool|roll|ref',
  ],
  brand: [
    '(filament)?(brand|manufacturer|maker|make|mfg|mfr)(name)?|hersteller|marke|marque|marca|merk',
    '(filament)?vendorname|vendor|fabricante?|producer|company',
    'supplier',
  ],
  material: [
    '(filament)?material(type|name)?|materiau|matiere|materiaal|polymer|plastic',
    'filamenttype?|typeoffilament',
    'type?|tipo|art',
  ],
  materialVariant: ['(material)?(variant|subtype)', 'finish', '(filament|material)?type?'],
  colorName: [
    '(filament)?colou?r(name)?|farbe|farbname|couleur|kleur|colore',
    '(filament|product|spool)?name|nom|nombre|bezeichnung',
    'filament|product|item|description',
  ],
  colorHex: ['(filament)?(colou?r)?(hex|rgb|html)(code|colou?r|value)?|colou?rcode|farbcode'],
  netWeightG: [
    '(initial|start(ing)?|original|full|new)(filament|net)?(weight)?|(anfangs|start)gewicht',
    'net(to)?(filament)?(weight|wt|gewicht)?|poidsnet|pesoneto',
    'filamentweight|(spool|roll)?(size|capacity)|total(weight)?',
    'weight|wt|mass|gewicht|poids|peso|kg|grams',
  ],
  remainingG: [
    '(est(imated)?)?(filament|weight|amount|grams?|percent)?(remain(ing|s|der)?|left)(filament|weight|amount)?',
    'rest(gewicht|menge|ante?|erend)?|verbleibend|ubrig|(poids|peso)restante?|reste',
    '(current|actual|measured|scale|gross)(weight)?|weightnow|(weight)?(with|incl(uding)?)spool',
    '(in)?stock|available|balance|bestand',
  ],
  usedG: ['(filament|weight|amount|grams?)?(used|consumed)(weight|filament)?|usage|verbrauch(t)?'],
  tareWeightG: [
    'tar[ea](weight)?|empty(spool|roll|reel)?weight|empty(spool|roll|reel)|leergewicht|leerspule',
    '(spool|reel)(weight|tare)(empty)?|spulengewicht',
  ],
  lowThresholdG: ['low(stock)?(at|threshold)|threshold|reorder(at|level|point)|minimum(stock)?'],
  price: [
    '(spool|roll|purchase|unit)?(price|cost)(paid|each|(per)?(spool|roll|unit))?|paid',
    '(kauf)?preis|kosten|prix|precio|prezzo|prijs|filament(price|cost)',
  ],
  pricePerKg: ['(price|cost|preis|prix|precio)(per|pro)?(kg|kilo(gram)?)'],
  purchasedOn: [
    '(date(of)?)?(purchased?|bought|order(ed)?|acquired)(on|date|at)?|kaufdatum|gekauft(am)?|datedachat|fechadecompra',
    'date|datum|fecha',
  ],
  location: [
    '(storage)?location|storage|stored(in|at)?|(lager|stand)?ort|emplacement|ubicacion',
    'shelf|bin|(dry)?box|where',
  ],
  quantity: ['quantity|qty|count|(numberof)?(spools|rolls)|anzahl|quantite|cantidad|aantal'],
  archived: ['(is)?archived|archiviert'],
  notes: ['notes?|comments?|remarks?|notiz(en)?|bemerkung(en)?|kommentar|notas?', 'description'],
};

const UNIT_SUFFIX_SOURCE = '(in)?(g|gr|gramm?s?|kg|lbs?|oz|pct|percent|eur|usd|gbp|cad|aud|chf)?';

const HEADER_PATTERNS = IMPORT_FIELDS.flatMap(field =>
  HEADER_PATTERN_SOURCES[field].map((source, rank) => ({
    field,
    rank,
    pattern: new RegExp(`^(${source})${UNIT_SUFFIX_SOURCE}$`),
  })),
);

const HEADER_UNIT_PATTERNS: [WeightUnit, RegExp][] = [
  ['%', /%|\b(pct|percent)\b/],
  ['kg', /\b(kgs?|kilo(gram)?s?)\b/],
  ['g', /\b(g|gr|gramm?s?)\b/],
  ['lb', /\blbs?\b/],
  ['oz', /\boz\b/],
];

const LENGTH_UNIT_PATTERN = /[([]\s*(mm?|met(er|re)s?|ft)\s*[)\]]/i;
const PER_KILOGRAM_PATTERN = /(\/|per )\s*kg/i;

export interface HeaderMatch {
  field: ImportField;
  /** 0 for the best match. */
  rank: number;
}

/** Returns `header` in lower case, without accents, punctuation or a remark in brackets. */
export function normalizeHeader(header: string): string {
  return header
    .slice(0, MAX_HEADER_LENGTH)
    .replace(/#/g, 'number')
    .replace(/[([].*?[)\]]/g, '')
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Returns the fields that a column named `header` could hold. */
export function matchHeader(header: string): HeaderMatch[] {
  const name = normalizeHeader(header);
  if (name === '' || LENGTH_UNIT_PATTERN.test(header)) {
    return [];
  }
  if (PER_KILOGRAM_PATTERN.test(header)) {
    return [{ field: 'pricePerKg', rank: 0 }];
  }
  return HEADER_PATTERNS.filter(({ pattern }) => pattern.test(name));
}

export function findHeaderUnit(header: string): WeightUnit | null {
  const words = header.replace(/([a-z])([A-Z])|_/g, '$1 $2').toLowerCase();
  return HEADER_UNIT_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
