const MESSAGES = {
  empty: 'This file is empty. Export it from your slicer again.',
  unslicedProject:
    'This project has not been sliced, so it has no print time or filament use. Slice it, then export the sliced file or the G-code.',
  modelFile: 'This is a 3D model, not a sliced file. Slice it, then choose the G-code.',
  unknownFormat: 'This is not a slicer file. Choose a .gcode, .bgcode or sliced .3mf file.',
  unknownSlicer:
    'This G-code is not from a slicer that Nozzlebook reads. It reads PrusaSlicer, SuperSlicer, OrcaSlicer, Bambu Studio, Cura, Creality Print, Simplify3D and ideaMaker.',
  missingTotals:
    'This G-code states no print time or filament use. It may have been cut short: export it from your slicer again.',
  truncated: 'This file has been cut short. Export or copy it again.',
  corrupted: 'This file is damaged. Export or copy it again.',
  unsupported: 'This file is encrypted or packed in a way that Nozzlebook cannot read.',
  tooLarge: 'The print details in this file are too large to read. Export one plate as G-code.',
} as const;

export type SlicerFileErrorCode = keyof typeof MESSAGES;

/** A refused file. The message is written for the user. */
export class SlicerFileError extends Error {
  constructor(readonly code: SlicerFileErrorCode) {
    super(MESSAGES[code]);
    this.name = 'SlicerFileError';
  }
}

/** Returns the user's message for anything that picking or reading a slicer file throws. */
export function describeReadFailure(error: unknown): string {
  if (error instanceof SlicerFileError) {
    return error.message;
  }
  console.warn('Reading the slicer file failed.', error);
  return 'The file could not be opened. Save it on this device and try again.';
}
