import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { setYear } from 'date-fns/setYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useStartOfToday } from '@/contexts/TodayContext';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme';
import { MonthGrid } from './MonthGrid';
import { YearGrid } from './YearGrid';

/** Fits the header, the weekdays and a month of six weeks, so that the sheet keeps its height. */
export const CALENDAR_HEIGHT = 8 * MIN_TARGET_SIZE;
/** Seven touch targets, which on a 320 px screen reach into the sheet's padding. */
const MIN_WIDTH = 7 * MIN_TARGET_SIZE + SPACING.xs;

interface DayCalendarProps {
  date: Date | undefined;
  onSelect: (date: Date) => void;
}

/** Opens on the month of `date`, or on the current month. */
export function DayCalendar({ date, onSelect }: DayCalendarProps): ReactNode {
  const todayMs = useStartOfToday();
  const [month, setMonth] = useState(() => startOfMonth(date ?? todayMs));
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const monthName = format(month, 'MMMM yyyy');

  function selectYear(year: number): void {
    setMonth(setYear(month, year));
    setIsChoosingYear(false);
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${monthName}, change year`}
          aria-expanded={isChoosingYear}
          onPress={() => setIsChoosingYear(!isChoosingYear)}
          style={styles.monthButton}
        >
          <AppText variant="heading" maxFontSizeMultiplier={1.3} aria-live="polite">
            {monthName}
          </AppText>
          <Icon icon={isChoosingYear ? ChevronUp : ChevronDown} />
        </Touchable>
        {!isChoosingYear && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Previous month"
              onPress={() => setMonth(addMonths(month, -1))}
            />
            <IconButton
              icon={ChevronRight}
              label="Next month"
              onPress={() => setMonth(addMonths(month, 1))}
            />
          </>
        )}
      </View>
      {isChoosingYear ? (
        <YearGrid selectedYear={month.getFullYear()} onSelect={selectYear} />
      ) : (
        <MonthGrid month={month} selectedDate={date} onSelect={onSelect} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center', width: '100%', minWidth: MIN_WIDTH, minHeight: CALENDAR_HEIGHT },
  header: { flexDirection: 'row' },
  monthButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: 'auto',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
