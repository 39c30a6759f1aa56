import { strFromU8 } from 'fflate';
import { z } from 'zod';
import type { SlicedPlate, SlicedThumbnail } from '@/domain/slicer/slicedPlate';
import {
  readZipDirectory,
  type ZipDirectory,
  type ZipEntry,
} from '@/importers/zip/readZipDirectory';
import { readZipEntry, readZipEntryPrefix } from '@/importers/zip/readZipEntry';
import type { ReadableFile } from '@/services/FilePicker';
import { BYTES_PER_KILOBYTE, BYTES_PER_MEGABYTE } from '@/utils/units';
import { createGcodeExcerpt, HEAD_BYTES } from './gcode/gcodeExcerpt';
import { parseGcode } from './gcode/parseGcode';
import { parseSlic3rConfig, parseSlic3rGcode } from './gcode/parseSlic3rGcode';
import { parseSliceInfo, type PlateInfo } from './parseSliceInfo';
import { selectThumbnail } from './selectThumbnail';
import { getPrinterModel, getSlotSettings, type Slic3rConfig } from './slic3rConfig';
import { SlicerFileError } from './SlicerFileError';

const MAX_PLATE_COUNT = 64;
const MAX_CONFIG_BYTES = BYTES_PER_MEGABYTE;
/** The plates share this equally. */
const MAX_TOTAL_GCODE_BYTES = 1.5 * BYTES_PER_MEGABYTE;
const MAX_THUMBNAIL_BYTES = 512 * BYTES_PER_KILOBYTE;
/** Holds the header and the settings block of a Bambu printer's G-code. */
const PLATE_HEADER_BYTES = 96 * BYTES_PER_KILOBYTE;

const projectSettingsSchema = z.record(z.string(), z.unknown());

interface Archive {
  file: ReadableFile;
  directory: ZipDirectory;
}

/** Reads a 3MF from Bambu Studio, OrcaSlicer or a fork, or a package of G-code such as Cura's UFP. */
export async function readSlicedArchive(file: ReadableFile): Promise<SlicedPlate[]> {
  const archive = { file, directory: await readZipDirectory(file) };
  const sliceInfo = await readConfigText(archive, 'Metadata/slice_info.config');
  const plateInfos = parseSliceInfo(sliceInfo ?? '').filter(info => info.filaments.length > 0);
  if (plateInfos.length > 0) {
    const projectConfig = await readProjectConfig(archive);
    const gcodeLength = limitGcodeLength(PLATE_HEADER_BYTES, plateInfos.length);
    return readPlates(plateInfos, info =>
      readDescribedPlate(archive, info, projectConfig, gcodeLength),
    );
  }

  const entries = [...archive.directory.values()];
  const gcodeEntries = entries.filter(({ name }) => name.endsWith('.gcode'));
  if (gcodeEntries.length > 0) {
    const gcodeLength = limitGcodeLength(HEAD_BYTES, gcodeEntries.length);
    return readPlates(gcodeEntries, (entry, index) =>
      readGcodePlate(archive, entry, index, gcodeLength),
    );
  }
  const hasModel = entries.some(({ name }) => name.endsWith('.model'));
  throw new SlicerFileError(hasModel ? 'unslicedProject' : 'unknownFormat');
}

function limitGcodeLength(length: number, plateCount: number): number {
  return Math.min(length, Math.floor(MAX_TOTAL_GCODE_BYTES / plateCount));
}

/** Reads one plate at a time, which bounds the memory in use. */
async function readPlates<Source>(
  sources: Source[],
  readPlate: (source: Source, index: number) => Promise<SlicedPlate>,
): Promise<SlicedPlate[]> {
  if (sources.length > MAX_PLATE_COUNT) {
    throw new SlicerFileError('tooLarge');
  }
  const plates: SlicedPlate[] = [];
  for (const [index, source] of sources.entries()) {
    plates.push(await readPlate(source, index));
  }
  return plates;
}

async function readDescribedPlate(
  archive: Archive,
  { firstSlot, ...info }: PlateInfo,
  projectConfig: Slic3rConfig,
  gcodeLength: number,
): Promise<SlicedPlate> {
  const path = `Metadata/plate_${info.plateNumber}`;
  const gcodeEntry = archive.directory.get(`${path}.gcode`);
  const excerpt = createGcodeExcerpt(
    gcodeEntry ? await readZipEntryPrefix(archive.file, gcodeEntry, gcodeLength) : new Uint8Array(),
  );
  // A settings block in the G-code includes the plate's overrides, such as its bed type.
  const hasPlateConfig = excerpt.head.includes('CONFIG_BLOCK_END');
  const config = hasPlateConfig ? parseSlic3rConfig(excerpt) : projectConfig;
  // slice_info.config rounds lengths to 10 mm. A Bambu header states them exactly.
  const headerFilaments = parseSlic3rGcode(excerpt).filaments;
  const filaments = info.filaments.map((filament, index) => {
    const stated = headerFilaments[index];
    return stated?.grams === filament.grams && stated.lengthMm !== null
      ? { ...filament, lengthMm: stated.lengthMm }
      : filament;
  });
  return {
    ...info,
    printerModel: getPrinterModel(config),
    filaments,
    settings: getSlotSettings(config, firstSlot),
    thumbnail: await readThumbnail(archive, `${path}.png`),
  };
}

/** A DEFLATE stream cannot be read from its end, so only the start of the G-code is available. */
async function readGcodePlate(
  archive: Archive,
  entry: ZipEntry,
  index: number,
  gcodeLength: number,
): Promise<SlicedPlate> {
  const head = await readZipEntryPrefix(archive.file, entry, gcodeLength);
  const plate = parseGcode(createGcodeExcerpt(head));
  const thumbnail =
    (await readThumbnail(archive, entry.name.replace(/gcode$/, 'png'))) ??
    (await readThumbnail(archive, '/Metadata/thumbnail.png'));
  return { ...plate, plateNumber: index + 1, thumbnail: thumbnail ?? plate.thumbnail };
}

async function readThumbnail(archive: Archive, name: string): Promise<SlicedThumbnail | null> {
  const entry = archive.directory.get(name);
  if (entry === undefined) {
    return null;
  }
  if (entry.sizeBytes > MAX_THUMBNAIL_BYTES) {
    return { bytes: null };
  }
  return selectThumbnail([await readZipEntry(archive.file, entry, MAX_THUMBNAIL_BYTES)]);
}

async function readConfigText({ file, directory }: Archive, name: string): Promise<string | null> {
  const entry = directory.get(name);
  return entry ? strFromU8(await readZipEntry(file, entry, MAX_CONFIG_BYTES)) : null;
}

/** The project's settings are JSON, with an array where G-code has a comma-separated list. */
async function readProjectConfig(archive: Archive): Promise<Slic3rConfig> {
  const json = await readConfigText(archive, 'Metadata/project_settings.config');
  try {
    const settings = projectSettingsSchema.parse(JSON.parse(json ?? '{}'));
    return new Map(Object.entries(settings).map(([key, value]) => [key, String(value)]));
  } catch {
    throw new SlicerFileError('corrupted');
  }
}
