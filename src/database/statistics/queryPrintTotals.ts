import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { DatabaseReader } from '@/database/Database';
import type { Material } from '@/domain/records/spool';
import type { Bucket, DateRange } from '@/domain/statistics/periods';
import type { OutcomeTotals } from '@/domain/statistics/printTotals';
import { toCalendarDate } from '@/utils/formatDate';
import { getDayEnd, getDayStart } from '@/utils/localDays';
import { MINUTES_PER_HOUR } from '@/utils/units';

export interface MaterialTotal {
  material: Material;
  grams: number;
}

export interface PrinterTotals {
  printerId: string;
  printerName: string;
  printCount: number;
  successRate: number;
  hours: number;
  costPerHour: number;
}

function buildRangeCondition({ fromDate, toDate }: DateRange): RawBuilder<SqlBool> {
  return sql`startedAt >= ${getDayStart(fromDate)} and startedAt < ${getDayEnd(toDate)}`;
}

/** Returns the dates of the earliest and the latest print, or null if there is no print. */
export async function getPrintDateRange(reader: DatabaseReader): Promise<DateRange | null> {
  const { rows } = await sql<{ earliest: string | null; latest: string | null }>`select
    (select min(startedAt) from printJobs where deletedAt is null) as earliest,
    (select max(startedAt) from printJobs where deletedAt is null) as latest`.execute(reader.sql);
  const { earliest, latest } = rows[0] ?? {};
  return earliest && latest
    ? { fromDate: toCalendarDate(earliest), toDate: toCalendarDate(latest) }
    : null;
}

/** The bounds are calculated in JavaScript, so they follow the same time zone as the screens. */
export async function listBucketTotals(
  reader: DatabaseReader,
  buckets: readonly Bucket[],
): Promise<(OutcomeTotals & { bucketIndex: number })[]> {
  const bucketRows = buckets.map(
    ({ fromDate, toDate }, index) =>
      sql`(${sql.lit(index)}, ${getDayStart(fromDate)}, ${getDayEnd(toDate)})`,
  );
  const { rows } = await sql<OutcomeTotals & { bucketIndex: number }>`
    select buckets.column1 as bucketIndex, outcome, count(*) as printCount,
      total(durationMin) as durationMin, total(totalGrams) as grams, total(costTotal) as cost
    from (values ${sql.join(bucketRows)}) as buckets
    cross join printJobs indexed by printJobsByDate
    where startedAt >= buckets.column2 and startedAt < buckets.column3 and deletedAt is null
    group by bucketIndex, outcome`.execute(reader.sql);
  return rows;
}

/**
 * Returns the printers used in `range`, with the most hours first. A printer that another device
 * deleted is named from the snapshot in one of its prints.
 */
export async function listPrinterTotals(
  reader: DatabaseReader,
  range: DateRange,
): Promise<PrinterTotals[]> {
  // The list of printers lets SQLite seek to the period of each in the index, with nothing to sort.
  const { rows } = await sql<PrinterTotals>`
    select printerId, printCount, successRate, hours, cost / hours as costPerHour, coalesce(
      (select name from printers where id = totals.printerId),
      (select printerName from printJobs where printerId = totals.printerId and deletedAt is null)
    ) as printerName
    from (
      select printerId, count(*) as printCount, avg(outcome = 'success') as successRate,
        total(durationMin) / ${sql.lit(MINUTES_PER_HOUR)} as hours, total(costTotal) as cost
      from printJobs indexed by printJobsByPrinter
      where printerId in (select printerId from printerTotals)
        and ${buildRangeCondition(range)} and deletedAt is null
      group by printerId
    ) as totals
    order by hours desc`.execute(reader.sql);
  return rows;
}

/** Returns the grams used of each material, heaviest first. */
export function listMaterialTotals(
  reader: DatabaseReader,
  range: DateRange,
): Promise<MaterialTotal[]> {
  return reader.sql
    .selectFrom('spoolUsages')
    .select(['material', sql<number>`total(grams)`.as('grams')])
    .where(buildRangeCondition(range))
    .groupBy('material')
    .orderBy('grams', 'desc')
    .execute();
}
