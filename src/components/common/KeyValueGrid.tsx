import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/theme';
import { AppText } from './AppText';

export interface KeyValueEntry {
  label: string;
  /** An entry with a null value is left out. */
  value: string | null;
}

interface KeyValueGridProps {
  entries: readonly KeyValueEntry[];
  columnCount?: number;
}

export function KeyValueGrid({ entries, columnCount = 3 }: KeyValueGridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const scaledColumnCount = Math.max(1, Math.round(columnCount / Math.max(1, fontScale)));
  // A minimum, so that a long amount widens its cell and stays on one line.
  const cellSize = { minWidth: `${99.9 / scaledColumnCount}%` } as const;

  return (
    <View style={styles.grid}>
      {entries
        .filter(entry => entry.value !== null)
        .map(({ label, value }) => (
          <View key={label} accessible style={[styles.cell, cellSize]}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { maxWidth: '100%', paddingRight: SPACING.xs },
});
