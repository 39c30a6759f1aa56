import type { ReactNode } from 'react';
import { formatDurationInput } from '@/components/form/inputSchemas';
import { AS_USER_EDIT, type EditorForm } from '@/components/form/useEditorForm';
import { SlicerFileImport } from '@/components/slicer/SlicerFileImport';
import type { TodoFields } from '@/domain/records/todo';
import type { SlicerFill } from '@/domain/slicer/buildSlicerFill';
import { formatNumberInput } from '@/utils/formatNumber';
import type { TodoFormInput } from './todoFormSchema';

interface TodoSlicerImportProps {
  form: EditorForm<TodoFormInput, TodoFields>;
}

/** Takes the file's plate as one piece. It keeps a typed title, and whatever the file omits. */
export function TodoSlicerImport({ form }: TodoSlicerImportProps): ReactNode {
  function applyFill({ name, totalGrams, durationMin, usages }: SlicerFill): void {
    const spool = usages.find(usage => usage.spool !== null)?.spool;
    if (form.getValues('title').trim() === '') {
      form.setValue('title', name, AS_USER_EDIT);
    }
    if (totalGrams !== null) {
      form.setValue('estimatedWeightG', formatNumberInput(totalGrams), AS_USER_EDIT);
    }
    if (durationMin !== null) {
      form.setValue('estimatedDurationMin', formatDurationInput(durationMin), AS_USER_EDIT);
    }
    if (spool) {
      form.setValue('spoolId', spool.id, AS_USER_EDIT);
    }
  }

  function getSelectedSpoolIds(): string[] {
    const spoolId = form.getValues('spoolId');
    return spoolId === null ? [] : [spoolId];
  }

  return <SlicerFileImport onFill={applyFill} getSelectedSpoolIds={getSelectedSpoolIds} />;
}
