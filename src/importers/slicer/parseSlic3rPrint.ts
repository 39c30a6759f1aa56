import { UNSTATED_FILAMENT, type SlicedPrint } from '@/domain/slicer/slicedPlate';
import { parseDurationSeconds, parseList, parsePositiveNumber } from './parseValues';
import {
  getPrinterModel,
  getSlotFilament,
  getSlotSettings,
  type Slic3rConfig,
} from './slic3rConfig';

/** The consumption of one zero-based slot. `slot` is null when the file does not identify it. */
export interface SlotUsage {
  slot: number | null;
  grams: number | null;
  lengthMm: number | null;
}

/** Reads the totals that list every slot, with 0 for the unused ones. */
export function parseSlotUsages(config: Slic3rConfig): SlotUsage[] {
  const weights = parseList(config.get('filament used [g]'));
  const lengths = parseList(config.get('filament used [mm]'));
  return Array.from({ length: Math.max(weights.length, lengths.length) }, (_, slot) => ({
    slot,
    grams: parsePositiveNumber(weights[slot]),
    lengthMm: parsePositiveNumber(lengths[slot]),
  })).filter(usage => usage.grams !== null || usage.lengthMm !== null);
}

export function parseSlic3rPrint(config: Slic3rConfig, usages: SlotUsage[]): SlicedPrint {
  return {
    printerModel: getPrinterModel(config),
    durationSeconds: parseDurationSeconds(
      config.get('estimated printing time (normal mode)') ?? config.get('estimated printing time'),
    ),
    filaments: usages.map(({ slot, grams, lengthMm }) => ({
      ...(slot === null ? UNSTATED_FILAMENT : getSlotFilament(config, slot)),
      grams,
      lengthMm,
    })),
    settings: getSlotSettings(config, usages[0]?.slot ?? 0),
  };
}
