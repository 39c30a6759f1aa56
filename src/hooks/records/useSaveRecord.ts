import type { SaveHandler } from '@/components/form/useEditorSave';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useUpgrade } from '@/contexts/UpgradeContext';
import { createRecord, updateRecord } from '@/database/records/writeRecords';
import type { FieldsOf, RecordType } from '@/domain/records/recordTypes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Returns an editor's `onSave`, which updates record `id` or, without one, creates a record. */
export function useSaveRecord<Type extends RecordType>(
  type: Type,
  id: string | undefined,
): SaveHandler<FieldsOf<Type>> {
  const database = useDatabase();
  const { runWithinLimit } = useUpgrade();
  const { completeEditor } = useAppNavigation();

  return async (values, changedValues) => {
    const record =
      id === undefined
        ? await runWithinLimit(() => createRecord(database, type, values))
        : await updateRecord(database, type, id, changedValues);
    if (record === null) {
      return false;
    }
    completeEditor(record.id);
    return true;
  };
}
