import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useStartOfToday } from '@/contexts/TodayContext';
import { SPACING } from '@/theme';
import { CalendarButton } from './CalendarButton';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** Slightly less than a seventh, so that rounding cannot wrap a week's last day. */
const DAY_WIDTH_PERCENT = 14.28;

interface MonthGridProps {
  /** The start of the month. */
  month: Date;
  selectedDate: Date | undefined;
  onSelect: (date: Date) => void;
}

export function MonthGrid({ month, selectedDate, onSelect }: MonthGridProps): ReactNode {
  const todayMs = useStartOfToday();
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) });
  const firstColumnIndex = getISODay(month) - 1;

  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_NAMES.map(name => (
          <AppText
            key={name}
            variant="small"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.day}
          >
            {name}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.days}>
        <View style={{ width: `${firstColumnIndex * DAY_WIDTH_PERCENT}%` }} />
        {days.map(day => (
          <CalendarButton
            key={day.getDate()}
            value={day.getDate()}
            aria-label={format(day, 'EEEE d MMMM yyyy')}
            isSelected={selectedDate !== undefined && isSameDay(day, selectedDate)}
            isCurrent={isSameDay(day, todayMs)}
            onPress={() => onSelect(day)}
            style={styles.day}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.md },
  days: { flexDirection: 'row', flexWrap: 'wrap' },
  day: { width: `${DAY_WIDTH_PERCENT}%` },
});
