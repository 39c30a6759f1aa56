import { strFromU8 } from 'fflate';
import type { ReadableFile } from '@/services/FilePicker';
import { BYTES_PER_MEGABYTE } from '@/utils/units';
import { createDataView, getUint64, readExactRange } from './binary';
import { ZipError } from './ZipError';

// Record layouts follow section 4.3 of PKWARE's APPNOTE.TXT.
export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_BYTES = 46;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_RECORD_BYTES = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 0x1;
const UTF8_NAME_FLAG = 0x800;

/** Holds over 100,000 entries. */
const MAX_DIRECTORY_BYTES = 16 * BYTES_PER_MEGABYTE;

export interface ZipEntry {
  name: string;
  sizeBytes: number;
  compressedSizeBytes: number;
  compressionMethod: number;
  crc32: number;
  isEncrypted: boolean;
  localHeaderOffset: number;
}

export type ZipDirectory = ReadonlyMap<string, ZipEntry>;

export function hasZipSignature(firstBytes: Uint8Array): boolean {
  return (
    firstBytes.length >= 4 &&
    createDataView(firstBytes).getUint32(0, true) === LOCAL_HEADER_SIGNATURE
  );
}

/** Returns the entries by name. Reads only the end of `file`. Throws `ZipError`. */
export async function readZipDirectory(file: ReadableFile): Promise<ZipDirectory> {
  const { offset, length } = await locateDirectory(file);
  if (length > MAX_DIRECTORY_BYTES) {
    throw new ZipError('tooLarge', `Directory length ${length} exceeds ${MAX_DIRECTORY_BYTES}.`);
  }
  const bytes = await readExactRange(file, offset, length);
  try {
    return parseEntries(bytes);
  } catch (error) {
    throw new ZipError('corrupted', `Invalid directory at offset ${offset}: ${String(error)}`);
  }
}

async function locateDirectory(file: ReadableFile): Promise<{ offset: number; length: number }> {
  const tailLength = Math.min(
    file.sizeBytes,
    ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_COMMENT_BYTES,
  );
  const tail = createDataView(await readExactRange(file, file.sizeBytes - tailLength, tailLength));
  const endOffset = findEndRecord(tail);
  if (endOffset < 0) {
    const code = hasZipSignature(await file.readRange(0, 4)) ? 'truncated' : 'notZip';
    throw new ZipError(code, `${file.name} has no end of central directory record.`);
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTES;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE) {
    const recordOffset = getUint64(tail, locatorOffset + 8);
    const record = createDataView(await readExactRange(file, recordOffset, ZIP64_END_RECORD_BYTES));
    return { length: getUint64(record, 40), offset: getUint64(record, 48) };
  }
  return {
    length: tail.getUint32(endOffset + 12, true),
    offset: tail.getUint32(endOffset + 16, true),
  };
}

function findEndRecord(tail: DataView): number {
  let offset = tail.byteLength - END_RECORD_BYTES;
  while (offset >= 0 && tail.getUint32(offset, true) !== END_RECORD_SIGNATURE) {
    offset -= 1;
  }
  return offset;
}

function parseEntries(bytes: Uint8Array): ZipDirectory {
  const entries = new Map<string, ZipEntry>();
  let offset = 0;
  while (offset < bytes.length) {
    const { entry, recordLength } = parseEntry(bytes.subarray(offset));
    entries.set(entry.name, entry);
    offset += recordLength;
  }
  return entries;
}

function parseEntry(bytes: Uint8Array): { entry: ZipEntry; recordLength: number } {
  const view = createDataView(bytes);
  if (view.getUint32(0, true) !== ENTRY_SIGNATURE) {
    throw new Error('Entry signature is missing.');
  }

  const flags = view.getUint16(8, true);
  const nameEnd = ENTRY_HEADER_BYTES + view.getUint16(28, true);
  const extraEnd = nameEnd + view.getUint16(30, true);
  const isLatin1 = (flags & UTF8_NAME_FLAG) === 0;
  const entry: ZipEntry = {
    name: strFromU8(bytes.subarray(ENTRY_HEADER_BYTES, nameEnd), isLatin1),
    isEncrypted: (flags & ENCRYPTED_FLAG) !== 0,
    compressionMethod: view.getUint16(10, true),
    crc32: view.getUint32(16, true),
    compressedSizeBytes: view.getUint32(20, true),
    sizeBytes: view.getUint32(24, true),
    localHeaderOffset: view.getUint32(42, true),
  };

  // The ZIP64 field holds only the values that overflowed, in this order.
  const overflowedKeys = (
    ['sizeBytes', 'compressedSizeBytes', 'localHeaderOffset'] as const
  ).filter(key => entry[key] === ZIP64_PLACEHOLDER);
  overflowedKeys.forEach((key, index) => {
    entry[key] = getUint64(findZip64Field(bytes.subarray(nameEnd, extraEnd)), index * 8);
  });
  return { entry, recordLength: extraEnd + view.getUint16(32, true) };
}

function findZip64Field(extraFields: Uint8Array): DataView {
  const view = createDataView(extraFields);
  let offset = 0;
  while (view.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  return createDataView(extraFields.subarray(offset + 4));
}
