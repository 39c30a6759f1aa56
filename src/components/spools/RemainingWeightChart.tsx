import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import type { SpoolWithStock } from '@/domain/records/spool';
import type { WeightPoint } from '@/domain/spools/spoolHistory';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { SPACING, TYPOGRAPHY, useTheme } from '@/theme';
import { formatDate, formatDateTime, toCalendarDate } from '@/utils/formatDate';
import { formatGrams, formatWeight } from '@/utils/formatNumber';

const CHART_HEIGHT = 160;
const Y_LABEL_WIDTH = 44;
/** The share of the time axis before the first entry, which shows the starting weight. */
const LEAD_IN_RATIO = 0.06;

interface RemainingWeightChartProps {
  spool: SpoolWithStock;
  /** Oldest first, and not empty. */
  points: readonly WeightPoint[];
}

/** Returns two vertices for each point, so that the line holds its level and then drops. */
function buildStepVertices(
  spool: SpoolWithStock,
  points: readonly WeightPoint[],
  nowMs: number,
): { timeMs: number; grams: number }[] {
  const times = points.map(point => Date.parse(point.at));
  const endMs = Math.max(nowMs, ...times) + 1;
  const firstMs = times[0] ?? nowMs;
  const startMs = firstMs - (endMs - firstMs) * LEAD_IN_RATIO;
  const levels = [
    spool.initialWeightG,
    ...points.slice(0, -1).map(point => point.remainingG),
    spool.remainingG,
  ];
  return levels.flatMap((grams, index) => [
    { timeMs: times[index - 1] ?? startMs, grams },
    { timeMs: times[index] ?? endMs, grams },
  ]);
}

export function RemainingWeightChart({ spool, points }: RemainingWeightChartProps): ReactNode {
  const { colors, fills, fontFamily } = useTheme();
  const nowMs = useCurrentTime(null);
  const [width, setWidth] = useState(0);
  const vertices = buildStepVertices(spool, points, nowMs);
  const maxGrams = Math.max(spool.netWeightG, ...vertices.map(vertex => vertex.grams));
  const firstAt = points[0]?.at ?? nowMs;
  const startsToday = toCalendarDate(firstAt) === toCalendarDate(nowMs);
  const summary = `Remaining weight, from ${formatGrams(spool.initialWeightG)} to ${formatGrams(spool.remainingG)}`;

  return (
    <Card style={styles.card}>
      <View style={styles.chart} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <LineChart
            data={vertices}
            xKey="timeMs"
            yKey="grams"
            width={width}
            height={CHART_HEIGHT}
            curve="linear"
            area
            showDots={false}
            showHorizontalGridLines
            labelStrategy="hide"
            legend={false}
            yDomain={[0, maxGrams]}
            yAxisLabelWidth={Y_LABEL_WIDTH}
            formatYLabel={formatWeight}
            referenceLines={[
              { y: spool.lowThresholdG, color: fills.warning, strokeDasharray: [4, 4] },
            ]}
            accessibilityLabel={summary}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              grid: colors.border,
              axis: colors.border,
              mutedText: colors.textSecondary,
              series: [fills.accent],
              typography: { fontFamily, axisLabelSize: TYPOGRAPHY.small.fontSize },
            }}
          />
        )}
      </View>
      <View style={styles.dates}>
        <AppText variant="small" color="textSecondary">
          {startsToday ? formatDateTime(firstAt, nowMs) : formatDate(firstAt, nowMs)}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {startsToday ? 'Now' : 'Today'}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  chart: { height: CHART_HEIGHT },
  dates: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: Y_LABEL_WIDTH + SPACING.lg,
    paddingRight: SPACING.md,
  },
});
