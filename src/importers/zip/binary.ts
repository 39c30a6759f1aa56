import { ZipPassThrough } from 'fflate';
import type { ReadableFile } from '@/services/FilePicker';
import { ZipError } from './ZipError';

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Reads a little-endian 64-bit integer. It is exact up to 2^53. */
export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** fflate exposes its CRC-32 only through its ZIP streams. */
export function calculateCrc32(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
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
