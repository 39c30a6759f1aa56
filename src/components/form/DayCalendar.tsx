import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { setYear } from 'date-fns/setYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useStartOfToday } from '@/contexts/TodayContext';
import { RADIUS, SPACING } from '@/theme';
import { MonthGrid } from './MonthGrid';
import { YearGrid } from './YearGrid';

/** Fits a month of six weeks and the time picker's clock face, so that a sheet keeps its height. */
export const CALENDAR_HEIGHT = 388;
const MONTH_FORMAT = 'MMMM yyyy';

interface DayCalendarProps {
  date: Date | undefined;
  onSelect: (date: Date) => void;
}

/** Opens on the month of `date`, or on the current month. */
export function DayCalendar({ date, onSelect }: DayCalendarProps): ReactNode {
  const todayMs = useStartOfToday();
  const [month, setMonth] = useState(() => startOfMonth(date ?? todayMs));
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const monthButtonRef = useRef<View>(null);
  const monthLabel = format(month, MONTH_FORMAT);

  function showMonth(nextMonth: Date): void {
    setMonth(nextMonth);
    AccessibilityInfo.announceForAccessibility(format(nextMonth, MONTH_FORMAT));
  }

  function selectYear(year: number): void {
    showMonth(setYear(month, year));
    setIsChoosingYear(false);
    monthButtonRef.current?.focus();
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Touchable
          ref={monthButtonRef}
          aria-label={`${monthLabel}, change year`}
          aria-expanded={isChoosingYear}
          onPress={() => setIsChoosingYear(!isChoosingYear)}
          style={styles.monthButton}
        >
          <AppText variant="heading" maxFontSizeMultiplier={1.3}>
            {monthLabel}
          </AppText>
          <Icon icon={isChoosingYear ? ChevronUp : ChevronDown} />
        </Touchable>
        {!isChoosingYear && (
          <>
            <IconButton
              icon={ChevronLeft}
              label="Previous month"
              onPress={() => showMonth(addMonths(month, -1))}
            />
            <IconButton
              icon={ChevronRight}
              label="Next month"
              onPress={() => showMonth(addMonths(month, 1))}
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
  calendar: { minHeight: CALENDAR_HEIGHT },
  header: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  monthButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: 'auto',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
