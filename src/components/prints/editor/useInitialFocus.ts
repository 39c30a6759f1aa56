import { useEffect, useEffectEvent } from 'react';
import type { FieldPath } from 'react-hook-form';
import type { PrintForm, PrintInput } from './printForm';

/** Focuses the first required field that is empty, after "Start print". */
export function useInitialFocus(form: PrintForm): void {
  const focusFirstInvalidField = useEffectEvent(() => {
    const input = form.getValues();
    const path = input.todoId && form.schema.safeParse(input).error?.issues[0]?.path;
    if (path) {
      form.setFocus(path.join('.') as FieldPath<PrintInput>);
    }
  });
  useEffect(() => focusFirstInvalidField(), []);
}
