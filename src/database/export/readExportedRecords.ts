import { sql, type RawBuilder } from 'kysely';
import type { DatabaseReader } from '@/database/Database';
import { convertRowToRecord, TABLE_NAMES } from '@/database/records/recordTables';
import type { RowOf } from '@/database/tables';
import {
  CHILD_RELATIONS,
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
} from '@/domain/records/recordTypes';

export const EXPORT_PAGE_SIZE = 500;

export type RecordCounts = Record<RecordType, number>;

/** A record is visible while it and its parent, if it has one, are live. */
function buildVisibleSource(type: RecordType): RawBuilder<unknown> {
  const liveRecords = sql`${sql.table(TABLE_NAMES[type])} record where deletedAt is null`;
  const relation = CHILD_RELATIONS.find(({ childType }) => childType === type);
  if (!relation) {
    return liveRecords;
  }
  return sql`${liveRecords} and exists (
    select 1 from ${sql.table(TABLE_NAMES[relation.parentType])} parent
    where parent.id = record.${sql.ref(relation.parentIdField)} and parent.deletedAt is null)`;
}

export function countVisibleRecords(reader: DatabaseReader): Promise<RecordCounts> {
  const counts = RECORD_TYPES.map(type =>
    sql<number>`(select count(*) from ${buildVisibleSource(type)})`.as(type),
  );
  return reader.sql.selectNoFrom(counts).executeTakeFirstOrThrow();
}

/** Passes the visible records of `type` to `onPage` in id order. A spool has its `remainingG`. */
export async function forEachRecordPage<Type extends RecordType>(
  reader: DatabaseReader,
  type: Type,
  onPage: (records: RecordOf<Type>[]) => Promise<void>,
): Promise<void> {
  let lastId: string | undefined = '';
  while (lastId !== undefined) {
    const { rows }: { rows: (RowOf<Type> & { id: string; remainingG?: number })[] } = await sql<
      RowOf<Type> & { id: string }
    >`select * from ${buildVisibleSource(type)} and id > ${lastId}
      order by id limit ${sql.lit(EXPORT_PAGE_SIZE)}`.execute(reader.sql);
    if (rows.length > 0) {
      await onPage(
        rows.map(row => {
          const record = convertRowToRecord(type, row);
          return type === 'spool' ? { ...record, remainingG: row.remainingG } : record;
        }),
      );
    }
    lastId = rows[EXPORT_PAGE_SIZE - 1]?.id;
  }
}

/** Returns the ids of the live projects and to-dos, which are the valid targets of a link. */
export async function listLinkTargetIds({ sql }: DatabaseReader): Promise<Set<string>> {
  const rows = await sql
    .selectFrom('projects')
    .select('id')
    .where('deletedAt', 'is', null)
    .unionAll(sql.selectFrom('todos').select('id').where('deletedAt', 'is', null))
    .execute();
  return new Set(rows.map(row => row.id));
}
