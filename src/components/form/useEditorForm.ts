import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type EditorForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  schema: z.ZodType<Output, Input>;
};

/** For `setValue` on the user's behalf: the change counts as an edit, and clears a stale error. */
export const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true } as const;

/** Returns a form whose fields show their errors once touched. `initialInput` is read once. */
export function useEditorForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  initialInput: NoInfer<Input>,
): EditorForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialInput as DefaultValues<Input>,
    mode: 'onTouched',
  });
  // `form` keeps its identity and replaces its `formState`, so a copy of it would go stale.
  return Object.assign(form, { schema });
}
