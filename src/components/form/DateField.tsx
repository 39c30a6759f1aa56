import { addDays } from 'date-fns/addDays';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FilterChip } from '@/components/common/FilterChip';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/contexts/ServicesContext';
import { formatFullDate, toCalendarDate, toLocalDate } from '@/utils/formatDate';
import { DayCalendar } from './DayCalendar';
import { PickerButton } from './PickerButton';
import { useField, type FieldProps } from './useField';

const QUICK_DAYS = [
  { label: 'Yesterday', dayOffset: -1 },
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
];

interface DateFieldProps<Input extends FieldValues, Output> extends FieldProps<
  Input,
  Output,
  string | null
> {
  isClearable?: boolean;
}

/** Holds a `YYYY-MM-DD` calendar date, or null. */
export function DateField<Input extends FieldValues, Output>(
  props: DateFieldProps<Input, Output>,
): ReactNode {
  const { label, hint, isClearable = false } = props;
  const { ref, ...field } = useField<Input, Output, string | null>(props);
  const { clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: Date | null): void {
    setIsOpen(false);
    field.commitValue(date && toCalendarDate(date));
  }

  return (
    <>
      <PickerButton
        ref={ref}
        label={label}
        valueText={field.value && formatFullDate(field.value)}
        icon={CalendarIcon}
        error={field.error}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <ChipGroup>
          {QUICK_DAYS.map(day => (
            <FilterChip
              key={day.label}
              label={day.label}
              onPress={() => selectDate(addDays(clock.getTime(), day.dayOffset))}
            />
          ))}
          {isClearable && field.value !== null && (
            <FilterChip label="Clear" icon={X} onPress={() => selectDate(null)} />
          )}
        </ChipGroup>
        <DayCalendar
          date={field.value === null ? undefined : toLocalDate(field.value)}
          onSelect={selectDate}
        />
      </Sheet>
    </>
  );
}
