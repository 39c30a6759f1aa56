import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Sheet } from '@/components/common/Sheet';
import { useStartOfToday } from '@/contexts/TodayContext';
import { formatDateTime } from '@/utils/formatDate';
import { DateTimePicker } from './DateTimePicker';
import { PickerButton } from './PickerButton';
import { useField, type FieldProps } from './useField';

/** Holds an ISO instant, and shows it in local time. */
export function DateTimeField<Input extends FieldValues, Output>(
  props: FieldProps<Input, Output, string>,
): ReactNode {
  const { ref, ...field } = useField<Input, Output, string>(props);
  const todayMs = useStartOfToday();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDate(date: Date): void {
    setIsOpen(false);
    field.commitValue(date.toISOString());
  }

  return (
    <>
      <PickerButton
        ref={ref}
        label={props.label}
        valueText={formatDateTime(field.value, todayMs)}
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
