import type { PrintSettings } from '@/domain/records/printJob';

/** One used filament slot. A value that the file does not state is null. */
export interface SlicedFilament {
  grams: number | null;
  lengthMm: number | null;
  volumeMm3: number | null;
  diameterMm: number | null;
  /** The slicer's own name for it, for example `PETG-CF` or `FLEX`. */
  material: string | null;
  colorHex: string | null;
}

/** What a slicer states about one print. */
export interface SlicedPrint {
  /** The slicer's name for the target machine, for example `Bambu Lab P1S` or `MK4IS`. */
  printerModel: string | null;
  durationSeconds: number | null;
  filaments: SlicedFilament[];
  settings: PrintSettings;
}

export interface SlicedThumbnail {
  /** PNG or JPEG data. Null for an image that the app cannot show, such as QOI. */
  bytes: Uint8Array | null;
}

export interface SlicedPlate extends SlicedPrint {
  plateNumber: number;
  objectNames: string[];
  thumbnail: SlicedThumbnail | null;
}

export const UNSTATED_FILAMENT: SlicedFilament = {
  grams: null,
  lengthMm: null,
  volumeMm3: null,
  diameterMm: null,
  material: null,
  colorHex: null,
};
