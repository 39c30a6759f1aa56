import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useField, type FieldProps } from './useField';

export function SwitchField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output, boolean>,
): ReactNode {
  const field = useField<Input, Output, boolean>(props);
  return (
    <SwitchRow
      label={props.label}
      hint={props.hint}
      value={field.value}
      onValueChange={field.commitValue}
    />
  );
}
