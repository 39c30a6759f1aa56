import { useContext, useLayoutEffect } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { FieldLabelContext } from './FieldLabelContext';

/** The props that bind a field holding `Value` to a form. */
export interface FieldProps<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  /** Other fields to validate when this one changes, for a rule that spans fields. */
  deps?: FieldPath<Input>[];
}

interface Field<Value> {
  value: Value;
  error: string | undefined;
  ref: RefCallBack;
  /** For typed input, which is validated from the first `onBlur` on. */
  onChange: (value: Value) => void;
  onBlur: () => void;
  /** For a picked value, which is validated at once. */
  commitValue: (value: Value) => void;
}

/** Subscribes to one field, so that a keystroke renders only that field. */
export function useField<Input extends FieldValues, Output, Value>({
  control,
  name,
  label,
  deps,
}: FieldProps<Input, Output, Value>): Field<Value> {
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  const registerLabel = useContext(FieldLabelContext);
  useLayoutEffect(() => registerLabel?.(name, label), [registerLabel, name, label]);

  function commitValue(value: Value): void {
    field.onChange(value);
    field.onBlur();
  }

  function changeValue(value: Value): void {
    const { invalid, isTouched } = control.getFieldState(name);
    field.onChange(value);
    // Another field's `deps` can give an untouched field an error, which only a blur revalidates.
    if (invalid && !isTouched) {
      field.onBlur();
    }
  }

  return {
    value: field.value,
    error: fieldState.error?.message,
    ref: field.ref,
    onChange: changeValue,
    onBlur: field.onBlur,
    commitValue,
  };
}
