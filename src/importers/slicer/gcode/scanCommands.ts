import { parsePositiveNumber } from '@/importers/slicer/parseValues';
import type { GcodeExcerpt } from './gcodeExcerpt';

/** Bambu printers use T255 and above for actions that select no filament. */
const TOOL_COMMAND = /^[ \t]*T(\d{1,2})\b/gm;
const TEMPERATURE_COMMAND =
  /^[ \t]*(?:T\d{1,2}|M10[49]|M1[49]0|START_PRINT|PRINT_START)\b[^;\r\n]*/gm;
const THIRD_LAYER_MARKER = /^;LAYER:2\b/m;

export interface Temperatures {
  nozzleC: number | null;
  bedC: number | null;
}

/** Returns the zero-based tools that the excerpt selects, in ascending order. */
export function listSelectedTools({ head, tail }: GcodeExcerpt): number[] {
  const tools = [...`${head}\n${tail}`.matchAll(TOOL_COMMAND)].map(match => Number(match[1]));
  return [...new Set(tools)].sort((first, second) => first - second);
}

/** Returns the last temperatures set before the third layer, for the first of `usedTools`. */
export function scanTemperatures(head: string, usedTools: number[]): Temperatures {
  const [firstLayers = ''] = head.split(THIRD_LAYER_MARKER, 1);
  const [firstTool = 0] = usedTools;
  // With several tools, M104 also sets standby temperatures. M109 waits for the printing one.
  const nozzleCodes = usedTools.length > 1 ? ['M109'] : ['M104', 'M109'];
  let activeTool = firstTool;
  let nozzleC: number | null = null;
  let bedC: number | null = null;

  for (const command of firstLayers.match(TEMPERATURE_COMMAND) ?? []) {
    const [code = ''] = command.trim().split(/\s/, 1);
    if (code.startsWith('T')) {
      activeTool = Number(code.slice(1));
    } else if (code === 'M140' || code === 'M190') {
      bedC = findParameter(command, /\b[SR]([\d.]+)/) ?? bedC;
    } else if (nozzleCodes.includes(code)) {
      const tool = Number(/\bT(\d+)/.exec(command)?.[1] ?? activeTool);
      if (tool === firstTool) {
        nozzleC = findParameter(command, /\b[SR]([\d.]+)/) ?? nozzleC;
      }
    } else {
      // Klipper's start macros take the temperatures as named parameters.
      nozzleC = findParameter(command, /\b(?:EXTRUDER|HOTEND)(?:_TEMP)?=([\d.]+)/) ?? nozzleC;
      bedC = findParameter(command, /\bBED(?:_TEMP)?=([\d.]+)/) ?? bedC;
    }
  }
  return { nozzleC, bedC };
}

function findParameter(command: string, pattern: RegExp): number | null {
  return parsePositiveNumber(pattern.exec(command)?.[1]);
}
