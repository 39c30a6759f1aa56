import { useContext, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { AppTextInput, type AppTextInputProps } from '@/components/common/AppTextInput';
import { SubmitFormContext } from './SubmitFormContext';
import { useFieldStyles } from './useFieldStyles';
import { useSelectOnFocus } from './useSelectOnFocus';

export interface InputBoxProps extends Omit<AppTextInputProps, 'ref' | 'onFocus' | 'onBlur'> {
  ref?: Ref<{ focus: () => void }>;
  label: string;
  /** Keeps `label` as the accessible name only, where the row around the box explains it. */
  isLabelHidden?: boolean;
  prefix?: string;
  unit?: string;
  isInvalid?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
}

/** A filled, labelled text input that is not bound to a form. */
export function InputBox({
  ref,
  label,
  isLabelHidden = false,
  prefix,
  unit,
  isInvalid = false,
  selectTextOnFocus = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const fieldStyles = useFieldStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const selectOnFocus = useSelectOnFocus(selectTextOnFocus);
  const submitForm = useContext(SubmitFormContext);
  const submitsOnEnter = submitForm !== null && !inputProps.multiline;
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[fieldStyles.box, isFocused && fieldStyles.focused, isInvalid && fieldStyles.invalid]}
    >
      {!isLabelHidden && (
        <AppText variant="small" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={fieldStyles.valueRow}>
        {prefix !== undefined && <AppText color="textSecondary">{prefix}</AppText>}
        <AppTextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={unit ?? prefix}
          autoComplete="off"
          onFocus={() => {
            setIsFocused(true);
            selectOnFocus.selectText(inputProps.value ?? '');
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[inputProps.multiline ? styles.multiline : styles.singleLine, style]}
          {...(submitsOnEnter && { onSubmitEditing: submitForm, submitBehavior: 'submit' })}
          {...selectOnFocus.inputProps}
          {...inputProps}
        />
        {unit !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {unit}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  singleLine: { minHeight: 22 },
  multiline: { minHeight: 66, paddingTop: 2, verticalAlign: 'top' },
});
