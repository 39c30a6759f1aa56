import type { PrintSettings } from '@/domain/records/printJob';
import { UNSTATED_FILAMENT, type SlicedFilament } from '@/domain/slicer/slicedPlate';
import { parseColorHex, parseLeadingNumber, parseList, parsePositiveNumber } from './parseValues';

/**
 * The settings of Slic3r's descendants. PrusaSlicer and SuperSlicer keep Slic3r's keys; Bambu
 * Studio, OrcaSlicer and their forks renamed several. A list has one item a filament slot.
 */
export type Slic3rConfig = ReadonlyMap<string, string>;

/** Every other bed type's key is its name in snake case, followed by `_temp`. */
const IRREGULAR_BED_KEYS = new Map([
  ['Engineering Plate', 'eng_plate_temp'],
  ['High Temp Plate', 'hot_plate_temp'],
  ['Textured PEI Plate', 'textured_plate_temp'],
]);

/** Returns the filament loaded in the zero-based `slot`, without its consumption. */
export function getSlotFilament(config: Slic3rConfig, slot: number): SlicedFilament {
  const getItem = (key: string): string | undefined => parseList(config.get(key))[slot];
  // PrusaSlicer shows `extruder_colour` when it is set. Bambu Studio's is an unused default.
  const extruderColorHex = hasBambuKeys(config) ? null : parseColorHex(getItem('extruder_colour'));
  return {
    ...UNSTATED_FILAMENT,
    diameterMm: parsePositiveNumber(getItem('filament_diameter')),
    material: getItem('filament_type') || null,
    colorHex: extruderColorHex ?? parseColorHex(getItem('filament_colour')),
  };
}

/** Returns the settings after the first layer, with the temperatures of the zero-based `slot`. */
export function getSlotSettings(config: Slic3rConfig, slot: number): PrintSettings {
  const [speed] = parseList(config.get('outer_wall_speed') ?? config.get('perimeter_speed'));
  return {
    layerMm: parsePositiveNumber(config.get('layer_height')),
    nozzleC: getSlotNumber(
      config,
      hasBambuKeys(config) ? 'nozzle_temperature' : 'temperature',
      slot,
    ),
    bedC: getSlotNumber(config, getBedKey(config), slot),
    speedMms: speed?.endsWith('%') ? null : parsePositiveNumber(speed),
    infillPct: parseLeadingNumber(
      config.get('sparse_infill_density') ?? config.get('fill_density'),
    ),
  };
}

export function getPrinterModel(config: Slic3rConfig): string | null {
  return config.get('printer_model') || null;
}

function hasBambuKeys(config: Slic3rConfig): boolean {
  return config.has('nozzle_temperature');
}

function getBedKey(config: Slic3rConfig): string {
  const bedType = config.get('curr_bed_type') ?? '';
  const key =
    IRREGULAR_BED_KEYS.get(bedType) ?? `${bedType.toLowerCase().replaceAll(' ', '_')}_temp`;
  return config.has(key) ? key : 'bed_temperature';
}

function getSlotNumber(config: Slic3rConfig, key: string, slot: number): number | null {
  const items = parseList(config.get(key));
  // Bambu Studio 2 can list one item for each nozzle variant, and names each item's slot here.
  const itemSlots = parseList(config.get('filament_self_index'));
  const index = itemSlots.length === items.length ? itemSlots.indexOf(String(slot + 1)) : slot;
  return parseLeadingNumber(items.length === 1 ? items[0] : items[index]);
}
