import { sql, type SelectQueryBuilder } from 'kysely';
import type { DatabaseReader } from '@/database/Database';
import type { Tables } from '@/database/tables';
import type { Commission } from '@/domain/todos/commission';

/** Selects the live to-dos that have an agreed price, each with the cost of its prints. */
export function selectCommissions(
  reader: DatabaseReader,
): SelectQueryBuilder<Tables, 'todos', Commission> {
  const printCost = sql<number>`(select total(costTotal) from printJobs
    where printJobs.todoId = todos.id and printJobs.deletedAt is null)`;

  return reader.sql
    .selectFrom('todos')
    .select(['agreedPrice', 'paidOn', 'status', printCost.as('printCost')])
    .where('agreedPrice', 'is not', null)
    .where('deletedAt', 'is', null);
}
