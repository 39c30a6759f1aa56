import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStartOfToday } from '@/contexts/TodayContext';
import { SPACING } from '@/theme';
import { clamp } from '@/utils/clamp';
import { CalendarCell } from './CalendarCell';

const YEAR_COUNT = 20;
const EARLIER_YEAR_COUNT = 14;

interface YearGridProps {
  selectedYear: number;
  onSelect: (year: number) => void;
}

/** The years around the current one, shifted as far as needed to include `selectedYear`. */
export function YearGrid({ selectedYear, onSelect }: YearGridProps): ReactNode {
  const currentYear = new Date(useStartOfToday()).getFullYear();
  const firstYear = clamp(
    currentYear - EARLIER_YEAR_COUNT,
    selectedYear - YEAR_COUNT + 1,
    selectedYear,
  );
  const years = Array.from({ length: YEAR_COUNT }, (_, index) => firstYear + index);

  return (
    <View role="radiogroup" aria-label="Year" style={styles.years}>
      {years.map(year => (
        <CalendarCell
          key={year}
          value={year}
          aria-label={String(year)}
          isSelected={year === selectedYear}
          isCurrent={year === currentYear}
          onPress={() => onSelect(year)}
          style={styles.year}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  years: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  year: { width: '25%' },
});
