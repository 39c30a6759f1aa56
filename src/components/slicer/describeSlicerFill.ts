import type { FilamentMatch, SlicerFill } from '@/domain/slicer/buildSlicerFill';
import { DEFAULT_DIAMETER_MM } from '@/domain/slicer/estimateWeight';
import { calculateColorDistance } from '@/domain/spools/colorDistance';
import { formatDuration, formatGrams } from '@/utils/formatNumber';
import { joinDetails } from '@/utils/formatText';

/** Two makers' shades of one colour are closer than this. */
const MAX_SIMILAR_COLOR_DISTANCE = 100;

/** Returns, for example, `1 h 30 min · 12.5 g · PLA`. */
export function describeTotals({ durationMin, totalGrams, matches }: SlicerFill): string {
  const materials = new Set(matches.flatMap(({ filament }) => filament.material ?? []));
  const estimateMark = matches.some(match => match.isEstimate) ? '~' : '';
  return joinDetails([
    durationMin !== null && formatDuration(durationMin),
    totalGrams !== null && estimateMark + formatGrams(totalGrams),
    [...materials].join(', '),
  ]);
}

/** Returns what the user should check before saving, without repeats. */
export function listCautions({ durationMin, totalGrams, matches }: SlicerFill): string[] {
  const cautions = [
    durationMin === null ? 'The file states no print time. Enter it yourself.' : null,
    totalGrams === null ? 'The file states no weight. Enter the grams yourself.' : null,
    ...matches.map(describeEstimate),
    ...matches.map(describeSpoolMatch),
  ];
  return [...new Set(cautions)].filter(caution => caution !== null);
}

function describeEstimate({ filament, isEstimate }: FilamentMatch): string | null {
  if (!isEstimate) {
    return null;
  }
  if (filament.volumeMm3 !== null) {
    return 'The grams are an estimate from the filament’s volume.';
  }
  const diameterMm = filament.diameterMm ?? DEFAULT_DIAMETER_MM;
  return `The grams are an estimate from the length of ${diameterMm} mm filament.`;
}

function describeSpoolMatch({ filament, spool }: FilamentMatch): string | null {
  const { material, colorHex } = filament;
  if (spool === null) {
    return `No ${material === null ? '' : `${material} `}spool is in stock. Choose or add one.`;
  }
  if (material === null || colorHex === null) {
    return `The file names no ${material === null ? 'material' : 'colour'}. Check the spool.`;
  }
  return calculateColorDistance(colorHex, spool.colorHex) > MAX_SIMILAR_COLOR_DISTANCE
    ? `No ${material} spool has the file’s colour. ${spool.colorName} is the nearest.`
    : null;
}
