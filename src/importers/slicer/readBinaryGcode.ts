import { strFromU8 } from 'fflate';
import type { SlicedPlate } from '@/domain/slicer/slicedPlate';
import { createDataView, readExactRange } from '@/importers/zip/binary';
import { inflatePrefix } from '@/importers/zip/inflatePrefix';
import type { ReadableFile } from '@/services/FilePicker';
import { calculateCrc32 } from '@/utils/crc32';
import { BYTES_PER_MEGABYTE } from '@/utils/units';
import { parseSlic3rPrint, parseSlotUsages } from './parseSlic3rPrint';
import { parseKeyValues } from './parseValues';
import { selectThumbnail } from './selectThumbnail';
import { SlicerFileError } from './SlicerFileError';

// The layout follows doc/specifications.md of Prusa's libbgcode. All integers are little-endian.
export const BINARY_GCODE_SIGNATURE = 'GCDE';
const FILE_HEADER_BYTES = 10;
const MAX_BLOCK_HEADER_BYTES = 12;
const CRC32_BYTES = 4;
const ZLIB_HEADER_BYTES = 2;
const GCODE_BLOCK = 1;
const THUMBNAIL_BLOCK = 5;
const NO_COMPRESSION = 0;
const ZLIB_COMPRESSION = 1;

const MAX_BLOCK_COUNT = 64;
const MAX_METADATA_BYTES = 8 * BYTES_PER_MEGABYTE;

interface Block {
  type: number;
  compression: number;
  uncompressedSize: number;
  offset: number;
  /** Relative to `offset`. The header and the parameters precede the data; the CRC-32 follows. */
  dataStart: number;
  dataEnd: number;
}

/** Reads the metadata and thumbnail blocks, which precede the first G-code block. */
export async function readBinaryGcode(file: ReadableFile): Promise<SlicedPlate> {
  const fileHeader = createDataView(await readExactRange(file, 0, FILE_HEADER_BYTES));
  const checksumLength = fileHeader.getUint16(8, true) === 0 ? 0 : CRC32_BYTES;
  const images: Uint8Array[] = [];
  const texts: string[] = [];

  for (const block of await listMetadataBlocks(file, checksumLength)) {
    const data = await readBlockData(file, block, checksumLength);
    if (block.type === THUMBNAIL_BLOCK) {
      images.push(data);
    } else {
      texts.push(strFromU8(data, true));
    }
  }

  const config = parseKeyValues(texts.join('\n').match(/^.+/gm) ?? [], '=');
  return {
    ...parseSlic3rPrint(config, parseSlotUsages(config)),
    plateNumber: 1,
    objectNames: [],
    thumbnail: selectThumbnail(images),
  };
}

async function listMetadataBlocks(file: ReadableFile, checksumLength: number): Promise<Block[]> {
  const blocks: Block[] = [];
  let totalSize = 0;
  let block = await readBlockHeader(file, FILE_HEADER_BYTES);
  while (block.type !== GCODE_BLOCK) {
    blocks.push(block);
    totalSize += Math.max(block.uncompressedSize, block.dataEnd);
    if (blocks.length > MAX_BLOCK_COUNT || totalSize > MAX_METADATA_BYTES) {
      throw new SlicerFileError('tooLarge');
    }
    block = await readBlockHeader(file, block.offset + block.dataEnd + checksumLength);
  }
  return blocks;
}

async function readBlockHeader(file: ReadableFile, offset: number): Promise<Block> {
  const header = createDataView(await readExactRange(file, offset, MAX_BLOCK_HEADER_BYTES));
  const type = header.getUint16(0, true);
  if (type > THUMBNAIL_BLOCK) {
    throw new SlicerFileError('corrupted');
  }

  const compression = header.getUint16(2, true);
  const uncompressedSize = header.getUint32(4, true);
  const isCompressed = compression !== NO_COMPRESSION;
  const parametersLength = type === THUMBNAIL_BLOCK ? 6 : 2;
  const dataStart = (isCompressed ? MAX_BLOCK_HEADER_BYTES : 8) + parametersLength;
  const dataEnd = dataStart + (isCompressed ? header.getUint32(8, true) : uncompressedSize);
  return { type, compression, uncompressedSize, offset, dataStart, dataEnd };
}

async function readBlockData(
  file: ReadableFile,
  { compression, uncompressedSize, offset, dataStart, dataEnd }: Block,
  checksumLength: number,
): Promise<Uint8Array> {
  const bytes = await readExactRange(file, offset, dataEnd + checksumLength);
  const isIntact =
    checksumLength === 0 ||
    calculateCrc32(bytes.subarray(0, dataEnd)) === createDataView(bytes).getUint32(dataEnd, true);
  if (!isIntact) {
    throw new SlicerFileError('corrupted');
  }

  const data = bytes.subarray(dataStart, dataEnd);
  if (compression === NO_COMPRESSION) {
    return data;
  }
  // PrusaSlicer uses the other method, Heatshrink, only for G-code blocks.
  if (compression !== ZLIB_COMPRESSION) {
    throw new SlicerFileError('unsupported');
  }

  const inflated = inflatePrefix(data.subarray(ZLIB_HEADER_BYTES), uncompressedSize);
  if (inflated?.length !== uncompressedSize) {
    throw new SlicerFileError('corrupted');
  }
  return inflated;
}
