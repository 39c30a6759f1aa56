import { sql } from 'kysely';
import type { DatabaseReader } from '@/database/Database';

export interface PrintTotals {
  printCount: number;
  durationMin: number;
  grams: number;
}

/** Totals the live prints that started at or after `startAt` and before `endAt`. */
export function getPrintTotals(
  reader: DatabaseReader,
  startAt: string,
  endAt: string,
): Promise<PrintTotals> {
  return reader.sql
    .selectFrom('printJobs')
    .select([
      sql<number>`count(*)`.as('printCount'),
      sql<number>`total(durationMin)`.as('durationMin'),
      sql<number>`total(totalGrams)`.as('grams'),
    ])
    .where('deletedAt', 'is', null)
    .where('startedAt', '>=', startAt)
    .where('startedAt', '<', endAt)
    .executeTakeFirstOrThrow();
}
