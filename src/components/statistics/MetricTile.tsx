import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles, createTint, RADIUS, SPACING, useIsWideLayout } from '@/theme';

interface MetricTileProps {
  label: string;
  value: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A period's total, which also selects the figure that the chart shows. */
export function MetricTile({ label, value, isSelected, onPress }: MetricTileProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWideLayout();

  return (
    <View style={[styles.cell, { minWidth: isWide ? '25%' : '50%' }]}>
      <Touchable
        role="radio"
        aria-label={`${label}: ${value}`}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.tile, isSelected && styles.selected]}
      >
        <AppText variant="caption" color={isSelected ? 'accent' : 'textSecondary'}>
          {label}
        </AppText>
        <AppText variant="title">{value}</AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Padding in place of a gap, so that the cells fill a line exactly and stay equal.
  cell: { flexGrow: 1, maxWidth: '100%', padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: createTint(colors.accent, 0.08) },
}));
