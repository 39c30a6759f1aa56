import type { SlicedPrint } from '@/domain/slicer/slicedPlate';
import {
  parseSlic3rPrint,
  parseSlotUsages,
  type SlotUsage,
} from '@/importers/slicer/parseSlic3rPrint';
import {
  parseDurationSeconds,
  parseKeyValues,
  parseList,
  parsePositiveNumber,
} from '@/importers/slicer/parseValues';
import type { Slic3rConfig } from '@/importers/slicer/slic3rConfig';
import type { GcodeExcerpt } from './gcodeExcerpt';
import { listSelectedTools } from './scanCommands';

/** Parses G-code from PrusaSlicer, SuperSlicer, Bambu Studio, OrcaSlicer and their forks. */
export function parseSlic3rGcode(excerpt: GcodeExcerpt): SlicedPrint {
  const config = parseSlic3rConfig(excerpt);
  // Output for Bambu printers has a header of `key: value` pairs, with two on its time line.
  const header = parseKeyValues(
    excerpt.comments
      .filter(comment => comment.includes(':'))
      .flatMap(comment => comment.split('; ', 2)),
    ':',
  );
  const headerSeconds = parseDurationSeconds(header.get('total estimated time'));
  const slotUsages = parseSlotUsages(config);
  const usages = slotUsages.length > 0 ? slotUsages : parseUnnumberedUsages(excerpt, header);
  const print = parseSlic3rPrint(config, usages);
  return { ...print, durationSeconds: headerSeconds ?? print.durationSeconds };
}

/** Custom G-code can repeat a key, so the slicer's own block wins, and otherwise the last value. */
export function parseSlic3rConfig({ comments }: GcodeExcerpt): Slic3rConfig {
  const blockEnd = comments.findIndex(comment => comment.includes('CONFIG_BLOCK_END'));
  const linesByPriority = comments.concat(comments.slice(0, blockEnd + 1)).reverse();
  return parseKeyValues(linesByPriority, '=');
}

/** Reads the totals that list only the used slots, in ascending slot order. */
function parseUnnumberedUsages(excerpt: GcodeExcerpt, header: Map<string, string>): SlotUsage[] {
  const totals = header.has('total filament length [mm]')
    ? {
        weights: parseList(header.get('total filament weight [g]')),
        lengths: parseList(header.get('total filament length [mm]')),
      }
    : findLegacyTotals(excerpt.comments);
  const slots = listUsedSlots(excerpt, header);
  const usageCount = totals.lengths.length || slots.length;
  return Array.from({ length: usageCount }, (_, index) => ({
    slot: slots.length === usageCount ? (slots[index] ?? null) : null,
    grams: parsePositiveNumber(totals.weights[index]),
    lengthMm: parsePositiveNumber(totals.lengths[index]),
  }));
}

/** Before version 2, PrusaSlicer wrote `filament used = 12mm` and `filament used = 0.1` a tool. */
function findLegacyTotals(comments: string[]): { weights: string[]; lengths: string[] } {
  const amounts = comments.flatMap(comment => /^ filament used = (.*)/.exec(comment)?.[1] ?? []);
  return {
    weights: amounts.filter(amount => !amount.includes('mm')),
    lengths: amounts.filter(amount => amount.includes('mm')),
  };
}

function listUsedSlots(excerpt: GcodeExcerpt, header: Map<string, string>): number[] {
  const listedSlots = parseList(header.get('filament')).map(number => Number(number) - 1);
  if (listedSlots.length > 0 && listedSlots.every(slot => slot >= 0)) {
    return listedSlots.sort((first, second) => first - second);
  }
  const tools = listSelectedTools(excerpt);
  return tools.length > 0 ? tools : [0];
}
