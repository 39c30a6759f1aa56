import { sql, type RawBuilder } from 'kysely';
import {
  exceedsFreeLimit,
  isLimitedType,
  LimitError,
  type LimitedType,
  type LimitUsage,
} from '@/domain/limits';
import type { RecordType } from '@/domain/records/recordTypes';
import type { DatabaseReader, WriteTransaction } from './Database';
import { TABLE_NAMES } from './records/recordTables';

/** SQLite counts a whole table by its pages, and the tombstones have their own index. */
export function buildLiveCount(type: LimitedType): RawBuilder<number> {
  const count = sql`select count(*) from ${sql.table(TABLE_NAMES[type])}`;
  return sql`((${count}) - (${count} where deletedAt is not null))`;
}

/** Returns the number of live records of each capped type. */
export function getLimitUsage(reader: DatabaseReader): Promise<LimitUsage> {
  return reader.sql
    .selectNoFrom([
      buildLiveCount('printJob').as('printJob'),
      buildLiveCount('spool').as('spool'),
      buildLiveCount('printer').as('printer'),
      buildLiveCount('project').as('project'),
      buildLiveCount('todo').as('todo'),
    ])
    .executeTakeFirstOrThrow();
}

/** Throws `LimitError` if a free user cannot have `addCount` more records of `type`. */
export async function assertWithinLimit(
  transaction: WriteTransaction,
  type: RecordType,
  addCount: number,
): Promise<void> {
  if (transaction.isPro || !isLimitedType(type)) {
    return;
  }
  const usage = await getLimitUsage(transaction);
  if (exceedsFreeLimit(type, usage[type], addCount)) {
    throw new LimitError(type, addCount);
  }
}
