import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { AppText } from '@/components/common/AppText';
import { useTheme } from '@/theme';
import { sumBy } from '@/utils/collections';

const SIZE = 104;
const STROKE_WIDTH = 10;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 3;
const MIN_ARC_LENGTH = 1;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

export interface RingSegment {
  count: number;
  color: string;
}

interface SuccessRingProps {
  segments: readonly RingSegment[];
  label: string;
}

function sumCounts(segments: readonly RingSegment[]): number {
  return sumBy(segments, ({ count }) => count);
}

export function SuccessRing({ segments, label }: SuccessRingProps): ReactNode {
  const { colors } = useTheme();
  const visibleSegments = segments.filter(({ count }) => count > 0);
  const lengthPerCount = CIRCUMFERENCE / sumCounts(visibleSegments);
  const gapLength = visibleSegments.length > 1 ? GAP_LENGTH : 0;

  return (
    <View style={styles.ring}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {visibleSegments.length === 0 && <Circle {...CIRCLE} stroke={colors.elevated} />}
        <G transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}>
          {visibleSegments.map(({ count, color }, index) => (
            <Circle
              key={color}
              {...CIRCLE}
              stroke={color}
              strokeDasharray={[
                Math.max(MIN_ARC_LENGTH, count * lengthPerCount - gapLength),
                CIRCUMFERENCE,
              ]}
              strokeDashoffset={-sumCounts(visibleSegments.slice(0, index)) * lengthPerCount}
            />
          ))}
        </G>
      </Svg>
      <AppText variant="title" maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
