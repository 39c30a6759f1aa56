import { strFromU8 } from 'fflate';
import { getPhotoEntryName, LOGBOOK_ENTRY_NAME } from '@/domain/backupFormat';
import { decodeUtf8 } from '@/importers/decodeUtf8';
import { ImportError } from '@/importers/ImportError';
import { hasZipSignature, readZipDirectory } from '@/importers/zip/readZipDirectory';
import { readZipEntry } from '@/importers/zip/readZipEntry';
import type { ReadableFile } from '@/services/FilePicker';
import { createPeriodicYield, scaleProgress, type ProgressListener } from '@/utils/progress';
import { BYTES_PER_MEGABYTE } from '@/utils/units';
import type { Backup } from './Backup';
import {
  BACKUP_MESSAGES,
  MAX_LOGBOOK_SIZE_MB,
  MAX_PHOTO_SIZE_MB,
  rethrowZipError,
} from './backupErrors';
import { validateLogbook } from './validateLogbook';

const MAX_LOGBOOK_BYTES = MAX_LOGBOOK_SIZE_MB * BYTES_PER_MEGABYTE;
const MAX_PHOTO_BYTES = MAX_PHOTO_SIZE_MB * BYTES_PER_MEGABYTE;
const SIGNATURE_BYTES = 64;
/** An optional byte order mark, read as Latin-1, and then the start of an object. */
const JSON_OBJECT_PATTERN = /^(\xEF\xBB\xBF)?\s*\{/;
const DECODE_CHUNK_BYTES = BYTES_PER_MEGABYTE / 2;
const LINE_FEED = 0x0a;
const DECODE_PROGRESS_SHARE = 0.4;

/** Reads a JSON export or a ZIP backup. Throws `ImportError` with the reason for a refusal. */
export async function readBackup(
  file: ReadableFile,
  onProgress: ProgressListener,
): Promise<Backup> {
  const firstBytes = await file.readRange(0, SIGNATURE_BYTES);
  if (hasZipSignature(firstBytes)) {
    return readZipBackup(file, onProgress).catch(rethrowZipError);
  }
  if (!JSON_OBJECT_PATTERN.test(strFromU8(firstBytes, true))) {
    throw new ImportError(file.sizeBytes === 0 ? 'This file is empty.' : BACKUP_MESSAGES.foreign);
  }
  if (file.sizeBytes > MAX_LOGBOOK_BYTES) {
    throw new ImportError(BACKUP_MESSAGES.tooLarge);
  }
  const logbook = await parseLogbook(await file.readRange(0, file.sizeBytes), onProgress);
  return { ...logbook, photoReaders: new Map() };
}

async function readZipBackup(file: ReadableFile, onProgress: ProgressListener): Promise<Backup> {
  const directory = await readZipDirectory(file);
  // A backup that was unpacked and zipped again has its entries inside a directory.
  const logbookEntry = [...directory.values()].find(({ name }) =>
    `/${name}`.endsWith(`/${LOGBOOK_ENTRY_NAME}`),
  );
  if (!logbookEntry) {
    throw new ImportError(BACKUP_MESSAGES.foreign);
  }
  const pathPrefix = logbookEntry.name.slice(0, -LOGBOOK_ENTRY_NAME.length);
  const logbookBytes = await readZipEntry(file, logbookEntry, MAX_LOGBOOK_BYTES);
  const logbook = await parseLogbook(logbookBytes, onProgress);

  const photoReaders = new Map<string, () => Promise<Uint8Array>>();
  for (const { id } of logbook.records.photo) {
    const entry = directory.get(pathPrefix + getPhotoEntryName(id));
    if (entry) {
      photoReaders.set(id, () => readZipEntry(file, entry, MAX_PHOTO_BYTES).catch(rethrowZipError));
    }
  }
  return { ...logbook, photoReaders };
}

async function parseLogbook(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<Omit<Backup, 'photoReaders'>> {
  const text = await decodeInChunks(bytes, scaleProgress(onProgress, 0, DECODE_PROGRESS_SHARE));
  return validateLogbook(parseJson(text), scaleProgress(onProgress, DECODE_PROGRESS_SHARE, 1));
}

/** Each chunk ends at a line feed, which is never part of a multi-byte character. */
async function decodeInChunks(bytes: Uint8Array, onProgress: ProgressListener): Promise<string> {
  const yieldIfDue = createPeriodicYield();
  const chunks: string[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const endOffset = bytes.indexOf(LINE_FEED, offset + DECODE_CHUNK_BYTES) + 1 || bytes.length;
    const chunk = decodeUtf8(bytes.subarray(offset, endOffset));
    if (chunk === null) {
      throw new ImportError(BACKUP_MESSAGES.truncated);
    }
    chunks.push(chunk);
    offset = endOffset;
    onProgress(offset / bytes.length);
    await yieldIfDue();
  }
  return chunks.join('');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError(BACKUP_MESSAGES.truncated);
  }
}
