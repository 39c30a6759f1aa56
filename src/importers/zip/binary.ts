import type { ReadableFile } from '@/services/FilePicker';
import { calculateCrc32 } from '@/utils/crc32';
import { createPeriodicYield } from '@/utils/progress';
import { BYTES_PER_MEGABYTE } from '@/utils/units';
import { ZipError } from './ZipError';

const CRC_CHUNK_BYTES = BYTES_PER_MEGABYTE;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads a little-endian 64-bit integer. It is exact up to 2^53. */
export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Like `calculateCrc32`, for input that is large enough to block the UI on Hermes. */
export async function calculateCrc32InChunks(bytes: Uint8Array): Promise<number> {
  const yieldIfDue = createPeriodicYield();
  let crc = 0;
  for (let offset = 0; offset < bytes.length; offset += CRC_CHUNK_BYTES) {
    crc = calculateCrc32(bytes.subarray(offset, offset + CRC_CHUNK_BYTES), crc);
    await yieldIfDue();
  }
  return crc;
}

export async function readExactRange(
  file: ReadableFile,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset < 0 || offset + length > file.sizeBytes) {
    throw new ZipError(
      'truncated',
      `Range at offset ${offset} with length ${length} exceeds sizeBytes ${file.sizeBytes}.`,
    );
  }
  return length === 0 ? new Uint8Array() : file.readRange(offset, length);
}
