import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

export const PICKER_LOCALE = 'en-GB';
export const CALENDAR_HEIGHT = 400;

registerTranslation(PICKER_LOCALE, enGB);

interface DayCalendarProps {
  date: Date | undefined;
  onSelect: (date: Date) => void;
}

export function DayCalendar({ date, onSelect }: DayCalendarProps): ReactNode {
  return (
    <View style={styles.calendar}>
      <Calendar
        mode="single"
        locale={PICKER_LOCALE}
        startWeekOnMonday
        date={date}
        onChange={change => change.date && onSelect(change.date)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ calendar: { height: CALENDAR_HEIGHT } });
