import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { splitSearchTerms } from '@/utils/searchText';

const MAX_TERM_COUNT = 20;

type SearchableTable = 'printJobs' | 'spools' | 'projects' | 'todos';

/** Returns a condition that holds when the row's `searchText` contains every word of `query`. */
export function buildSearchCondition(table: SearchableTable, query: string): RawBuilder<SqlBool> {
  const column = sql.ref(`${table}.searchText`);
  const conditions = splitSearchTerms(query)
    .slice(0, MAX_TERM_COUNT)
    .map(term => sql`instr(${column}, ${term}) > 0`);
  return conditions.length === 0 ? sql`1` : sql`${sql.join(conditions, sql` and `)}`;
}
