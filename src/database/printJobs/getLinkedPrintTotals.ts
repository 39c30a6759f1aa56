import { sql } from 'kysely';
import type { DatabaseReader } from '@/database/Database';

export interface LinkedPrintTotals {
  printCount: number;
  printCost: number;
  totalGrams: number;
  durationMin: number;
}

/** Totals the live prints whose `linkColumn` is `linkedId`, failed ones included. */
export function getLinkedPrintTotals(
  reader: DatabaseReader,
  linkColumn: 'projectId' | 'todoId',
  linkedId: string,
): Promise<LinkedPrintTotals> {
  return reader.sql
    .selectFrom('printJobs')
    .select([
      sql<number>`count(*)`.as('printCount'),
      sql<number>`total(costTotal)`.as('printCost'),
      sql<number>`total(totalGrams)`.as('totalGrams'),
      sql<number>`total(durationMin)`.as('durationMin'),
    ])
    .where(linkColumn, '=', linkedId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
}
