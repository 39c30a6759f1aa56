import type { RecordType } from './records/recordTypes';

export const BACKUP_FORMAT_NAME = 'nozzlebook';
/** Raise this when an older release would lose data by restoring the file. */
export const BACKUP_FORMAT_VERSION = 1;

/** The key of each record type's list in the JSON file. */
export const BACKUP_KEYS: Record<RecordType, string> = {
  costSettings: 'costSettings',
  printer: 'printers',
  spool: 'spools',
  project: 'projects',
  todo: 'todos',
  printJob: 'printJobs',
  spoolAdjustment: 'spoolAdjustments',
  maintenance: 'maintenances',
  photo: 'photos',
};

export const LOGBOOK_ENTRY_NAME = 'logbook.json';

export function getPhotoEntryName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}
