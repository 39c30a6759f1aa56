import type { DatabaseReader } from '@/database/Database';
import type { RecordMetadata } from '@/domain/records/metadata';
import type { RecordType } from '@/domain/records/recordTypes';
import { TABLE_NAMES } from './recordTables';

export type StoredVersion = Omit<RecordMetadata, 'createdAt'>;

const VERSION_COLUMNS = ['id', 'updatedAt', 'writeId', 'deletedAt'] as const;

/** Returns the version of every record of `type`, tombstones and purged records included. */
export function listRecordVersions(
  { sql }: DatabaseReader,
  type: RecordType,
): Promise<StoredVersion[]> {
  return sql
    .selectFrom(TABLE_NAMES[type])
    .select(VERSION_COLUMNS)
    .unionAll(sql.selectFrom('purgedRecords').select(VERSION_COLUMNS).where('type', '=', type))
    .execute();
}
