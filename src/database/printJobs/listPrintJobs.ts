import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DatabaseReader } from '@/database/Database';
import type { PageRange } from '@/database/PageRange';
import { selectCoverPhotoId } from '@/database/photos/readPhotos';
import { buildSearchCondition } from '@/database/searchCondition';
import type { Tables } from '@/database/tables';
import type { Outcome, PrintJob, SpoolUsage } from '@/domain/records/printJob';
import type { Material } from '@/domain/records/spool';
import { getColorHexes } from '@/domain/spools/spoolLabel';
import { groupBy } from '@/utils/collections';
import { getDayEnd, getDayStart } from '@/utils/localDays';

export interface PrintFilter {
  searchText?: string;
  outcome?: Outcome;
  printerId?: string;
  spoolId?: string;
  projectId?: string;
  todoId?: string;
  material?: Material;
  /** Inclusive local calendar dates. */
  fromDate?: string;
  toDate?: string;
}

export interface PrintListItem extends Pick<
  PrintJob,
  'id' | 'name' | 'startedAt' | 'durationMin' | 'printerName' | 'outcome' | 'rating'
> {
  totalGrams: number;
  colorHexes: string[];
  coverPhotoId: string | null;
}

export interface MonthTotals {
  /** The instant at which the local month begins. */
  startsAt: string;
  printCount: number;
  totalGrams: number;
}

export type MonthlyPrintListItem = PrintListItem & { month: MonthTotals };

const EQUALITY_COLUMNS = ['outcome', 'printerId', 'projectId', 'todoId'] as const;

function selectMatchingPrints(
  reader: DatabaseReader,
  filter: PrintFilter,
): SelectQueryBuilder<Tables, 'printJobs', object> {
  const { searchText = '', spoolId, material, fromDate, toDate } = filter;
  const usages = reader.sql.selectFrom('spoolUsages').select('printJobId');
  let query = reader.sql
    .selectFrom('printJobs')
    .where('printJobs.deletedAt', 'is', null)
    .where(buildSearchCondition('printJobs', searchText));

  for (const column of EQUALITY_COLUMNS) {
    const value = filter[column];
    if (value !== undefined) {
      query = query.where(column, '=', value);
    }
  }
  if (spoolId !== undefined) {
    query = query.where('printJobs.id', 'in', usages.where('spoolId', '=', spoolId));
  }
  if (material !== undefined) {
    query = query.where(({ exists }) =>
      exists(
        usages
          .where('material', '=', material)
          .where('printJobId', '=', sql.ref<string>('printJobs.id')),
      ),
    );
  }
  if (fromDate !== undefined) {
    query = query.where('startedAt', '>=', getDayStart(fromDate));
  }
  if (toDate !== undefined) {
    query = query.where('startedAt', '<', getDayEnd(toDate));
  }
  return query;
}

/** The printer's current name, or the print's own copy once the printer is gone. */
export const CURRENT_PRINTER_NAME = sql<string>`coalesce(
  (select name from printers where printers.id = printJobs.printerId), printJobs.printerName)`;

/** Returns a page of the live prints that match `filter`, newest first. */
export async function listPrintJobs(
  reader: DatabaseReader,
  filter: PrintFilter,
  { offset, limit }: PageRange,
): Promise<PrintListItem[]> {
  const rows = await selectMatchingPrints(reader, filter)
    .select(['id', 'name', 'startedAt', 'durationMin', 'outcome', 'rating', 'totalGrams', 'usages'])
    .select([CURRENT_PRINTER_NAME.as('printerName'), selectCoverPhotoId()])
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .offset(offset)
    .execute();

  return rows.map(({ usages, ...row }) => ({
    ...row,
    colorHexes: (JSON.parse(usages) as SpoolUsage[]).flatMap(usage => getColorHexes(usage.spool)),
  }));
}

/** Like `listPrintJobs`, with the totals of each print's whole month, including other pages. */
export async function listPrintJobsByMonth(
  reader: DatabaseReader,
  filter: PrintFilter,
  range: PageRange,
): Promise<MonthlyPrintListItem[]> {
  const items = await listPrintJobs(reader, filter, range);
  const itemsByMonth = groupBy(items, item => startOfMonth(item.startedAt).toISOString());
  const months = await getMonthTotals(reader, filter, [...itemsByMonth.keys()]);
  return months.flatMap(month =>
    (itemsByMonth.get(month.startsAt) ?? []).map(item => ({ ...item, month })),
  );
}

/** `monthStarts` is in descending order. SQLite gets the boundaries, as it has no time zones. */
async function getMonthTotals(
  reader: DatabaseReader,
  filter: PrintFilter,
  monthStarts: readonly string[],
): Promise<MonthTotals[]> {
  const [newestStart] = monthStarts;
  const oldestStart = monthStarts[monthStarts.length - 1];
  if (newestStart === undefined || oldestStart === undefined) {
    return [];
  }
  const monthCases = monthStarts.map(start => sql`when startedAt >= ${start} then ${start}`);
  return selectMatchingPrints(reader, filter)
    .select([
      sql<string>`case ${sql.join(monthCases, sql` `)} end`.as('startsAt'),
      sql<number>`count(*)`.as('printCount'),
      sql<number>`total(totalGrams)`.as('totalGrams'),
    ])
    .where('startedAt', '>=', oldestStart)
    .where('startedAt', '<', addMonths(newestStart, 1).toISOString())
    .groupBy('startsAt')
    .orderBy('startsAt', 'desc')
    .execute();
}
