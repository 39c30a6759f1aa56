import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme';

export const STAR_NUMBERS = [1, 2, 3, 4, 5] as const;
const STAR_SIZE = 24;
const STAR_OUTLINE = 'l2.9 6 6.6 1-4.8 4.6 1.2 6.6-5.9-3.1-5.9 3.1 1.2-6.6-4.8-4.6 6.6-1z';

function buildStarsPath(starNumbers: readonly number[]): string {
  return starNumbers.map(number => `M${(number - 0.5) * STAR_SIZE} 2.8${STAR_OUTLINE}`).join('');
}

interface StarRatingProps {
  rating: number;
  /** The height of one star. */
  size?: number;
}

/** A read-only rating, drawn as one SVG because every print row has one. */
export function StarRating({ rating, size = 13 }: StarRatingProps): ReactNode {
  const { colors, fills } = useTheme();

  return (
    <Svg
      role="img"
      aria-label={`${rating} of ${STAR_NUMBERS.length} stars`}
      width={size * STAR_NUMBERS.length}
      height={size}
      viewBox={`0 0 ${STAR_SIZE * STAR_NUMBERS.length} ${STAR_SIZE}`}
      strokeWidth={2.5}
      strokeLinejoin="round"
    >
      <Path d={buildStarsPath(STAR_NUMBERS)} fill={colors.border} stroke={colors.border} />
      <Path
        d={buildStarsPath(STAR_NUMBERS.slice(0, rating))}
        fill={fills.warning}
        stroke={fills.warning}
      />
    </Svg>
  );
}
