import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { DatabaseReader } from '@/database/Database';
import type { PageRange } from '@/database/PageRange';
import { buildSearchCondition } from '@/database/searchCondition';
import type { SpoolWithStock } from '@/domain/records/spool';
import { SPOOL_TABS, type SpoolSort, type SpoolTab } from '@/domain/spools/spoolList';
import { convertSpoolRow } from './readSpools';

export type SpoolListItem = SpoolWithStock & {
  /** The number of other full, unarchived spools of the same filament. 0 unless stock is low. */
  spareCount: number;
};

export interface SpoolFilter {
  tab: SpoolTab;
  searchText: string;
  sort: SpoolSort;
}

interface TabTotal {
  spoolCount: number;
  stockG: number;
}

export type SpoolTabTotals = Record<SpoolTab, TabTotal>;

// The unary plus keeps SQLite on the sort order's index: nearly every spool has stock.
const TAB_CONDITIONS: Record<SpoolTab, RawBuilder<SqlBool>> = {
  active: sql`archived = 0 and +remainingG > 0`,
  low: sql`archived = 0 and +remainingG > 0 and remainingG <= lowThresholdG`,
  empty: sql`archived = 0 and remainingG = 0`,
  archived: sql`archived = 1`,
};

// Each order matches an index, so that a page costs the same whatever the number of spools.
const SORT_ORDERS: Record<SpoolSort, RawBuilder<unknown>> = {
  recent: sql`coalesce(lastUsedAt, createdAt) desc, spoolNumber, id`,
  lightest: sql`remainingG, spoolNumber, id`,
  color: sql`searchText, id`,
  brand: sql`filamentKey, spoolNumber, id`,
  number: sql`spoolNumber, id`,
};

/** Counts the spares of the `spools` row in the enclosing query. */
export const SPARE_COUNT = sql<number>`(
  select count(*) from spools as spare
  where spare.filamentKey = spools.filamentKey and spare.id <> spools.id and spare.archived = 0
    and spare.deletedAt is null and spare.remainingG >= spare.netWeightG)`;

async function querySpools(
  reader: DatabaseReader,
  condition: RawBuilder<SqlBool>,
  order: RawBuilder<unknown>,
  { offset, limit }: PageRange,
): Promise<SpoolListItem[]> {
  const rows = await reader.sql
    .selectFrom(builder =>
      builder
        .selectFrom('spools')
        .selectAll()
        .where('deletedAt', 'is', null)
        .where(condition)
        .orderBy(order)
        .limit(limit)
        .offset(offset)
        .as('spools'),
    )
    .selectAll()
    .select(
      sql<number>`case when remainingG <= lowThresholdG then ${SPARE_COUNT} else 0 end`.as(
        'spareCount',
      ),
    )
    .orderBy(order)
    .execute();
  return rows.map(row => ({ ...convertSpoolRow(row), spareCount: row.spareCount }));
}

export function listSpools(
  reader: DatabaseReader,
  { tab, searchText, sort }: SpoolFilter,
  range: PageRange,
): Promise<SpoolListItem[]> {
  const searchCondition = buildSearchCondition('spools', searchText);
  const condition = sql<SqlBool>`${TAB_CONDITIONS[tab]} and ${searchCondition}`;
  return querySpools(reader, condition, SORT_ORDERS[sort], range);
}

/** Returns unarchived spools that are low or empty, the most recently used first. */
export function listLowStockSpools(
  reader: DatabaseReader,
  limit: number,
): Promise<SpoolListItem[]> {
  const condition = sql<SqlBool>`archived = 0 and remainingG <= lowThresholdG`;
  return querySpools(reader, condition, SORT_ORDERS.recent, { offset: 0, limit });
}

export async function getSpoolListItem(
  reader: DatabaseReader,
  id: string,
): Promise<SpoolListItem | null> {
  const range = { offset: 0, limit: 1 };
  const [spool] = await querySpools(reader, sql`id = ${id}`, SORT_ORDERS.number, range);
  return spool ?? null;
}

interface SelectableSpoolOptions {
  searchText?: string;
  includesArchived?: boolean;
  /** A spool to replace, even a deleted one. Its filament, then its material, is listed first. */
  replacedSpoolId?: string;
}

/** Returns the spools that a print can use: those with stock first, then by recent use. */
export async function listSelectableSpools(
  reader: DatabaseReader,
  { searchText = '', includesArchived = false, replacedSpoolId = '' }: SelectableSpoolOptions,
  { offset, limit }: PageRange,
): Promise<SpoolWithStock[]> {
  const replacedSpool = sql`from spools as replaced where replaced.id = ${replacedSpoolId}`;
  const similarityOrder = sql`filamentKey is not (select replaced.filamentKey ${replacedSpool}),
    material is not (select replaced.material ${replacedSpool})`;
  const rows = await reader.sql
    .selectFrom('spools')
    .selectAll()
    .where('deletedAt', 'is', null)
    .where('archived', 'in', includesArchived ? [0, 1] : [0])
    .where(buildSearchCondition('spools', searchText))
    // A search for `7` finds #7 before #70.
    .orderBy(sql`spoolNumber <> ${searchText.trim().replace('#', '')}`)
    .orderBy(sql`archived, remainingG = 0, ${similarityOrder}, ${SORT_ORDERS.recent}`)
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(convertSpoolRow);
}

/** Returns the number and the stock of the spools in each tab that match `searchText`. */
export async function getSpoolTabTotals(
  reader: DatabaseReader,
  searchText: string,
): Promise<SpoolTabTotals> {
  const tabQueries = SPOOL_TABS.map(
    tab => sql`select ${sql.lit(tab)} as tab, count(*) as spoolCount, total(remainingG) as stockG
      from spools where deletedAt is null and ${TAB_CONDITIONS[tab]}
        and ${buildSearchCondition('spools', searchText)}`,
  );
  const query = sql<TabTotal & { tab: SpoolTab }>`${sql.join(tabQueries, sql` union all `)}`;
  const { rows } = await query.execute(reader.sql);
  return Object.fromEntries(rows.map(({ tab, ...total }) => [tab, total])) as SpoolTabTotals;
}
