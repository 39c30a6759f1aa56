import { sql } from 'kysely';
import type { DatabaseReader } from '@/database/Database';

const RECENT_SPOOL_COUNT = 200;

type SuggestedField = 'brand' | 'materialVariant' | 'location';
export type SpoolSuggestions = Record<SuggestedField, string[]>;

async function listUsedValues(reader: DatabaseReader, field: SuggestedField): Promise<string[]> {
  const recentSpools = reader.sql
    .selectFrom('spools')
    .select(sql<string>`${sql.ref(field)}`.as('value'))
    .where('deletedAt', 'is', null)
    .orderBy('spoolNumber', 'desc')
    .limit(RECENT_SPOOL_COUNT);
  const rows = await reader.sql
    .selectFrom(recentSpools.as('recent'))
    .select('value')
    .where('value', 'is not', null)
    .groupBy('value')
    .orderBy(sql`count(*) desc, value`)
    .execute();
  return rows.map(row => row.value);
}

/** Returns the values that recent spools have in the editor's free-text fields, commonest first. */
export async function getSpoolSuggestions(reader: DatabaseReader): Promise<SpoolSuggestions> {
  const [brand, materialVariant, location] = await Promise.all([
    listUsedValues(reader, 'brand'),
    listUsedValues(reader, 'materialVariant'),
    listUsedValues(reader, 'location'),
  ]);
  return { brand, materialVariant, location };
}

/** Returns the empty-spool weights of `brand`'s spools, commonest first. */
export async function listBrandTareWeights(
  reader: DatabaseReader,
  brand: string,
): Promise<number[]> {
  const rows = await reader.sql
    .selectFrom('spools')
    .select('tareWeightG')
    .where('brand', '=', brand)
    .where('deletedAt', 'is', null)
    .groupBy('tareWeightG')
    .orderBy(sql`count(*) desc, tareWeightG`)
    .execute();
  return rows.flatMap(row => row.tareWeightG ?? []);
}
