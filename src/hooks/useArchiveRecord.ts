import { useDatabase } from '@/contexts/DatabaseContext';
import { useToast } from '@/contexts/ToastContext';
import { updateRecord } from '@/database/records/writeRecords';
import { useRunAction } from './useRunAction';

interface ArchiveRequest {
  type: 'spool' | 'printer';
  id: string;
  name: string;
  archived: boolean;
}

/** Returns a function that archives or unarchives a record and offers Undo. */
export function useArchiveRecord(): (request: ArchiveRequest) => Promise<void> {
  const database = useDatabase();
  const { showToast } = useToast();
  const runAction = useRunAction();

  return async ({ type, id, name, archived }) => {
    await updateRecord(database, type, id, { archived });
    const undoChange = (): void =>
      runAction(() => updateRecord(database, type, id, { archived: !archived }));
    showToast({
      message: `${archived ? 'Archived' : 'Unarchived'} “${name}”`,
      action: { label: 'Undo', onPress: undoChange },
    });
  };
}
