import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { calculateAxisTicks } from '@/domain/statistics/axisScale';
import { createThemedStyles, SPACING, TYPOGRAPHY } from '@/theme';
import { sumBy } from '@/utils/collections';
import { ChartColumn, PLOT_HEIGHT, PLOT_TOP, type Column } from './ChartColumn';

/** The width of a character of `small` text, with its share of the space between labels. */
const CHARACTER_WIDTH = 8;
/** Used until the plot has been measured: its width on the narrowest phone. */
const INITIAL_PLOT_WIDTH = 220;
const LABEL_OFFSET = TYPOGRAPHY.small.lineHeight / 2;

function estimateMaxWidth(labels: string[]): number {
  return Math.max(...labels.map(label => label.length)) * CHARACTER_WIDTH;
}

interface ColumnChartProps {
  label: string;
  columns: Column[];
  selectedIndex: number;
  formatTick: (value: number) => string;
  onPressColumn: (index: number) => void;
}

/** Stacked columns, each of which is a control. Narrow columns get fewer labels. */
export function ColumnChart(props: ColumnChartProps): ReactNode {
  const { label, columns, selectedIndex, formatTick, onPressColumn } = props;
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(INITIAL_PLOT_WIDTH);
  const totals = columns.map(({ segments }) => sumBy(segments, ({ value }) => value));
  const ticks = calculateAxisTicks(Math.max(...totals));
  const columnWidth = plotWidth / columns.length;
  const tickWidth = estimateMaxWidth(columns.map(({ tick }) => tick)) + SPACING.xs;
  const tickInterval = Math.max(1, Math.ceil(tickWidth / columnWidth));
  const hasValues = estimateMaxWidth(columns.map(({ value }) => value)) <= columnWidth;

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {ticks.map(tick => (
          <AppText key={tick} variant="small" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {tick === 0 ? '0' : formatTick(tick)}
          </AppText>
        ))}
      </View>
      <View
        role="radiogroup"
        aria-label={label}
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width || INITIAL_PLOT_WIDTH)}
        style={styles.plot}
      >
        <View style={styles.grid}>
          {ticks.map(tick => (
            <View key={tick} style={styles.gridline} />
          ))}
        </View>
        {columns.map((column, index) => (
          <ChartColumn
            key={index}
            column={column}
            axisMax={Math.max(...ticks)}
            hasValue={hasValues}
            isSelected={index === selectedIndex}
            hasTick={(index - selectedIndex) % tickInterval === 0}
            onPress={() => onPressColumn(index)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  // Each label is centred on its gridline.
  axis: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + 2 * LABEL_OFFSET,
    marginTop: PLOT_TOP - LABEL_OFFSET,
  },
  plot: { flex: 1, flexDirection: 'row' },
  grid: {
    position: 'absolute',
    top: PLOT_TOP,
    right: 0,
    left: 0,
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + 1,
  },
  gridline: { height: 1, backgroundColor: colors.border },
}));
