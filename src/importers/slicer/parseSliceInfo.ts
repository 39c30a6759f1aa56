import { UNSTATED_FILAMENT, type SlicedFilament } from '@/domain/slicer/slicedPlate';
import { parseColorHex, parseMetresAsMm, parsePositiveNumber } from './parseValues';

const XML_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

export interface PlateInfo {
  plateNumber: number;
  durationSeconds: number | null;
  objectNames: string[];
  filaments: SlicedFilament[];
  /** The zero-based slot of the first filament. */
  firstSlot: number;
}

/** Parses `Metadata/slice_info.config`, in which each `<plate>` holds only empty elements. */
export function parseSliceInfo(xml: string): PlateInfo[] {
  return xml.split('<plate>').slice(1).map(parsePlate);
}

function parsePlate(xml: string, index: number): PlateInfo {
  const metadata = new Map(
    findElements(xml, 'metadata').map(element => [element.get('key'), element.get('value')]),
  );
  const filaments = findElements(xml, 'filament');
  return {
    plateNumber: parsePositiveNumber(metadata.get('index')) ?? index + 1,
    durationSeconds: parsePositiveNumber(metadata.get('prediction')),
    objectNames: [...new Set(findElements(xml, 'object').flatMap(item => item.get('name') ?? []))],
    filaments: filaments.map(filament => ({
      ...UNSTATED_FILAMENT,
      grams: parsePositiveNumber(filament.get('used_g')),
      lengthMm: parseMetresAsMm(filament.get('used_m')),
      material: filament.get('type') || null,
      colorHex: parseColorHex(filament.get('color')),
    })),
    firstSlot: (parsePositiveNumber(filaments[0]?.get('id')) ?? 1) - 1,
  };
}

/** Returns the attributes of each element named `tagName`. */
function findElements(xml: string, tagName: string): Map<string, string>[] {
  const tags = xml.split('<').filter(tag => tag.startsWith(`${tagName} `));
  return tags.map(tag => {
    const attributes = [...tag.matchAll(/\s(\w{1,40})="([^"]*)"/g)];
    return new Map(attributes.map(([, name = '', value = '']) => [name, decodeEntities(value)]));
  });
}

function decodeEntities(text: string): string {
  return text.replace(/&(amp|lt|gt|quot|apos);/g, (_, name: string) => XML_ENTITIES[name] ?? '');
}
