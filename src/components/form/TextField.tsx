import { useRef, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FieldMessage } from './FieldMessage';
import { InputBox, type InputBoxProps } from './InputBox';
import { SuggestionChips } from './SuggestionChips';
import { useField, type FieldProps } from './useField';

export interface TextFieldProps<Input extends FieldValues, Output>
  extends
    FieldProps<Input, Output, string>,
    Omit<InputBoxProps, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'isInvalid'> {
  /** Earlier entries. Those that match the text are offered under the field. */
  suggestions?: readonly string[];
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  deps,
  suggestions,
  ...inputProps
}: TextFieldProps<Input, Output>): ReactNode {
  const { ref, ...field } = useField<Input, Output, string>({ control, name, label, deps });
  const isAutoFocused = useRef(inputProps.autoFocus === true);

  /** Leaving a blank field that the app focused does not count as touching it. */
  function handleBlur(): void {
    if (!isAutoFocused.current || field.value !== '') {
      field.onBlur();
    }
    isAutoFocused.current = false;
  }

  return (
    <View>
      <InputBox
        ref={ref}
        label={label}
        value={field.value}
        isInvalid={field.error !== undefined}
        onChangeText={field.onChange}
        onBlur={handleBlur}
        {...inputProps}
      />
      <FieldMessage error={field.error} hint={hint} />
      {suggestions && (
        <SuggestionChips
          suggestions={suggestions}
          text={field.value}
          onSelect={field.commitValue}
        />
      )}
    </View>
  );
}
