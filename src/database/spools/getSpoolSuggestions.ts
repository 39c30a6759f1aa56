import { sql } from 'kysely';
import type { DatabaseReader } from '../Database';

const MAX_SUGGESTION_COUNT = 50;

type SuggestedField = 'brand' | 'materialVariant' | 'location';
export type SpoolSuggestions = Record<SuggestedField, string[]>;

async function listUsedValues(reader: DatabaseReader, field: SuggestedField): Promise<string[]> {
  const rows = await reader.sql
    .selectFrom('spools')
    .select(sql<string>`${sql.ref(field)}`.as('value'))
    .where('deletedAt', 'is', null)
    .where(field, 'is not', null)
    .groupBy(field)
    .orderBy(sql`count(*) desc, value`)
    .limit(MAX_SUGGESTION_COUNT)
    .execute();
  return rows.map(row => row.value);
}

/** Returns the values that other spools have in the editor's free-text fields, commonest first. */
export async function getSpoolSuggestions(reader: DatabaseReader): Promise<SpoolSuggestions> {
  return {
    brand: await listUsedValues(reader, 'brand'),
    materialVariant: await listUsedValues(reader, 'materialVariant'),
    location: await listUsedValues(reader, 'location'),
  };
}
