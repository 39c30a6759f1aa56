import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, useIsWideLayout } from '@/theme';

/** The width of a card on a 320 px phone, which every card holds. */
const CARD_MIN_WIDTH = 288;
/** The width that a row with a picture, two lines and a pill needs. */
export const LIST_MIN_WIDTH = 340;

interface ColumnsProps {
  /** A falsy column is omitted, and the other takes its width. */
  first: ReactNode;
  second: ReactNode;
  /** At normal text size. Columns that would be narrower are stacked. */
  minColumnWidth?: number;
}

/** Two equal columns where the wide layout has room for both, and one column otherwise. */
export function Columns({
  first,
  second,
  minColumnWidth = CARD_MIN_WIDTH,
}: ColumnsProps): ReactNode {
  const isWide = useIsWideLayout();
  const { fontScale } = useWindowDimensions();
  const columnStyle = [
    styles.column,
    isWide && [styles.wideColumn, { flexBasis: minColumnWidth * fontScale }],
  ];

  if (!first && !second) {
    return null;
  }

  return (
    <View style={isWide ? styles.row : styles.column}>
      {first ? <View style={columnStyle}>{first}</View> : null}
      {second ? <View style={columnStyle}>{second}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.md },
  column: { gap: SPACING.md },
  wideColumn: { flexGrow: 1, flexShrink: 1 },
});
