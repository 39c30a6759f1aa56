import { sql } from 'kysely';
import type { DatabaseReader } from '@/database/Database';
import type { PrintJob, PrintSettings } from '@/domain/records/printJob';
import { CURRENT_PRINTER_NAME } from './listPrintJobs';

export type BestSettings = PrintSettings &
  Pick<PrintJob, 'id' | 'name' | 'rating' | 'printerId' | 'printerName'>;

/**
 * Returns, for each printer, its best-rated successful print that recorded settings and used the
 * filament of `spoolId`, on that spool or an identical one. The later print wins a tie.
 */
export async function listBestSettings(
  reader: DatabaseReader,
  spoolId: string,
): Promise<BestSettings[]> {
  const filamentKey = reader.sql
    .selectFrom('spools')
    .select('filamentKey')
    .where('id', '=', spoolId);
  const identicalSpoolIds = reader.sql
    .selectFrom('spools')
    .select('id')
    .where('filamentKey', '=', filamentKey)
    .where('deletedAt', 'is', null);
  const rankedPrints = reader.sql
    .selectFrom('printJobs')
    .select([
      'id',
      sql<number>`row_number() over (partition by printerId order by rating desc, startedAt desc)`.as(
        'rank',
      ),
    ])
    .where(
      'id',
      'in',
      reader.sql
        .selectFrom('spoolUsages')
        .select('printJobId')
        .where('spoolId', 'in', identicalSpoolIds),
    )
    .where('outcome', '=', 'success')
    .where(sql`coalesce(layerMm, nozzleC, bedC, speedMms, infillPct)`, 'is not', null);

  return reader.sql
    .selectFrom(rankedPrints.as('ranked'))
    .innerJoin('printJobs', 'printJobs.id', 'ranked.id')
    .select(['printJobs.id', 'name', 'rating', 'printerId', CURRENT_PRINTER_NAME.as('printerName')])
    .select(['layerMm', 'nozzleC', 'bedC', 'speedMms', 'infillPct'])
    .where('rank', '=', sql.lit(1))
    .orderBy('rating', 'desc')
    .orderBy('startedAt', 'desc')
    .execute();
}
