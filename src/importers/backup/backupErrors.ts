import { ImportError } from '@/importers/ImportError';
import { ZipError, type ZipErrorCode } from '@/importers/zip/ZipError';

export const MAX_LOGBOOK_SIZE_MB = 200;
export const MAX_PHOTO_SIZE_MB = 5;

export const BACKUP_MESSAGES = {
  foreign: 'This isn’t a Nozzlebook backup. Choose a ZIP or JSON file that Nozzlebook exported.',
  truncated: 'This file is cut short or damaged. Copy or download it again.',
  newer: 'This backup is from a newer version of Nozzlebook. Update the app, then try again.',
  tooLarge: `This file is too large. The limits are ${MAX_LOGBOOK_SIZE_MB} MB of data and ${MAX_PHOTO_SIZE_MB} MB a photo.`,
};

const ZIP_MESSAGES: Record<ZipErrorCode, string> = {
  notZip: BACKUP_MESSAGES.foreign,
  truncated: BACKUP_MESSAGES.truncated,
  corrupted: BACKUP_MESSAGES.truncated,
  unsupported: 'This ZIP has a password or an unusual compression. Choose the original backup.',
  tooLarge: BACKUP_MESSAGES.tooLarge,
};

export function rethrowZipError(error: unknown): never {
  throw error instanceof ZipError ? new ImportError(ZIP_MESSAGES[error.code]) : error;
}
