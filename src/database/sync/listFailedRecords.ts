import type { DatabaseReader } from '@/database/Database';
import { getRecords } from '@/database/records/readRecords';
import { CHILD_RELATIONS, type RecordOf, type RecordType } from '@/domain/records/recordTypes';
import { groupBy } from '@/utils/collections';

export interface FailedRecord {
  type: RecordType;
  id: string;
  errorCode: string;
  /** The record's name, or its parent's. Null if neither has one. */
  name: string | null;
}

const PARENT_RELATIONS = new Map<RecordType, (typeof CHILD_RELATIONS)[number]>(
  CHILD_RELATIONS.map(relation => [relation.childType, relation]),
);

export async function listFailedRecords(
  reader: DatabaseReader,
  limit: number,
): Promise<FailedRecord[]> {
  const rows = await reader.sql
    .selectFrom('outbox')
    .select(['type', 'id', 'errorCode'])
    .where('errorCode', 'is not', null)
    .limit(limit)
    .$narrowType<{ errorCode: string }>()
    .execute();

  const failedRecords: FailedRecord[] = [];
  for (const [type, typeRows] of groupBy(rows, row => row.type)) {
    const names = await getNames(
      reader,
      type,
      typeRows.map(row => row.id),
    );
    failedRecords.push(...typeRows.map(row => ({ ...row, name: names.get(row.id) ?? null })));
  }
  return failedRecords;
}

async function getNames(
  reader: DatabaseReader,
  type: RecordType,
  ids: readonly string[],
): Promise<Map<string, string | null>> {
  const records = await getRecords(reader, type, ids);
  const relation = PARENT_RELATIONS.get(type);
  if (relation === undefined) {
    return new Map(records.map(record => [record.id, getName(record)]));
  }
  const getParentId = (child: Record<string, unknown>): string =>
    String(child[relation.parentIdField]);
  const parentNames = await getNames(reader, relation.parentType, records.map(getParentId));
  return new Map(records.map(child => [child.id, parentNames.get(getParentId(child)) ?? null]));
}

function getName(record: RecordOf<RecordType>): string | null {
  if ('name' in record) {
    return record.name;
  }
  if ('title' in record) {
    return record.title;
  }
  return 'spoolNumber' in record ? `${record.colorName} #${record.spoolNumber}` : null;
}
