import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps<Input extends FieldValues, Output> extends TextFieldProps<
  Input,
  Output
> {
  /** Shows a keypad without a decimal mark. */
  isInteger?: boolean;
}

export function NumberField<Input extends FieldValues, Output>({
  isInteger = false,
  ...fieldProps
}: NumberFieldProps<Input, Output>): ReactNode {
  return (
    <TextField inputMode={isInteger ? 'numeric' : 'decimal'} selectTextOnFocus {...fieldProps} />
  );
}
