import { useRef, useState } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import { useHaptics } from '@/hooks/useHaptics';
import { useShortcut } from '@/hooks/useShortcut';
import { pickChangedFields } from './pickChangedFields';
import { useDiscardGuard } from './useDiscardGuard';
import type { EditorForm } from './useEditorForm';

/**
 * Writes the record and closes the editor. Resolves to false if the user backed out of a question
 * instead, and rejects if the write failed.
 */
export type SaveHandler<Output> = (
  values: Output,
  changedValues: Partial<Output>,
) => Promise<boolean | void>;

export type SaveStatus = 'idle' | 'saving' | 'failed';

interface EditorSave {
  status: SaveStatus;
  /** Saves a valid form. On an invalid one, shows every error and focuses the first. */
  submitForm: () => void;
}

export function useEditorSave<Input extends FieldValues, Output extends FieldValues>(
  form: EditorForm<Input, Output>,
  onSave: SaveHandler<Output>,
): EditorSave {
  const { playFeedback } = useHaptics();
  const { isDirty, defaultValues = {} } = useFormState({ control: form.control });
  const [status, setStatus] = useState<SaveStatus>('idle');
  // A ref, because a second tap can arrive before the state is rendered.
  const isSavingRef = useRef(false);

  async function saveValues(values: Output): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setStatus('saving');
    try {
      const isSaved = await onSave(
        values,
        pickChangedFields(values, defaultValues, form.getValues()),
      );
      if (isSaved !== false) {
        playFeedback('success');
      }
      setStatus('idle');
    } catch (error) {
      console.warn('Saving the form failed.', error);
      playFeedback('warning');
      setStatus('failed');
    } finally {
      isSavingRef.current = false;
    }
  }

  // Every input reads this from a context, so a new identity would render them all.
  const submitForm = useLatestCallback((): void => {
    const result = form.schema.safeParse(form.getValues());
    // `handleSubmit` renders every field again, which only their errors need.
    void (result.success ? saveValues(result.data) : form.handleSubmit(saveValues)());
  });
  useShortcut('save', submitForm);
  useDiscardGuard(isDirty, isSavingRef);

  return { status, submitForm };
}
