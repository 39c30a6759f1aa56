import type { ReadableFile } from '@/services/FilePicker';
import { calculateCrc32InChunks, createDataView, readExactRange } from './binary';
import { inflatePrefix } from './inflatePrefix';
import { LOCAL_HEADER_SIGNATURE, type ZipEntry } from './readZipDirectory';
import { ZipError } from './ZipError';

const LOCAL_HEADER_BYTES = 30;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Returns the whole entry after checking its size and CRC-32. Throws `ZipError`. */
export async function readZipEntry(
  file: ReadableFile,
  entry: ZipEntry,
  maxSizeBytes: number,
): Promise<Uint8Array> {
  if (entry.sizeBytes > maxSizeBytes) {
    throw new ZipError(
      'tooLarge',
      `${entry.name} has sizeBytes ${entry.sizeBytes}, above maxSizeBytes ${maxSizeBytes}.`,
    );
  }
  const bytes = await readZipEntryPrefix(file, entry, entry.sizeBytes);
  if ((await calculateCrc32InChunks(bytes)) !== entry.crc32) {
    throw new ZipError('corrupted', `${entry.name} does not match its CRC-32.`);
  }
  return bytes;
}

/** Returns up to `maxLength` bytes from the start of the entry, without a CRC-32 check. */
export async function readZipEntryPrefix(
  file: ReadableFile,
  entry: ZipEntry,
  maxLength: number,
): Promise<Uint8Array> {
  const { name, compressionMethod, isEncrypted } = entry;
  if (isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
    throw new ZipError(
      'unsupported',
      `${name} has compressionMethod ${compressionMethod} and isEncrypted ${isEncrypted}.`,
    );
  }

  const length = Math.min(maxLength, entry.sizeBytes);
  const inputLength = Math.min(entry.compressedSizeBytes, calculateDeflateBound(length));
  const input = await readExactRange(file, await readDataOffset(file, entry), inputLength);
  const bytes =
    compressionMethod === STORED_METHOD ? input.subarray(0, length) : inflatePrefix(input, length);
  if (bytes?.length !== length) {
    throw new ZipError('corrupted', `${name} does not decompress to ${length} bytes.`);
  }
  return bytes;
}

/** Input that yields `length` bytes: 9 bits a literal at worst, plus one whole stored block. */
function calculateDeflateBound(length: number): number {
  return Math.ceil((length * 9) / 8) + 0x10000;
}

async function readDataOffset(file: ReadableFile, entry: ZipEntry): Promise<number> {
  const offset = entry.localHeaderOffset;
  const header = createDataView(await readExactRange(file, offset, LOCAL_HEADER_BYTES));
  if (header.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) {
    throw new ZipError('corrupted', `${entry.name} has no local header at offset ${offset}.`);
  }
  const nameLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  return offset + LOCAL_HEADER_BYTES + nameLength + extraLength;
}
