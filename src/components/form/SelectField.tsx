import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { PickerSheet, type PickerOption } from '@/components/common/PickerSheet';
import { PickerButton } from './PickerButton';
import { useField, type FieldProps } from './useField';

interface SelectFieldProps<Input extends FieldValues, Output> extends FieldProps<
  Input,
  Output,
  string | null
> {
  /** Undefined while loading. */
  options: readonly PickerOption[] | undefined;
}

export function SelectField<Input extends FieldValues, Output>(
  props: SelectFieldProps<Input, Output>,
): ReactNode {
  const { label, hint, options } = props;
  const { ref, ...field } = useField<Input, Output, string | null>(props);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options?.find(option => option.value === field.value);

  return (
    <>
      <PickerButton
        ref={ref}
        label={label}
        valueText={selectedOption?.label ?? null}
        placeholder="Choose"
        leading={selectedOption?.renderLeading?.()}
        error={field.error}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        title={label}
        options={options}
        selectedValue={field.value}
        onSelect={field.commitValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
