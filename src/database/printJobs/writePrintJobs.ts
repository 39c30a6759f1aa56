import { queryInChunks } from '@/database/batchStatements';
import type { Database, WriteTransaction } from '@/database/Database';
import { getLiveRecord, getRecordOrThrow } from '@/database/records/readRecords';
import { storeLocalRecords } from '@/database/records/storeRecords';
import {
  buildNewRecord,
  buildRevisedRecord,
  insertRecords,
  writeTombstone,
} from '@/database/records/writeRecords';
import { preserveStock } from '@/database/stock/adjustStock';
import { calculatePrintCost } from '@/domain/cost';
import { getNextInstant } from '@/domain/records/metadata';
import type { PrintCost, PrintJob, PrintJobFields, SpoolUsage } from '@/domain/records/printJob';
import { createId } from '@/utils/ids';
import { writePrintPhotos, type PhotoChanges } from './writePrintPhotos';

export type UsageInput = Omit<SpoolUsage, 'id' | 'recordedAt'>;

/** A print without its calculated values. The costs follow from `rates` and `usages`. */
export type PrintJobInput = Omit<PrintJobFields, keyof PrintCost | 'usages'> & {
  usages: readonly UsageInput[];
};

export interface StockOptions {
  /** Spools whose current stock must not change, because they were weighed after the print. */
  preservedSpoolIds?: readonly string[];
}

export interface SaveOptions extends StockOptions {
  photoChanges?: PhotoChanges;
}

export function createPrintJob(
  database: Database,
  input: PrintJobInput,
  { preservedSpoolIds = [], photoChanges }: SaveOptions = {},
): Promise<PrintJob> {
  return database.write(async transaction => {
    const usages = await stampUsages(transaction, input.usages, []);
    const fields = { ...input, usages, ...calculatePrintCost(input) };
    const printJob = buildNewRecord(transaction, 'printJob', fields);
    await preserveStock(transaction, preservedSpoolIds, () =>
      insertRecords(transaction, 'printJob', [printJob]),
    );
    await writePrintPhotos(transaction, printJob.id, photoChanges);
    await startPlannedTodo(transaction, printJob.todoId);
    return printJob;
  });
}

/** Applies `changes` to the stored print and recalculates its costs. */
export function updatePrintJob(
  database: Database,
  id: string,
  changes: Partial<PrintJobInput>,
  { preservedSpoolIds = [], photoChanges }: SaveOptions = {},
): Promise<PrintJob> {
  return database.write(async transaction => {
    const current = await getRecordOrThrow(transaction, 'printJob', id);
    const usages = await stampUsages(transaction, changes.usages ?? current.usages, current.usages);
    const cost = calculatePrintCost({ ...current, ...changes });
    const fieldChanges = { ...changes, usages, ...cost };
    const printJob = buildRevisedRecord(transaction, 'printJob', current, fieldChanges);
    await preserveStock(transaction, preservedSpoolIds, () =>
      storeLocalRecords(transaction, 'printJob', [printJob]),
    );
    await writePrintPhotos(transaction, id, photoChanges);
    await startPlannedTodo(transaction, changes.todoId ?? null);
    return printJob;
  });
}

export function deletePrintJob(
  database: Database,
  id: string,
  { preservedSpoolIds = [] }: StockOptions = {},
): Promise<void> {
  return database.write(transaction =>
    preserveStock(transaction, preservedSpoolIds, () =>
      writeTombstone(transaction, 'printJob', id),
    ),
  );
}

/** A usage on a spool that the print already used keeps its `recordedAt`; others get a new one. */
async function stampUsages(
  transaction: WriteTransaction,
  inputs: readonly UsageInput[],
  previousUsages: readonly SpoolUsage[],
): Promise<SpoolUsage[]> {
  const previousInstants = new Map(previousUsages.map(usage => [usage.spoolId, usage.recordedAt]));
  const newSpoolIds = inputs.map(usage => usage.spoolId).filter(id => !previousInstants.has(id));
  const spoolRows = await queryInChunks(newSpoolIds, chunk =>
    transaction.sql
      .selectFrom('spools')
      .select(['id', 'lastEntryAt'])
      .where('id', 'in', chunk)
      .execute(),
  );
  const lastEntryInstants = new Map(spoolRows.map(row => [row.id, row.lastEntryAt]));

  return inputs.map((usage, index) => ({
    ...usage,
    id: previousUsages[index]?.id ?? createId(),
    recordedAt:
      previousInstants.get(usage.spoolId) ??
      getNextInstant(transaction.now, lastEntryInstants.get(usage.spoolId) ?? null),
  }));
}

async function startPlannedTodo(transaction: WriteTransaction, id: string | null): Promise<void> {
  const todo = id === null ? null : await getLiveRecord(transaction, 'todo', id);
  if (todo?.status === 'planned') {
    const started = buildRevisedRecord(transaction, 'todo', todo, { status: 'printing' });
    await storeLocalRecords(transaction, 'todo', [started]);
  }
}
