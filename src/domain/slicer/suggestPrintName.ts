import { MAX_NAME_LENGTH } from '@/domain/records/fields';

const EXTENSION = /(\.gcode)?\.[a-z0-9]{1,6}$/i;

/** What slicers' default file name templates append to the model's name. */
const GENERATED_SUFFIXES = [
  // PrusaSlicer: `_0.4n_0.2mm_PLA_MK4S_1h2m`
  /_(\d\.\d{1,2}n_)?\d\.\d{1,3}mm_.*_(\d{1,3}[dhms]){1,4}$/,
  // OrcaSlicer: `_PLA_1h2m`
  /_[A-Z][A-Za-z0-9 +.-]{1,15}_(\d{1,3}[dhms]){1,4}$/,
];

/** Returns the model's name in `fileName`. `plateNumber` is null for a file with one plate. */
export function suggestPrintName(fileName: string, plateNumber: number | null): string {
  const baseName = fileName.replace(EXTENSION, '');
  const suffix = GENERATED_SUFFIXES.find(pattern => pattern.test(baseName));
  const modelName = (suffix ? baseName.replace(suffix, '') : baseName).replaceAll('_', ' ').trim();
  const plateLabel = plateNumber === null ? '' : ` (plate ${plateNumber})`;
  return (modelName || fileName).slice(0, MAX_NAME_LENGTH - plateLabel.length) + plateLabel;
}
