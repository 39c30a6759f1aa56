import { useDatabase } from '@/contexts/DatabaseContext';
import { useToast } from '@/contexts/ToastContext';
import { updateRecord } from '@/database/records/writeRecords';
import type { FieldsOf, RecordType } from '@/domain/records/recordTypes';
import { useHaptics } from '@/hooks/useHaptics';
import { useRunAction } from '@/hooks/useRunAction';

type FieldChange<Fields> = <Field extends keyof Fields>(
  record: Fields & { id: string },
  field: Field,
  value: Fields[Field],
  message: string,
) => void;

/** Returns a function that writes one field of a record, and shows `message` with Undo. */
export function useUndoableChange<Type extends RecordType>(
  type: Type,
): FieldChange<FieldsOf<Type>> {
  const database = useDatabase();
  const { showToast } = useToast();
  const { playFeedback } = useHaptics();
  const runAction = useRunAction();

  return (record, field, value, message) => {
    function writeValue(fieldValue: typeof value): Promise<unknown> {
      const changes: Partial<FieldsOf<Type>> = {};
      changes[field] = fieldValue;
      return updateRecord(database, type, record.id, changes);
    }

    runAction(async () => {
      await writeValue(value);
      playFeedback('success');
      const undoChange = (): void => runAction(() => writeValue(record[field]));
      showToast({ message, action: { label: 'Undo', onPress: undoChange } });
    });
  };
}
