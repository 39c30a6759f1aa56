import { sql, type RawBuilder } from 'kysely';
import type { DatabaseReader } from '@/database/Database';
import { convertRowToRecord } from '@/database/records/recordTables';
import type { OutcomeCounts } from '@/domain/prints/successRate';
import type { Printer } from '@/domain/records/printer';
import type { Outcome } from '@/domain/records/printJob';
import { MINUTES_PER_HOUR } from '@/utils/units';

export type PrinterSummary = Printer & {
  outcomeCounts: OutcomeCounts;
  /** `initialHours` plus the hours of all logged prints. */
  totalHours: number;
  /** The printer's hours at its latest maintenance, or null if it has had none. */
  lastMaintenanceHours: number | null;
};

function sumJobCount(outcome: Outcome): RawBuilder<number> {
  return sql`total(case when outcome = ${sql.lit(outcome)} then jobCount end)`;
}

const OUTCOME_COUNT_COLUMNS = [
  sumJobCount('success').as('success'),
  sumJobCount('partial').as('partial'),
  sumJobCount('failed').as('failed'),
];

/** Returns the outcomes of all live prints. */
export function getOutcomeCounts(reader: DatabaseReader): Promise<OutcomeCounts> {
  return reader.sql
    .selectFrom('printerTotals')
    .select(OUTCOME_COUNT_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Returns the live printers by name, archived ones last. `id` narrows them to one. */
export async function listPrinters(reader: DatabaseReader, id?: string): Promise<PrinterSummary[]> {
  const rows = await reader.sql
    .selectFrom('printers')
    .leftJoin('printerTotals', 'printerTotals.printerId', 'printers.id')
    .selectAll('printers')
    .select(OUTCOME_COUNT_COLUMNS)
    .select(builder => [
      sql<number>`total(printerTotals.durationMin)`.as('durationMin'),
      builder
        .selectFrom('maintenances')
        .select('atPrinterHours')
        .whereRef('maintenances.printerId', '=', 'printers.id')
        .where('maintenances.deletedAt', 'is', null)
        .orderBy('date', 'desc')
        .orderBy('atPrinterHours', 'desc')
        .limit(1)
        .as('lastMaintenanceHours'),
    ])
    .where('printers.deletedAt', 'is', null)
    .$call(query => (id === undefined ? query : query.where('printers.id', '=', id)))
    .groupBy('printers.id')
    .orderBy('archived')
    .orderBy('name', order => order.collate('nocase'))
    .execute();

  return rows.map(row => ({
    ...convertRowToRecord('printer', row),
    outcomeCounts: { success: row.success, partial: row.partial, failed: row.failed },
    totalHours: (row.initialHours ?? 0) + row.durationMin / MINUTES_PER_HOUR,
    lastMaintenanceHours: row.lastMaintenanceHours,
  }));
}

/** Returns the hours of the printer's live prints that started at or after `startAt`. */
export async function getPrintedHoursSince(
  reader: DatabaseReader,
  printerId: string,
  startAt: string,
): Promise<number> {
  const { durationMin } = await reader.sql
    .selectFrom('printJobs')
    .select(sql<number>`total(durationMin)`.as('durationMin'))
    .where('printerId', '=', printerId)
    .where('deletedAt', 'is', null)
    .where('startedAt', '>=', startAt)
    .executeTakeFirstOrThrow();
  return durationMin / MINUTES_PER_HOUR;
}

export async function getPrinter(
  reader: DatabaseReader,
  id: string,
): Promise<PrinterSummary | null> {
  const [printer] = await listPrinters(reader, id);
  return printer ?? null;
}
