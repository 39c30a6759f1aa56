import type { UploadState } from '@/domain/records/photo';
import type { Outcome } from '@/domain/records/printJob';
import type { RecordOf, RecordType } from '@/domain/records/recordTypes';
import type { Material } from '@/domain/records/spool';

/** SQLite stores a boolean as 0 or 1, and an array or object as JSON text. */
type ColumnOf<Value> = Value extends boolean ? number : Value extends object ? string : Value;

export type RowOf<Type extends RecordType> = {
  [Field in keyof RecordOf<Type>]: ColumnOf<RecordOf<Type>[Field]>;
};

interface SearchColumn {
  searchText: string;
}

/** A cache of `calculateRemainingWeight`, refreshed before each write transaction commits. */
interface StockColumns {
  remainingG: number;
  lastUsedAt: string | null;
  lastEntryAt: string | null;
  isStockStale: number;
}

/** The usages of live prints, copied out of `printJobs.usages` so that SQL can query them. */
export interface SpoolUsageRow {
  printJobId: string;
  /** The index in the print's `usages`. Every index of the table repeats it, and an id is long. */
  usageIndex: number;
  spoolId: string;
  grams: number;
  recordedAt: string;
  startedAt: string;
  material: Material;
}

/** Totals of live prints for each printer and outcome. Triggers maintain them. */
interface PrinterTotalRow {
  printerId: string;
  outcome: Outcome;
  jobCount: number;
  durationMin: number;
}

/** A row exists for each photo whose file is on this device. */
interface PhotoFileRow {
  photoId: string;
  uploadState: UploadState;
}

/** A record that the server has not accepted yet. `errorCode` marks a rejected one. */
export interface OutboxRow {
  type: RecordType;
  id: string;
  writeId: string;
  errorCode: string | null;
}

/** What remains of a tombstone after its content is purged. */
interface PurgedRecordRow {
  type: RecordType;
  id: string;
  createdAt: string;
  updatedAt: string;
  writeId: string;
  deletedAt: string;
}

/** A pulled record that this version of the app cannot validate, kept as it arrived. */
interface UnreadableRecordRow {
  type: string;
  id: string;
  json: string;
}

/** This table has exactly one row. */
export interface SyncStateRow {
  /** The account that this logbook last synced with. Signing out keeps it. */
  accountId: string | null;
  /** Null while signed out. */
  accountEmail: string | null;
  datasetId: string | null;
  cursor: number;
  lastPulledAt: string | null;
  clockOffsetMs: number;
}

export interface Tables {
  costSettings: RowOf<'costSettings'>;
  printers: RowOf<'printer'>;
  spools: RowOf<'spool'> & SearchColumn & StockColumns & { filamentKey: string };
  spoolAdjustments: RowOf<'spoolAdjustment'>;
  printJobs: RowOf<'printJob'> & SearchColumn & { totalGrams: number };
  photos: RowOf<'photo'>;
  maintenances: RowOf<'maintenance'>;
  projects: RowOf<'project'> & SearchColumn;
  todos: RowOf<'todo'> & SearchColumn;
  spoolUsages: SpoolUsageRow;
  printerTotals: PrinterTotalRow;
  photoFiles: PhotoFileRow;
  outbox: OutboxRow;
  purgedRecords: PurgedRecordRow;
  unreadableRecords: UnreadableRecordRow;
  syncState: SyncStateRow;
}
