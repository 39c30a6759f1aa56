import { sql, type NotNull, type SqlBool } from 'kysely';
import type { DatabaseReader } from '@/database/Database';
import { SPARE_COUNT } from '@/database/spools/listSpools';
import { convertSpoolRow } from '@/database/spools/readSpools';
import { IS_OPEN_TODO } from '@/database/todos/listTodos';
import {
  findStockAlerts,
  FORECAST_WINDOW_DAYS,
  RUN_OUT_ALERT_DAYS,
  type SpoolActivity,
  type StockAlerts,
  type TodoDemand,
} from '@/domain/alerts/stockAlerts';
import { MS_PER_DAY } from '@/utils/units';

/** Leaves out the spools that no rule can flag. `findStockAlerts` decides for the rest. */
const IS_CANDIDATE = sql<SqlBool>`(
  (remainingG > 0 and remainingG <= lowThresholdG)
  or (remainingG > 0 and remainingG * ${sql.lit(FORECAST_WINDOW_DAYS)}
    < recent.usageG * ${sql.lit(RUN_OUT_ALERT_DAYS + 1)})
  or spools.id in (select spoolId from todos where deletedAt is null and ${IS_OPEN_TODO}))`;

async function listSpoolActivity(reader: DatabaseReader, nowMs: number): Promise<SpoolActivity[]> {
  const windowStart = new Date(nowMs - FORECAST_WINDOW_DAYS * MS_PER_DAY).toISOString();
  const recentUsage = reader.sql
    .selectFrom('spoolUsages')
    .select(['spoolId', sql<number>`total(grams)`.as('usageG')])
    .where('startedAt', '>=', windowStart)
    // The unary plus keeps SQLite on the date index, which reads only the window's rows.
    .groupBy(sql`+spoolId`)
    .as('recent');
  const rows = await reader.sql
    .selectFrom('spools')
    .leftJoin(recentUsage, 'recent.spoolId', 'spools.id')
    .selectAll('spools')
    .select(['recent.usageG', SPARE_COUNT.as('spareCount')])
    .where('deletedAt', 'is', null)
    .where(sql<SqlBool>`archived = 0`)
    .where(IS_CANDIDATE)
    .execute();
  return rows.map(row => ({
    ...convertSpoolRow(row),
    recentUsageG: row.usageG ?? 0,
    spareCount: row.spareCount,
  }));
}

function listTodoDemand(reader: DatabaseReader): Promise<TodoDemand[]> {
  const printedG = sql<number>`(
    select total(totalGrams) from printJobs
    where todoId = todos.id and outcome = 'success' and printJobs.deletedAt is null)`;
  return (
    reader.sql
      .selectFrom('todos')
      .select(['id', 'title', 'quantity', 'spoolId', 'estimatedWeightG', printedG.as('printedG')])
      .where('deletedAt', 'is', null)
      .where(IS_OPEN_TODO)
      .where('spoolId', 'is not', null)
      .where('estimatedWeightG', 'is not', null)
      // Most to-dos fit their spool even before their prints are subtracted.
      .where(
        sql<SqlBool>`estimatedWeightG * quantity > (select remainingG from spools where id = spoolId)`,
      )
      .orderBy(sql`coalesce(dueDate, '9999'), createdAt`)
      .$narrowType<{ spoolId: NotNull; estimatedWeightG: NotNull }>()
      .execute()
  );
}

export async function getStockAlerts(reader: DatabaseReader, nowMs: number): Promise<StockAlerts> {
  return findStockAlerts(await listSpoolActivity(reader, nowMs), await listTodoDemand(reader));
}
