import type { Database, WriteTransaction } from '@/database/Database';
import { storeLocalRecords } from '@/database/records/storeRecords';
import {
  buildNewRecord,
  buildRevisedRecord,
  insertRecords,
  writeTombstone,
} from '@/database/records/writeRecords';
import { insertAdjustments } from '@/database/stock/adjustStock';
import { calculatePrintCost } from '@/domain/cost';
import { listSpoolIds } from '@/domain/prints/printDraft';
import { getNextInstant } from '@/domain/records/metadata';
import type { PrintCost, PrintJob, PrintJobFields, SpoolUsage } from '@/domain/records/printJob';
import type { Todo } from '@/domain/records/todo';
import { createId } from '@/utils/ids';
import { getAffectedRecords, type StockRow } from './getAffectedRecords';
import { listPhotoIds, storePhotoChanges, type PhotoChanges } from './writePrintPhotos';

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

const NO_PHOTO_CHANGES: PhotoChanges = { photos: [], removedPhotoIds: [] };

export function createPrintJob(
  database: Database,
  input: PrintJobInput,
  { preservedSpoolIds = [], photoChanges = NO_PHOTO_CHANGES }: SaveOptions = {},
): Promise<PrintJob> {
  return database.write(async transaction => {
    const { todo, stockRows } = await getAffectedRecords(transaction, {
      todoId: input.todoId,
      spoolIds: [...listSpoolIds(input.usages), ...preservedSpoolIds],
    });
    const usages = stampUsages(transaction.now, input.usages, [], stockRows);
    const fields = { ...input, usages, ...calculatePrintCost(input) };
    const printJob = buildNewRecord(transaction, 'printJob', fields);
    await insertRecords(transaction, 'printJob', [printJob]);
    await restoreStock(transaction, stockRows, preservedSpoolIds);
    await storePhotoChanges(transaction, printJob.id, photoChanges, []);
    await startPlannedTodo(transaction, todo);
    return printJob;
  });
}

/** Applies `changes` to the stored print and recalculates its costs. */
export function updatePrintJob(
  database: Database,
  id: string,
  changes: Partial<PrintJobInput>,
  { preservedSpoolIds = [], photoChanges = NO_PHOTO_CHANGES }: SaveOptions = {},
): Promise<PrintJob> {
  return database.write(async transaction => {
    const {
      printJob: current,
      todo,
      photos,
      stockRows,
    } = await getAffectedRecords(transaction, {
      printJobId: id,
      todoId: changes.todoId,
      photoIds: listPhotoIds(photoChanges),
      spoolIds: [...listSpoolIds(changes.usages ?? []), ...preservedSpoolIds],
    });
    if (!current) {
      throw new Error(`No record of type "printJob" has id "${id}".`);
    }
    const inputs = changes.usages ?? current.usages;
    const usages = stampUsages(transaction.now, inputs, current.usages, stockRows);
    const cost = calculatePrintCost({ ...current, ...changes });
    const fieldChanges = { ...changes, usages, ...cost };
    const printJob = buildRevisedRecord(transaction, 'printJob', current, fieldChanges);
    await storeLocalRecords(transaction, 'printJob', [printJob]);
    await restoreStock(transaction, stockRows, preservedSpoolIds);
    await storePhotoChanges(transaction, id, photoChanges, photos);
    await startPlannedTodo(transaction, todo);
    return printJob;
  });
}

export function deletePrintJob(
  database: Database,
  id: string,
  { preservedSpoolIds = [] }: StockOptions = {},
): Promise<void> {
  return database.write(async transaction => {
    const { stockRows } = await getAffectedRecords(transaction, { spoolIds: preservedSpoolIds });
    await writeTombstone(transaction, 'printJob', id);
    await restoreStock(transaction, stockRows, preservedSpoolIds);
  });
}

/** Returns each of `spoolIds` to its stock in `stockRows`, by an adjustment. */
function restoreStock(
  transaction: WriteTransaction,
  stockRows: readonly StockRow[],
  spoolIds: readonly string[],
): Promise<void> {
  const rows = stockRows.filter(row => spoolIds.includes(row.id));
  const weights = new Map(rows.map(row => [row.id, row.remainingG]));
  return insertAdjustments(transaction, weights, 'manual');
}

/** A usage on a spool that the print already used keeps its `recordedAt`; others get a new one. */
function stampUsages(
  now: string,
  inputs: readonly UsageInput[],
  previousUsages: readonly SpoolUsage[],
  stockRows: readonly StockRow[],
): SpoolUsage[] {
  const previousInstants = new Map(previousUsages.map(usage => [usage.spoolId, usage.recordedAt]));
  const lastEntryInstants = new Map(stockRows.map(row => [row.id, row.lastEntryAt]));

  return inputs.map((usage, index) => ({
    ...usage,
    id: previousUsages[index]?.id ?? createId(),
    recordedAt:
      previousInstants.get(usage.spoolId) ??
      getNextInstant(now, lastEntryInstants.get(usage.spoolId) ?? null),
  }));
}

async function startPlannedTodo(
  transaction: WriteTransaction,
  todo: Todo | undefined,
): Promise<void> {
  if (todo?.deletedAt === null && todo.status === 'planned') {
    const started = buildRevisedRecord(transaction, 'todo', todo, { status: 'printing' });
    await storeLocalRecords(transaction, 'todo', [started]);
  }
}
