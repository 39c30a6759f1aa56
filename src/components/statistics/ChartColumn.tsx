import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { createThemedStyles, createTint, SPACING } from '@/theme';
import { sumBy } from '@/utils/collections';

export const PLOT_HEIGHT = 160;
/** The space above the top gridline, for the tallest column's value. */
export const PLOT_TOP = SPACING.xl;
const TICK_WIDTH = 44;
const MIN_BAR_HEIGHT = 2;

export interface Column {
  /** The accessible name, with the value. */
  label: string;
  value: string;
  tick: string;
  /** From the bottom up. */
  segments: { color: string; value: number }[];
}

interface ChartColumnProps {
  column: Column;
  axisMax: number;
  isSelected: boolean;
  hasTick: boolean;
  hasValue: boolean;
  onPress: () => void;
}

export function ChartColumn(props: ChartColumnProps): ReactNode {
  const { column, axisMax, isSelected, hasTick, hasValue, onPress } = props;
  const styles = useStyles();
  const segments = column.segments.filter(({ value }) => value > 0);
  const total = sumBy(segments, ({ value }) => value);
  const height = Math.max(MIN_BAR_HEIGHT, (total / axisMax) * PLOT_HEIGHT);

  return (
    <View style={styles.column}>
      <Touchable
        role="radio"
        aria-label={column.label}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.target, isSelected && styles.selected]}
      >
        {hasValue && total > 0 && (
          <AppText variant="smallStrong" maxFontSizeMultiplier={1} numberOfLines={1}>
            {column.value}
          </AppText>
        )}
        <View style={[styles.bar, { height }]}>
          {segments.map(({ color, value }) => (
            <View key={color} style={{ flexGrow: value / total, backgroundColor: color }} />
          ))}
        </View>
      </Touchable>
      {hasTick && (
        <AppText
          aria-hidden
          variant={isSelected ? 'smallStrong' : 'small'}
          color={isSelected ? 'text' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.tick}
        >
          {column.tick}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  target: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    minWidth: 0,
    height: PLOT_TOP + PLOT_HEIGHT,
    borderTopLeftRadius: SPACING.sm,
    borderTopRightRadius: SPACING.sm,
  },
  selected: { backgroundColor: createTint(colors.text, 0.07) },
  bar: {
    flexDirection: 'column-reverse',
    gap: 1,
    width: '60%',
    maxWidth: 72,
    overflow: 'hidden',
    borderTopLeftRadius: SPACING.xs,
    borderTopRightRadius: SPACING.xs,
  },
  tick: { width: TICK_WIDTH, pointerEvents: 'none' },
}));
