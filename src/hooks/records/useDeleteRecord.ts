import { useDatabase } from '@/contexts/DatabaseContext';
import { useDialog } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { useUpgrade } from '@/contexts/UpgradeContext';
import { deleteRecord, undeleteRecord } from '@/database/records/writeRecords';
import type { RecordType } from '@/domain/records/recordTypes';
import { useHaptics } from '@/hooks/useHaptics';
import { useRunAction } from '@/hooks/useRunAction';

export interface DeleteRequest {
  type: RecordType;
  id: string;
  /** The record's name as the user knows it. */
  name: string;
  /** What the delete changes, for the confirmation. */
  message?: string;
  /** Skips the confirmation, where the caller has asked its own question. */
  isConfirmed?: boolean;
  /** Replaces the plain `deleteRecord`. */
  remove?: () => Promise<void>;
}

/** Returns a function that confirms, deletes and offers Undo. It resolves to false on cancel. */
export function useDeleteRecord(): (request: DeleteRequest) => Promise<boolean> {
  const database = useDatabase();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const { runWithinLimit } = useUpgrade();
  const { playFeedback } = useHaptics();
  const runAction = useRunAction();

  return async ({ type, id, name, message, isConfirmed = false, remove }) => {
    const title = `Delete “${name}”?`;
    const options = { title, message, confirmLabel: 'Delete', isDestructive: true };
    if (!isConfirmed && !(await confirm(options))) {
      return false;
    }
    await (remove ? remove() : deleteRecord(database, type, id));
    playFeedback('success');

    const undoDelete = (): void =>
      runAction(() => runWithinLimit(() => undeleteRecord(database, type, id)));
    showToast({ message: `Deleted “${name}”`, action: { label: 'Undo', onPress: undoDelete } });
    return true;
  };
}
