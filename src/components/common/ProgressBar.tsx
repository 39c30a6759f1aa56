import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, useTheme, type Tone } from '@/theme';
import { clamp } from '@/utils/clamp';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  ratio: number;
  tone?: Tone;
  /** The accessible name. Omit it where the text beside the bar gives the same value. */
  label?: string;
}

export function ProgressBar({ ratio, tone = 'accent', label }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { fills } = useTheme();
  const percent = Math.round(clamp(ratio || 0, 0, 1) * 100);

  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: fills[tone] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.elevated },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
