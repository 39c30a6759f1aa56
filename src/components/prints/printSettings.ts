import type { KeyValueEntry } from '@/components/common/KeyValueGrid';
import type { PrintSettings } from '@/domain/records/printJob';
import { formatNumber } from '@/utils/formatNumber';

export const SETTING_FIELDS = [
  { name: 'layerMm', label: 'Layer', unit: 'mm' },
  { name: 'nozzleC', label: 'Nozzle', unit: '°C' },
  { name: 'bedC', label: 'Bed', unit: '°C' },
  { name: 'speedMms', label: 'Speed', unit: 'mm/s' },
  { name: 'infillPct', label: 'Infill', unit: '%' },
] as const;

/** Returns the settings that were recorded, each with its unit. */
export function listSettingEntries(settings: PrintSettings): KeyValueEntry[] {
  return SETTING_FIELDS.flatMap(({ name, label, unit }) => {
    const value = settings[name];
    const separator = unit === '%' ? '' : ' ';
    return value === null ? [] : [{ label, value: `${formatNumber(value, 3)}${separator}${unit}` }];
  });
}
