import type { Database } from '@/database/Database';
import type { PhotoStorage } from '@/services/PhotoStorage';
import type { ProgressListener } from '@/utils/progress';

/** What a writer of any export format needs. */
export interface ExportTask {
  database: Database;
  photoStorage: PhotoStorage;
  exportedAt: Date;
  /** The separator of the device's locale, which its spreadsheet expects. */
  decimalSeparator: string;
  append: (bytes: Uint8Array) => Promise<void>;
  onProgress: ProgressListener;
}
