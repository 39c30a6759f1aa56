import { sql, type RawBuilder } from 'kysely';
import { queryInChunks } from '@/database/batchStatements';
import type { Database, DatabaseReader, WriteTransaction } from '@/database/Database';
import { TABLE_NAMES } from '@/database/records/recordTables';
import { CHILD_RELATIONS, RECORD_TYPES, type RecordType } from '@/domain/records/recordTypes';
import type { SyncRecord } from '@/domain/records/syncRecord';

type ChildRelation = (typeof CHILD_RELATIONS)[number];

export async function getPurgedRecords(
  reader: DatabaseReader,
  type: RecordType,
  ids: readonly string[],
): Promise<SyncRecord[]> {
  const rows = await queryInChunks(ids, chunk =>
    reader.sql
      .selectFrom('purgedRecords')
      .selectAll()
      .where('type', '=', type)
      .where('id', 'in', chunk)
      .execute(),
  );
  return rows.map(row => ({ ...row, data: null }));
}

/**
 * Reduces each tombstone older than `cutoff` to its id and version, and deletes the children of
 * every purged record. With nothing to purge, it costs one statement and commits nothing.
 */
export async function purgeTombstones(database: Database, cutoff: string): Promise<void> {
  const candidates = [
    ...RECORD_TYPES.map(type => sql`select id ${buildExpiredClause(type, cutoff)}`),
    ...CHILD_RELATIONS.map(relation => sql`select id ${buildOrphanClause(relation)}`),
  ];
  const { rows } = await sql`${sql.join(candidates, sql` union all `)} limit 1`.execute(
    database.sql,
  );
  if (rows.length > 0) {
    await database.write(transaction => deletePurgedContent(transaction, cutoff));
  }
}

async function deletePurgedContent(transaction: WriteTransaction, cutoff: string): Promise<void> {
  const statements = [
    ...RECORD_TYPES.flatMap(type => [
      sql`insert into purgedRecords (type, id, createdAt, updatedAt, writeId, deletedAt)
        select ${type}, id, createdAt, updatedAt, writeId, deletedAt
        ${buildExpiredClause(type, cutoff)}`,
      sql`delete ${buildExpiredClause(type, cutoff)}`,
    ]),
    // Children leave no version behind, so a pull restores them if their parent is revived.
    ...CHILD_RELATIONS.flatMap(relation => [
      sql`delete from outbox
        where type = ${relation.childType} and id in (select id ${buildOrphanClause(relation)})`,
      sql`delete ${buildOrphanClause(relation)}`,
    ]),
  ];
  for (const statement of statements) {
    await statement.execute(transaction.sql);
  }
}

function buildExpiredClause(type: RecordType, cutoff: string): RawBuilder<unknown> {
  return sql`from ${sql.table(TABLE_NAMES[type])} where deletedAt < ${cutoff}`;
}

function buildOrphanClause(relation: ChildRelation): RawBuilder<unknown> {
  return sql`from ${sql.table(TABLE_NAMES[relation.childType])}
    where ${sql.ref(relation.parentIdField)} in
      (select id from purgedRecords where type = ${relation.parentType})`;
}
