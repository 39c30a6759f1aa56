import { insertRows, upsertRows } from '@/database/batchStatements';
import type { WriteTransaction } from '@/database/Database';
import type { SpoolUsageRow, Tables } from '@/database/tables';
import type { PrintJob } from '@/domain/records/printJob';
import type { RecordOf, RecordType } from '@/domain/records/recordTypes';
import { convertRecordToRow, TABLE_NAMES } from './recordTables';

type RecordTableName = (typeof TABLE_NAMES)[RecordType];

interface StoreOptions {
  /** Set this if no record's id is in its table yet, which makes a large batch faster. */
  areNew?: boolean;
}

/** Writes `records`, whose ids are distinct, with the versions they have and no outbox rows. */
export async function storeRecords<Type extends RecordType>(
  transaction: WriteTransaction,
  type: Type,
  records: readonly RecordOf<Type>[],
  { areNew = false }: StoreOptions = {},
): Promise<void> {
  const rows = records.map(record => convertRecordToRow(type, record)) as Tables[RecordTableName][];
  if (areNew) {
    await insertRows<RecordTableName>(transaction, TABLE_NAMES[type], rows);
  } else {
    await upsertRows<RecordTableName>(transaction, TABLE_NAMES[type], ['id'], rows);
  }

  if (type === 'printJob') {
    // The printJobUpdated trigger has removed the previous usages.
    const usageRows = (records as unknown as PrintJob[]).flatMap(buildUsageRows);
    await insertRows(transaction, 'spoolUsages', usageRows);
  }
}

/** Like `storeRecords`, and also queues the records for the next push. */
export async function storeLocalRecords<Type extends RecordType>(
  transaction: WriteTransaction,
  type: Type,
  records: readonly RecordOf<Type>[],
  options?: StoreOptions,
): Promise<void> {
  await storeRecords(transaction, type, records, options);
  for (const { id, writeId } of records) {
    transaction.outboxRows.push({ type, id, writeId, errorCode: null });
  }
}

function buildUsageRows(printJob: PrintJob): SpoolUsageRow[] {
  if (printJob.deletedAt !== null) {
    return [];
  }
  return printJob.usages.map(({ spoolId, grams, recordedAt, spool }, usageIndex) => ({
    printJobId: printJob.id,
    usageIndex,
    spoolId,
    grams,
    recordedAt,
    startedAt: printJob.startedAt,
    material: spool.material,
  }));
}
