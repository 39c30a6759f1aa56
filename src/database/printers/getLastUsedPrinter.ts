import type { DatabaseReader } from '@/database/Database';
import { convertRowToRecord } from '@/database/records/recordTables';
import type { Printer } from '@/domain/records/printer';

/** Returns the unarchived printer with the latest print, or else the first one that was added. */
export async function getLastUsedPrinter({ sql }: DatabaseReader): Promise<Printer | null> {
  const row = await sql
    .selectFrom('printers')
    .selectAll()
    .where('deletedAt', 'is', null)
    .where('archived', '=', 0)
    .orderBy(
      builder =>
        builder
          .selectFrom('printJobs')
          .select(({ fn }) => fn.max('startedAt').as('lastStartedAt'))
          .whereRef('printJobs.printerId', '=', 'printers.id')
          .where('printJobs.deletedAt', 'is', null),
      'desc',
    )
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  return row ? convertRowToRecord('printer', row) : null;
}
