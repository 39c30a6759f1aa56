import type { ReactNode } from 'react';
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
    <Touchable
      role="radio"
      aria-label={`${label}: ${value}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { minWidth: isWide ? '23.5%' : '48%' }, isSelected && styles.selected]}
    >
      <AppText variant="caption" color={isSelected ? 'accent' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText variant="title">{value}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: createTint(colors.accent, 0.08) },
}));
