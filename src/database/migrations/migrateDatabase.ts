import { sql, type Kysely } from 'kysely';
import type { Tables } from '@/database/tables';
import { VERSION_1 } from './version1';

/** Entry N holds the statements from version N to N + 1. A released entry never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [VERSION_1];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database version ${version} is newer than the supported version ${MIGRATIONS.length}.`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies all pending migrations in one transaction, so that an interruption applies none. */
export async function migrateDatabase(kysely: Kysely<Tables>): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(kysely);
  const version = rows[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(version);
  }
  if (version === MIGRATIONS.length) {
    return;
  }
  await kysely.transaction().execute(async transaction => {
    for (const statement of MIGRATIONS.slice(version).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql.raw(`pragma user_version = ${MIGRATIONS.length}`).execute(transaction);
  });
}
