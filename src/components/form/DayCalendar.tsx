import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import { useStartOfToday } from '@/contexts/TodayContext';
import { SPACING } from '@/theme';

export const PICKER_LOCALE = 'en-GB';
/** Fits a month of six weeks. */
export const CALENDAR_HEIGHT = 436;
/** The library mounts a button for each year even while its year list is closed, from 1800 on. */
const PAST_YEAR_COUNT = 10;
const FUTURE_YEAR_COUNT = 4;

registerTranslation(PICKER_LOCALE, enGB);

interface DayCalendarProps {
  date: Date | undefined;
  onSelect: (date: Date) => void;
}

export function DayCalendar({ date, onSelect }: DayCalendarProps): ReactNode {
  const currentYear = new Date(useStartOfToday()).getFullYear();
  const shownYear = date?.getFullYear() ?? currentYear;
  const paperTheme = useTheme();
  // The calendar draws its days in `bodySmall`, and fades its month label below 4.5:1 contrast.
  const calendarTheme = useMemo(() => {
    const { colors, fonts } = paperTheme;
    return {
      ...paperTheme,
      colors: { ...colors, onSurfaceVariant: colors.onSurface },
      fonts: { ...fonts, bodySmall: fonts.bodyMedium },
    };
  }, [paperTheme]);

  return (
    <View style={styles.calendar}>
      <ThemeProvider theme={calendarTheme}>
        <Calendar
          mode="single"
          locale={PICKER_LOCALE}
          startWeekOnMonday
          startYear={Math.min(shownYear, currentYear) - PAST_YEAR_COUNT}
          endYear={Math.max(shownYear, currentYear) + FUTURE_YEAR_COUNT}
          date={date}
          onChange={change => change.date && onSelect(change.date)}
        />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven days need the sheet's whole width on a 320 px screen.
  calendar: { height: CALENDAR_HEIGHT, marginHorizontal: -SPACING.lg },
});
