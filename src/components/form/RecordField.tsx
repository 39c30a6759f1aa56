import { useState, type ComponentType, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { RecordPickerProps } from '@/components/common/RecordPickerProps';
import type { RecordEditorName } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { PickerButton } from './PickerButton';
import { useField, type FieldProps } from './useField';

interface RecordFieldProps<Input extends FieldValues, Output, Item> extends FieldProps<
  Input,
  Output,
  string | null
> {
  picker: ComponentType<RecordPickerProps<Item>>;
  /** The name of the chosen record. */
  valueText: string | undefined;
  isOptional?: boolean;
  /** Lets the user create the record in this editor, over the current one. */
  editorName?: RecordEditorName;
  onSelect?: (item: Item) => void;
  onCreate?: (recordId: string) => void;
}

/** Holds the id of a record, or null. */
export function RecordField<Input extends FieldValues, Output, Item extends { id: string }>(
  props: RecordFieldProps<Input, Output, Item>,
): ReactNode {
  const {
    label,
    hint,
    picker: Picker,
    valueText,
    isOptional = false,
    editorName,
    onSelect,
    onCreate,
  } = props;
  const { ref, ...field } = useField<Input, Output, string | null>(props);
  const { createRecord } = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function selectCreatedRecord(recordId: string): void {
    field.commitValue(recordId);
    onCreate?.(recordId);
  }

  return (
    <>
      <PickerButton
        ref={ref}
        label={label}
        valueText={field.value === null ? null : (valueText ?? null)}
        placeholder={isOptional ? 'None' : 'Choose'}
        error={field.error}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      <Picker
        isOpen={isOpen}
        selectedId={field.value}
        onSelect={item => {
          field.commitValue(item.id);
          onSelect?.(item);
        }}
        onAdd={editorName && (() => createRecord(editorName, selectCreatedRecord))}
        onClear={isOptional ? () => field.commitValue(null) : undefined}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
