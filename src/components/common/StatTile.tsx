import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACING, type TextColor } from '@/theme';
import { AppText } from './AppText';
import { Card } from './Card';

/** On the label, not the tile, so that tiles start from equal widths and so end up equal. */
const MIN_LABEL_WIDTH = 62;

interface StatTileProps {
  label: string;
  value: string;
  unit?: string;
  color?: TextColor;
  onPress?: () => void;
}

/** One figure in a `TileRow`. A tile grows to fit its value, and the row wraps. */
export function StatTile({ label, value, unit, color, onPress }: StatTileProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      aria-label={onPress && `${label}: ${value} ${unit ?? ''}`.trim()}
      onPress={onPress}
      style={styles.tile}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        style={{ minWidth: MIN_LABEL_WIDTH * fontScale }}
      >
        {label}
      </AppText>
      <AppText variant="title" color={color}>
        {value}
        {unit !== undefined && (
          <AppText variant="caption" color="textSecondary">{` ${unit}`}</AppText>
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: 2, padding: SPACING.md },
});
