import { strFromU8 } from 'fflate';
import type { SlicedPlate } from '@/domain/slicer/slicedPlate';
import { hasZipSignature } from '@/importers/zip/readZipDirectory';
import { ZipError } from '@/importers/zip/ZipError';
import type { ReadableFile } from '@/services/FilePicker';
import { readGcodeExcerpt } from './gcode/gcodeExcerpt';
import { parseGcode } from './gcode/parseGcode';
import { BINARY_GCODE_SIGNATURE, readBinaryGcode } from './readBinaryGcode';
import { readSlicedArchive } from './readSlicedArchive';
import { SlicerFileError } from './SlicerFileError';

const MAX_FILAMENT_COUNT = 64;
const MODEL_EXTENSION = /\.(stl|obj|step|stp|amf)$/i;

/**
 * Returns the sliced plates of `file`, at least one. The content decides the format, not the
 * extension. Throws `SlicerFileError` for a refused file.
 */
export async function readSlicerFile(file: ReadableFile): Promise<SlicedPlate[]> {
  if (file.sizeBytes === 0) {
    throw new SlicerFileError('empty');
  }
  if (MODEL_EXTENSION.test(file.name)) {
    throw new SlicerFileError('modelFile');
  }
  try {
    const plates = (await readPlates(file)).filter(hasTotals);
    if (plates.length === 0) {
      throw new SlicerFileError('missingTotals');
    }
    if (plates.some(plate => plate.filaments.length > MAX_FILAMENT_COUNT)) {
      throw new SlicerFileError('tooLarge');
    }
    return plates;
  } catch (error) {
    if (!(error instanceof ZipError)) {
      throw error;
    }
    throw new SlicerFileError(error.code === 'notZip' ? 'unknownFormat' : error.code);
  }
}

async function readPlates(file: ReadableFile): Promise<SlicedPlate[]> {
  const signature = await file.readRange(0, BINARY_GCODE_SIGNATURE.length);
  if (hasZipSignature(signature)) {
    return readSlicedArchive(file);
  }
  if (strFromU8(signature, true) === BINARY_GCODE_SIGNATURE) {
    return [await readBinaryGcode(file)];
  }
  return [parseGcode(await readGcodeExcerpt(file))];
}

function hasTotals({ durationSeconds, filaments }: SlicedPlate): boolean {
  return (
    durationSeconds !== null ||
    filaments.some(({ grams, lengthMm, volumeMm3 }) => (grams ?? lengthMm ?? volumeMm3) !== null)
  );
}
