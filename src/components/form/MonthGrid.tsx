import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useStartOfToday } from '@/contexts/TodayContext';
import { MIN_TARGET_SIZE, SPACING } from '@/theme';
import { CalendarCell } from './CalendarCell';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** Slightly less than a seventh, so that rounding cannot wrap a week's last day. */
const DAY_WIDTH_PERCENT = 14.28;
/** Seven touch targets, which on a 320 px screen reach into the sheet's padding. */
const MIN_GRID_WIDTH = 7 * MIN_TARGET_SIZE + 1;

function describeDay(day: Date, todayMs: number): string {
  const fullDate = format(day, 'EEEE d MMMM yyyy');
  return isSameDay(day, todayMs) ? `${fullDate}, today` : fullDate;
}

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
    <View style={styles.grid}>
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
          <CalendarCell
            key={day.getDate()}
            value={day.getDate()}
            aria-label={describeDay(day, todayMs)}
            isSelected={selectedDate !== undefined && isSameDay(day, selectedDate)}
            isCurrent={isSameDay(day, todayMs)}
            onPress={() => onSelect(day)}
            style={styles.day}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', width: '100%', minWidth: MIN_GRID_WIDTH },
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.md },
  days: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs },
  day: { width: `${DAY_WIDTH_PERCENT}%` },
});
