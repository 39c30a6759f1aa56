import { MIN_USAGE_WEIGHT_G } from '@/domain/records/fields';
import { printSettingsSchema, type PrintSettings } from '@/domain/records/printJob';
import type { SpoolWithStock } from '@/domain/records/spool';
import { groupBy, sumBy } from '@/utils/collections';
import { roundGrams } from '@/utils/rounding';
import { SECONDS_PER_MINUTE } from '@/utils/units';
import { estimateWeightG } from './estimateWeight';
import { findSlicerMaterial, matchSpool } from './matchSpool';
import type { SlicedFilament, SlicedPlate } from './slicedPlate';

export interface FilledUsage {
  /** Null when no spool in stock has the filament's material. */
  spool: SpoolWithStock | null;
  grams: number | null;
}

export interface FilamentMatch extends FilledUsage {
  filament: SlicedFilament;
  isEstimate: boolean;
}

/** The values that a plate gives an editor. Null means that the file does not state the value. */
export interface SlicerFill {
  name: string;
  printerModel: string | null;
  durationMin: number | null;
  /** One for each of the file's filaments. */
  matches: FilamentMatch[];
  /** `matches`, with those of the same spool added together. */
  usages: FilledUsage[];
  totalGrams: number | null;
  settings: PrintSettings;
  thumbnailBytes: Uint8Array | null;
}

interface SlicerFillInput {
  name: string;
  plate: SlicedPlate;
  spools: readonly SpoolWithStock[];
  /** The editor's current spools, which win a tie for the filament at the same index. */
  selectedSpoolIds: readonly string[];
}

export function buildSlicerFill(input: SlicerFillInput): SlicerFill {
  const { name, plate, spools, selectedSpoolIds } = input;
  const matches = plate.filaments.map((filament, index) =>
    weighFilament(filament, matchSpool(filament, spools, selectedSpoolIds[index])),
  );
  const matchesBySpool = groupBy(matches, match => match.spool ?? match);
  return {
    name,
    printerModel: plate.printerModel,
    durationMin:
      plate.durationSeconds === null
        ? null
        : Math.max(1, Math.round(plate.durationSeconds / SECONDS_PER_MINUTE)),
    matches,
    usages: [...matchesBySpool.values()].map(group => ({
      spool: group[0]?.spool ?? null,
      grams: sumGrams(group),
    })),
    totalGrams: sumGrams(matches),
    settings: dropInvalidSettings(plate.settings),
    thumbnailBytes: plate.thumbnail?.bytes ?? null,
  };
}

function weighFilament(filament: SlicedFilament, spool: SpoolWithStock | null): FilamentMatch {
  if (filament.grams !== null) {
    return { filament, spool, grams: filament.grams, isEstimate: false };
  }
  const material = spool?.material ?? findSlicerMaterial(filament.material ?? '');
  const grams = estimateWeightG(filament, material);
  return { filament, spool, grams, isEstimate: grams !== null };
}

/** Returns null if any weight is unknown, since a partial sum would look complete. */
function sumGrams(matches: FilamentMatch[]): number | null {
  if (matches.length === 0 || matches.some(match => match.grams === null)) {
    return null;
  }
  return Math.max(MIN_USAGE_WEIGHT_G, roundGrams(sumBy(matches, match => match.grams ?? 0)));
}

function dropInvalidSettings(settings: PrintSettings): PrintSettings {
  const getValid = (key: keyof PrintSettings): number | null =>
    printSettingsSchema.shape[key].safeParse(settings[key]).data ?? null;
  return {
    layerMm: getValid('layerMm'),
    nozzleC: getValid('nozzleC'),
    bedC: getValid('bedC'),
    speedMms: getValid('speedMms'),
    infillPct: getValid('infillPct'),
  };
}
