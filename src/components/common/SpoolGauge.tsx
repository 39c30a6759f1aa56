import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { SpoolLabel } from '@/domain/records/spool';
import { getColorHexes } from '@/domain/spools/spoolLabel';
import { isLowContrast, useTheme } from '@/theme';
import { clamp } from '@/utils/clamp';

/** Radii in a view box of 100 units, centred on the origin. */
const FLANGE_RADIUS = 49;
const FULL_RADIUS = 44;
const CORE_RADIUS = 20;
const HOLE_RADIUS = 11;
/** Keeps the colour of a nearly empty or empty spool recognisable. */
const MIN_WINDING_WIDTH = 6;
const WINDING_LINE_RADII = [26, 32, 38];

function buildCirclePath(radius: number): string {
  const halfCircle = `A${radius} ${radius} 0 0 1`;
  return `M${radius} 0${halfCircle} ${-radius} 0${halfCircle} ${radius} 0`;
}

interface SpoolGaugeProps {
  spool: Pick<SpoolLabel, 'colorHex' | 'extraColorHexes'>;
  /** The stock divided by the net weight. */
  remainingRatio?: number;
  size?: number;
}

/** A spool from the side. The area of its winding is proportional to the stock. */
export function SpoolGauge({ spool, remainingRatio = 1, size = 48 }: SpoolGaugeProps): ReactNode {
  const { colors, isDark } = useTheme();
  const colorHexes = getColorHexes(spool);
  const ratio = clamp(remainingRatio, 0, 1);
  const outerRadius = Math.max(
    CORE_RADIUS + MIN_WINDING_WIDTH,
    Math.sqrt(CORE_RADIUS ** 2 + ratio * (FULL_RADIUS ** 2 - CORE_RADIUS ** 2)),
  );
  const middleRadius = (CORE_RADIUS + outerRadius) / 2;
  const circumference = 2 * Math.PI * middleRadius;
  const hasFaintColor = colorHexes.some(colorHex => isLowContrast(colorHex, isDark));
  const flangeColor = hasFaintColor ? colors.filamentBackdrop : colors.elevated;
  const windingLineRadii = WINDING_LINE_RADII.filter(radius => radius < outerRadius - 2);

  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100" fill="none">
      <Circle
        r={FLANGE_RADIUS}
        fill={flangeColor}
        stroke={hasFaintColor ? flangeColor : colors.border}
        strokeWidth={2}
      />
      {colorHexes.map((colorHex, index) => (
        <Circle
          key={index}
          r={middleRadius}
          stroke={colorHex}
          strokeWidth={outerRadius - CORE_RADIUS}
          // Each colour covers the ones before it, except for one more segment.
          strokeDasharray={
            index === 0
              ? undefined
              : [circumference * (1 - index / colorHexes.length), circumference]
          }
        />
      ))}
      <Path d={windingLineRadii.map(buildCirclePath).join('')} stroke="#00000026" strokeWidth={1} />
      <Circle r={HOLE_RADIUS} fill={colors.surface} />
    </Svg>
  );
}
