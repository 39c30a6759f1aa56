import { UNSTATED_FILAMENT, type SlicedPrint } from '@/domain/slicer/slicedPlate';
import {
  parseDurationSeconds,
  parseKeyValues,
  parseLeadingNumber,
  parseList,
  parsePositiveNumber,
} from '@/importers/slicer/parseValues';
import { roundHalfUp } from '@/utils/rounding';
import { SECONDS_PER_MINUTE } from '@/utils/units';
import type { GcodeExcerpt } from './gcodeExcerpt';
import type { Temperatures } from './scanCommands';

/** Parses the layouts of versions 4 and 5. The settings are the first process's; the totals cover all tools. */
export function parseSimplify3dGcode({ comments }: GcodeExcerpt): SlicedPrint {
  const config = parseKeyValues(comments, ',');
  const summary = parseKeyValues([...comments].reverse(), ':');
  const getSetting = (key: string, version5Key: string): string | undefined =>
    config.get(key) ?? config.get(version5Key);
  const filament = {
    ...UNSTATED_FILAMENT,
    grams: parsePositiveNumber(summary.get('plastic weight') ?? summary.get('material weight')),
    lengthMm: parsePositiveNumber(summary.get('filament length') ?? summary.get('material length')),
    diameterMm: parsePositiveNumber(getSetting('filamentdiameters', 'filamentdiameter')),
    material: getSetting('printmaterial', 'autoconfigurematerial') || null,
  };
  const mmPerMinute = parsePositiveNumber(getSetting('defaultspeed', 'defaultprintspeed'));

  return {
    printerModel: null,
    durationSeconds: parseDurationSeconds(summary.get('build time')),
    filaments: filament.grams === null && filament.lengthMm === null ? [] : [filament],
    settings: {
      layerMm: parsePositiveNumber(config.get('layerheight')),
      ...(config.has('temperaturesetpoints')
        ? parseControllerSections(comments)
        : parseControllerLists(config)),
      speedMms: mmPerMinute === null ? null : roundHalfUp(mmPerMinute / SECONDS_PER_MINUTE, 1),
      infillPct: parseLeadingNumber(getSetting('infillpercentage', 'sparseinfillpercentage')),
    },
  };
}

/** Version 4 lists one item a controller, and all controllers' setpoints in one list. */
function parseControllerLists(config: Map<string, string>): Temperatures {
  const remainingSetpoints = parseList(config.get('temperaturesetpointtemperatures'));
  const bedFlags = parseList(config.get('temperatureheatedbed'));
  const toolNumbers = parseList(config.get('temperaturenumber'));
  const controllers = parseList(config.get('temperaturesetpointcount')).map((count, index) => ({
    isBed: bedFlags[index] === '1',
    toolNumber: toolNumbers[index],
    temperature: selectSetpoint(remainingSetpoints.splice(0, Number(count))),
  }));

  const toolheadNumbers = parseList(config.get('extrudertoolheadnumber'));
  const primaryToolNumber = toolheadNumbers[Number(config.get('primaryextruder'))];
  const nozzles = controllers.filter(({ isBed }) => !isBed);
  const nozzle = nozzles.find(({ toolNumber }) => toolNumber === primaryToolNumber) ?? nozzles[0];
  return {
    nozzleC: nozzle?.temperature ?? null,
    bedC: controllers.find(({ isBed }) => isBed)?.temperature ?? null,
  };
}

/** Version 5 writes a section for each controller, with `layer|temperature` setpoints. */
function parseControllerSections(comments: string[]): Temperatures {
  const findTemperature = (type: string): number | null => {
    const start = comments.findIndex(comment => comment.trim() === `temperatureType,${type}`);
    if (start < 0) {
      return null;
    }
    const section = parseKeyValues(comments.slice(start), ',');
    const setpoints = parseList(section.get('temperaturesetpoints'));
    return selectSetpoint(setpoints.map(setpoint => setpoint.slice(setpoint.indexOf('|') + 1)));
  };
  return { nozzleC: findTemperature('extruder'), bedC: findTemperature('platform') };
}

/** The first setpoint is the first layer's, so the second one holds for the print. */
function selectSetpoint([first, second]: string[]): number | null {
  return parsePositiveNumber(second) ?? parseLeadingNumber(first);
}
