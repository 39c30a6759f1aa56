import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { calculateAxisTicks } from '@/domain/statistics/axisScale';
import { createThemedStyles, SPACING } from '@/theme';
import { sumBy } from '@/utils/collections';
import { ChartColumn, PLOT_HEIGHT, PLOT_TOP, type Column } from './ChartColumn';

const WIDTH_PER_TICK_CHARACTER = 8.5;

interface ColumnChartProps {
  label: string;
  columns: Column[];
  selectedIndex: number;
  formatTick: (value: number) => string;
  onPressColumn: (index: number) => void;
}

/** Stacked columns, each of which is a control. Ticks thin out where the columns are narrow. */
export function ColumnChart(props: ColumnChartProps): ReactNode {
  const { label, columns, selectedIndex, formatTick, onPressColumn } = props;
  const styles = useStyles();
  const [plotWidth, setPlotWidth] = useState(Infinity);
  const totals = columns.map(({ segments }) => sumBy(segments, ({ value }) => value));
  const ticks = calculateAxisTicks(Math.max(...totals));
  const tickWidth = Math.max(...columns.map(({ tick }) => tick.length)) * WIDTH_PER_TICK_CHARACTER;
  const tickInterval = Math.max(1, Math.ceil((tickWidth * columns.length) / plotWidth));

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
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width || Infinity)}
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
            axisMax={ticks[0]}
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
    height: PLOT_HEIGHT + 2 * PLOT_TOP,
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
