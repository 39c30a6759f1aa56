import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStartOfToday } from '@/contexts/TodayContext';
import { SPACING } from '@/theme';
import { CalendarButton } from './CalendarButton';

const YEAR_COUNT = 20;
const EARLIER_YEAR_COUNT = 14;

interface YearGridProps {
  selectedYear: number;
  onSelect: (year: number) => void;
}

/** The years around `selectedYear`, most of them earlier ones. */
export function YearGrid({ selectedYear, onSelect }: YearGridProps): ReactNode {
  const currentYear = new Date(useStartOfToday()).getFullYear();
  const firstYear = selectedYear - EARLIER_YEAR_COUNT;
  const years = Array.from({ length: YEAR_COUNT }, (_, index) => firstYear + index);

  return (
    <View role="radiogroup" aria-label="Year" style={styles.years}>
      {years.map(year => (
        <CalendarButton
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
  years: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, padding: SPACING.md },
  year: { width: '25%' },
});
