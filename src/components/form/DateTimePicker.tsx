import { set } from 'date-fns/set';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { enGB, registerTranslation, TimePicker } from 'react-native-paper-dates';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FilterChip } from '@/components/common/FilterChip';
import { formatFullDate, formatTime } from '@/utils/formatDate';
import { CALENDAR_HEIGHT, DayCalendar } from './DayCalendar';

const PICKER_LOCALE = 'en-GB';

registerTranslation(PICKER_LOCALE, enGB);

interface DateTimePickerProps {
  initialDate: Date;
  onConfirm: (date: Date) => void;
}

/** A calendar, then the time. */
export function DateTimePicker({ initialDate, onConfirm }: DateTimePickerProps): ReactNode {
  const { width, height } = useWindowDimensions();
  // In landscape the library puts the clock face beside the digits, which is wider than a sheet.
  const hasClockFace = width <= height;
  const [date, setDate] = useState(initialDate);
  const [step, setStep] = useState<'day' | 'hours' | 'minutes'>('day');

  function selectDay(day: Date): void {
    setDate(
      set(day, { hours: date.getHours(), minutes: date.getMinutes(), seconds: 0, milliseconds: 0 }),
    );
    setStep('hours');
  }

  return (
    <>
      <ChipGroup role="radiogroup" aria-label="Part to change">
        <FilterChip
          role="radio"
          icon={CalendarIcon}
          label={formatFullDate(date)}
          isSelected={step === 'day'}
          onPress={() => setStep('day')}
        />
        <FilterChip
          role="radio"
          icon={Clock}
          label={formatTime(date)}
          isSelected={step !== 'day'}
          onPress={() => setStep('hours')}
        />
      </ChipGroup>
      {step === 'day' ? (
        <DayCalendar date={date} onSelect={selectDay} />
      ) : (
        <View style={[styles.time, hasClockFace && styles.clockFace]}>
          <TimePicker
            locale={PICKER_LOCALE}
            use24HourClock
            inputType={hasClockFace ? 'picker' : 'keyboard'}
            focused={step}
            hours={date.getHours()}
            minutes={date.getMinutes()}
            onFocusInput={setStep}
            onChange={({ hours, minutes, focused }) => {
              // The clock face reports midnight as 24.
              setDate(set(date, { hours: hours % 24, minutes }));
              setStep(focused ?? step);
            }}
          />
        </View>
      )}
      <Button label="Done" onPress={() => onConfirm(date)} />
    </>
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'center', justifyContent: 'center' },
  clockFace: { minHeight: CALENDAR_HEIGHT },
});
