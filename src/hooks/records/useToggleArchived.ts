import type { Printer } from '@/domain/records/printer';
import type { Spool } from '@/domain/records/spool';
import { useUndoableChange } from './useUndoableChange';

/** Returns a function that archives or unarchives `record`, which the user knows as `name`. */
export function useToggleArchived(
  type: 'spool' | 'printer',
): (record: Spool | Printer, name: string) => void {
  const changeField = useUndoableChange(type);

  return (record, name) =>
    changeField(
      record,
      'archived',
      !record.archived,
      `${record.archived ? 'Unarchived' : 'Archived'} “${name}”`,
    );
}
