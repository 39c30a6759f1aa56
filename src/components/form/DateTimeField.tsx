import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { formatDateTime } from '@/utils/formatDate';
import { DateTimePicker } from './DateTimePicker';
import { PickerButton } from './PickerButton';
import { useField, type FieldProps } from './useField';

/** Holds an ISO instant, and shows it in local time. */
export function DateTimeField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output, string>,
): ReactNode {
  const field = useField<Input, Output, string>(props);
  const { clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date: Date): void {
    setIsOpen(false);
    field.commitValue(date.toISOString());
  }

  return (
    <>
      <PickerButton
        ref={field.ref}
        label={props.label}
        valueText={formatDateTime(field.value, clock.getTime())}
        icon={CalendarIcon}
        error={field.error}
        hint={props.hint}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={props.label} onClose={() => setIsOpen(false)}>
        <DateTimePicker initialDate={new Date(field.value)} onConfirm={confirmDate} />
      </Sheet>
    </>
  );
}
