import { z } from 'zod';
import { parseKeyValues } from '@/importers/slicer/parseValues';

const LINE_PREFIX = 'SETTING_3 ';

const profileSchema = z.object({
  global_quality: z.string(),
  extruder_quality: z.array(z.string()).default([]),
});

/**
 * Returns the settings for `tool` in Cura's footer, which holds only those that the user changed.
 * The footer is JSON, wrapped mid-word, whose strings are INI files with escaped line breaks.
 */
export function parseCuraProfile(comments: string[], tool: number): Map<string, string> {
  const json = comments
    .filter(comment => comment.startsWith(LINE_PREFIX))
    .map(comment => comment.slice(LINE_PREFIX.length))
    .join('');
  try {
    const profile = profileSchema.parse(JSON.parse(json));
    const iniFiles = [profile.extruder_quality[tool] ?? '', profile.global_quality];
    return parseKeyValues(
      iniFiles.flatMap(iniFile => iniFile.split('\\n')),
      '=',
    );
  } catch {
    // The footer is optional, and the totals do not depend on it.
    return new Map();
  }
}
