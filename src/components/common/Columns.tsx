import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsWideLayout } from '@/theme';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two columns of a full-width screen: side by side in the wide layout, stacked on a phone. */
export function Columns({ first, second }: ColumnsProps): ReactNode {
  const isWide = useIsWideLayout();
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <View style={isWide ? styles.row : styles.column}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  column: { gap: SPACING.md },
  wideColumn: { flex: 1 },
});
