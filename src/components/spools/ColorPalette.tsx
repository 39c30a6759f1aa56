import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { FILAMENT_COLORS, type FilamentColor } from '@/domain/spools/filamentColors';
import { createThemedStyles, createTint, MIN_TARGET_SIZE, RADIUS, SPACING } from '@/theme';

/** Divisors of the palette's 24 colours, so that every row is full. */
const COLUMN_COUNTS = { narrow: 6, medium: 8 };
/** From this width, the card's content holds eight 44 pt targets. */
const MEDIUM_MIN_WINDOW_WIDTH = 410;

interface ColorPaletteProps {
  label: string;
  selectedHex: string | undefined;
  onSelect: (color: FilamentColor) => void;
}

export const ColorPalette = memo(function ColorPalette({
  label,
  selectedHex,
  onSelect,
}: ColorPaletteProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MEDIUM_MIN_WINDOW_WIDTH;
  const cellWidth = `${99.9 / COLUMN_COUNTS[isNarrow ? 'narrow' : 'medium']}%` as const;

  return (
    <View role="radiogroup" aria-label={label} style={styles.palette}>
      {FILAMENT_COLORS.map(color => (
        <View key={color.hex} style={[styles.cell, { width: cellWidth }]}>
          <Touchable
            role="radio"
            aria-label={color.name}
            aria-checked={color.hex === selectedHex}
            onPress={() => onSelect(color)}
            style={[styles.target, color.hex === selectedHex && styles.selectedTarget]}
          >
            <View style={[styles.swatch, { backgroundColor: color.hex }]} />
          </Touchable>
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  palette: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.sm,
  },
  cell: { alignItems: 'center' },
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.pill,
  },
  selectedTarget: { borderColor: colors.accent },
  swatch: {
    flex: 1,
    borderWidth: 1,
    borderColor: createTint(colors.text, 0.2),
    borderRadius: RADIUS.pill,
  },
}));
