import { strFromU8 } from 'fflate';
import type { Database } from '@/database/Database';
import { createExportFile, type ExportKind } from '@/exporters/createExportFile';
import { readBackup } from '@/importers/backup/readBackup';
import { restoreBackup } from '@/importers/backup/restoreBackup';
import type { PhotoStorage } from '@/services/PhotoStorage';
import { InMemorySqlDriver } from '../database/InMemorySqlDriver';
import { openTestDatabase } from '../database/openTestDatabase';
import { InMemoryFileSharing } from '../fakes/InMemoryFileSharing';
import { InMemoryPhotoStorage } from '../fakes/InMemoryPhotoStorage';
import { createInMemoryFile } from './createInMemoryFile';

interface Logbook {
  database: Database;
  photoStorage: PhotoStorage;
}

export async function openLogbook({ isPro = true } = {}) {
  const sqlDriver = new InMemorySqlDriver();
  const database = await openTestDatabase({ sqlDriver, getIsPro: () => isPro });
  return { database, sqlDriver, photoStorage: new InMemoryPhotoStorage() };
}

export async function exportBytes(logbook: Logbook, kind: ExportKind, decimalSeparator = '.') {
  const fileSharing = new InMemoryFileSharing();
  const file = await createExportFile(kind, fileSharing, {
    ...logbook,
    decimalSeparator,
    exportedAt: new Date('2027-01-10T12:00:00.000Z'),
    onProgress: () => {},
  });
  await file.share();
  return fileSharing.sharedFiles[0].bytes;
}

export async function exportText(logbook: Logbook, kind: ExportKind, decimalSeparator = '.') {
  return strFromU8(await exportBytes(logbook, kind, decimalSeparator));
}

export async function exportJson(logbook: Logbook) {
  return JSON.parse(await exportText(logbook, 'data'));
}

export async function restoreFile(logbook: Logbook, content: Uint8Array | string) {
  const backup = await readBackup(createInMemoryFile('backup', content), () => {});
  await restoreBackup({ ...logbook, backup, onProgress: () => {} });
}
