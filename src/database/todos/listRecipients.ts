import { sql } from 'kysely';
import type { DatabaseReader } from '@/database/Database';

const MAX_RECIPIENT_COUNT = 200;

/** Returns the distinct recipients of live to-dos, most recently used first. */
export async function listRecipients(reader: DatabaseReader): Promise<string[]> {
  const rows = await reader.sql
    .selectFrom('todos')
    .select('recipient')
    .where('recipient', 'is not', null)
    .where('deletedAt', 'is', null)
    .groupBy('recipient')
    .orderBy(sql`max(createdAt)`, 'desc')
    .orderBy('recipient')
    .limit(MAX_RECIPIENT_COUNT)
    .$narrowType<{ recipient: string }>()
    .execute();
  return rows.map(row => row.recipient);
}
