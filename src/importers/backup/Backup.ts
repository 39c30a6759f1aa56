import type { RecordOf, RecordType } from '@/domain/records/recordTypes';

export type BackupRecords = { [Type in RecordType]: RecordOf<Type>[] };

/** A validated backup. Its photos are read from the file on demand, so the file stays open. */
export interface Backup {
  exportedAt: string;
  records: BackupRecords;
  /** The reader of each photo that the file contains, by photo id. */
  photoReaders: ReadonlyMap<string, () => Promise<Uint8Array>>;
}
