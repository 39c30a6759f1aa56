import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePane } from '@/contexts/PaneContext';
import { createThemedStyles, createTint, RADIUS, SPACING } from '@/theme';
import { RowDivider } from './RowDivider';

interface CardListCellProps {
  isFirst: boolean;
  isLast: boolean;
  recordId: string;
  children: ReactNode;
}

/** One row's slice of a card's border, so that recycled rows together look like one card. */
export function CardListCell({
  isFirst,
  isLast,
  recordId,
  children,
}: CardListCellProps): ReactNode {
  const styles = useStyles();
  // Read here, because a list that renders again measures every row again.
  const isSelected = usePane().selectedRecordId === recordId;

  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selected]} />}
      {!isFirst && <RowDivider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  selected: { backgroundColor: createTint(colors.accent, 0.07) },
}));
