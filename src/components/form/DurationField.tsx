import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { FieldMessage } from './FieldMessage';
import { FormRow } from './FormRow';
import { InputBox } from './InputBox';
import type { DurationInput } from './inputSchemas';
import { useField, type FieldProps } from './useField';

interface DurationFieldProps<Input extends FieldValues, Output> extends FieldProps<
  Input,
  Output,
  DurationInput
> {
  autoFocus?: boolean;
}

/** Two inputs, named "`label`, hours" and "`label`, minutes". */
export function DurationField<Input extends FieldValues, Output>(
  props: DurationFieldProps<Input, Output>,
): ReactNode {
  const { label, hint, autoFocus } = props;
  const { ref, ...field } = useField<Input, Output, DurationInput>(props);
  const sharedProps = {
    isInvalid: field.error !== undefined,

    selectTextOnFocus: true,
  };

  return (
    <View>
      <FormRow minFieldWidth={100}>
        <InputBox
          ref={ref}
          label={label}
          aria-label={`${label}, hours`}
          unit="h"
          inputMode="decimal"
          autoFocus={autoFocus}
          value={field.value.hours}
          onChangeText={hours => field.onChange({ ...field.value, hours })}
          // Blank hours are no error while the user is on the way to the minutes.
          onBlur={field.value.hours === '' ? undefined : field.onBlur}
          {...sharedProps}
        />
        <InputBox
          label="Minutes"
          aria-label={`${label}, minutes`}
          unit="min"
          inputMode="numeric"
          value={field.value.minutes}
          onChangeText={minutes => field.onChange({ ...field.value, minutes })}
          onBlur={field.onBlur}
          {...sharedProps}
        />
      </FormRow>
      <FieldMessage error={field.error} hint={hint} />
    </View>
  );
}
