import type { FileSharing, OutputFile } from '@/services/FileSharing';
import { toCalendarDate } from '@/utils/formatDate';
import type { ExportTask } from './ExportTask';
import { writeBackupZip } from './writeBackupZip';
import { writeLogbookJson } from './writeLogbookJson';
import { writePrintJobsCsv } from './writePrintJobsCsv';
import { writeSpoolsCsv } from './writeSpoolsCsv';

const EXPORT_FORMATS = {
  backup: { extension: 'zip', mimeType: 'application/zip', write: writeBackupZip },
  data: { extension: 'json', mimeType: 'application/json', write: writeLogbookJson },
  prints: { extension: 'csv', mimeType: 'text/csv', write: writePrintJobsCsv },
  spools: { extension: 'csv', mimeType: 'text/csv', write: writeSpoolsCsv },
};

export type ExportKind = keyof typeof EXPORT_FORMATS;

/** Returns the finished file, ready to share. A failure leaves no partial file behind. */
export async function createExportFile(
  kind: ExportKind,
  fileSharing: FileSharing,
  task: Omit<ExportTask, 'append'>,
): Promise<OutputFile> {
  const { extension, mimeType, write } = EXPORT_FORMATS[kind];
  const fileName = `nozzlebook-${kind}-${toCalendarDate(task.exportedAt)}.${extension}`;
  const file = await fileSharing.createFile(fileName, mimeType);
  try {
    await write({ ...task, append: bytes => file.append(bytes) });
    return file;
  } catch (error) {
    await file.discard();
    throw error;
  }
}
