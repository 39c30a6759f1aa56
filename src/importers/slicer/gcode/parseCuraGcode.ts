import {
  UNSTATED_FILAMENT,
  type SlicedFilament,
  type SlicedPrint,
} from '@/domain/slicer/slicedPlate';
import {
  parseKeyValues,
  parseLeadingNumber,
  parseList,
  parseMetresAsMm,
  parsePositiveNumber,
} from '@/importers/slicer/parseValues';
import type { GcodeExcerpt } from './gcodeExcerpt';
import { parseCuraProfile } from './parseCuraProfile';
import { scanTemperatures } from './scanCommands';

const MAX_EXTRUDER_COUNT = 16;

/** CuraEngine leaves this in the header when it runs without Cura's front end. */
const PLACEHOLDER_SECONDS = 6666;

type Header = ReadonlyMap<string, string>;

/** Parses Cura's Marlin, UltiGCode and Griffin flavours, and Creality Print 4's extended header. */
export function parseCuraGcode({ head, comments }: GcodeExcerpt): SlicedPrint {
  const header = parseKeyValues(comments, ':');
  const amounts = Array.from({ length: MAX_EXTRUDER_COUNT }, (_, tool) => ({
    tool,
    ...parseAmount(header, tool),
  })).filter(({ lengthMm, volumeMm3 }) => lengthMm !== null || volumeMm3 !== null);
  const usedTools = amounts.map(({ tool }) => tool);
  const [firstTool = 0] = usedTools;
  const profile = parseCuraProfile(comments, firstTool);
  const temperatures = scanTemperatures(head, usedTools);
  const seconds = parsePositiveNumber(header.get('print.time') ?? header.get('time'));

  return {
    printerModel: header.get('target_machine.name') || header.get('machine name') || null,
    durationSeconds: seconds === PLACEHOLDER_SECONDS && amounts.length === 0 ? null : seconds,
    filaments: amounts.map(({ lengthMm, volumeMm3 }) => ({
      ...UNSTATED_FILAMENT,
      lengthMm,
      volumeMm3,
      diameterMm: parsePositiveNumber(header.get('material diameter')),
      material: header.get('material type') || null,
    })),
    settings: {
      layerMm: parsePositiveNumber(header.get('layer height') ?? profile.get('layer_height')),
      nozzleC:
        parseLeadingNumber(
          header.get('print temperature') ?? profile.get('material_print_temperature'),
        ) ??
        temperatures.nozzleC ??
        parseLeadingNumber(header.get(`extruder_train.${firstTool}.initial_temperature`)),
      bedC:
        parseLeadingNumber(
          header.get('bed temperature') ?? profile.get('material_bed_temperature'),
        ) ??
        temperatures.bedC ??
        parseLeadingNumber(header.get('build_plate.initial_temperature')),
      speedMms: parsePositiveNumber(header.get('outer wall speed') ?? profile.get('speed_print')),
      infillPct: parseLeadingNumber(
        header.get('infill sparse density') ?? profile.get('infill_sparse_density'),
      ),
    },
  };
}

function parseAmount(header: Header, tool: number): Pick<SlicedFilament, 'lengthMm' | 'volumeMm3'> {
  const amount = parseList(header.get('filament used'))[tool];
  if (amount?.endsWith('mm3')) {
    return { lengthMm: null, volumeMm3: parsePositiveNumber(amount) };
  }

  const griffinVolume = header.get(`extruder_train.${tool}.material.volume_used`);
  const isUltiGcode = header.get('flavor') === 'UltiGCode';
  const ultiGcodeKey = tool === 0 ? 'material' : `material${tool + 1}`;
  return {
    lengthMm: parseMetresAsMm(amount),
    volumeMm3: parsePositiveNumber(isUltiGcode ? header.get(ultiGcodeKey) : griffinVolume),
  };
}
