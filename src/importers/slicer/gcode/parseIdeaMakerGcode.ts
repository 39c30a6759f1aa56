import { UNSTATED_FILAMENT, type SlicedPrint } from '@/domain/slicer/slicedPlate';
import { parseKeyValues, parsePositiveNumber } from '@/importers/slicer/parseValues';
import type { GcodeExcerpt } from './gcodeExcerpt';
import { scanTemperatures } from './scanCommands';

const EXTRUDER_COUNT = 8;
const HEIGHT_PREFIX = 'HEIGHT:';

export function parseIdeaMakerGcode({ head, comments }: GcodeExcerpt): SlicedPrint {
  const values = parseKeyValues(comments, ':');
  const getLengthMm = (tool: number): number | null =>
    parsePositiveNumber(values.get(`material#${tool + 1} used`));
  const tools = Array.from({ length: EXTRUDER_COUNT }, (_, tool) => tool);
  const usedTools = tools.filter(tool => getLengthMm(tool) !== null);

  return {
    printerModel: null,
    durationSeconds: parsePositiveNumber(values.get('print time')),
    filaments: usedTools.map(tool => ({
      ...UNSTATED_FILAMENT,
      lengthMm: getLengthMm(tool),
      diameterMm: parsePositiveNumber(values.get(`filament diameter #${tool + 1}`)),
      material: values.get(`filament type #${tool + 1}`) || null,
    })),
    settings: {
      layerMm: findMostFrequentHeight(comments),
      ...scanTemperatures(head, usedTools),
      speedMms: null,
      infillPct: null,
    },
  };
}

/** The height is stated only for each layer, and the raft and the first layer are thicker. */
function findMostFrequentHeight(comments: string[]): number | null {
  const counts = new Map<string, number>();
  for (const comment of comments.filter(line => line.startsWith(HEIGHT_PREFIX))) {
    counts.set(comment, (counts.get(comment) ?? 0) + 1);
  }
  const [mostFrequent] = [...counts].reverse().sort(([, first], [, second]) => second - first);
  return parsePositiveNumber(mostFrequent?.[0].slice(HEIGHT_PREFIX.length));
}
