import { getLiveRecord } from '@/database/records/readRecords';
import type { RecordOf, RecordType } from '@/domain/records/recordTypes';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** Returns the record that a form field links to, or null while it loads and if there is none. */
export function useLiveRecord<Type extends RecordType>(
  type: Type,
  id: string | null,
): RecordOf<Type> | null {
  const { data } = useDatabaseQuery({
    key: ['liveRecord', type, id],
    read: async database => (id === null ? null : getLiveRecord(database, type, id)),
  });
  return data ?? null;
}
