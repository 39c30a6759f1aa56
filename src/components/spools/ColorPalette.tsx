import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/common/Touchable';
import { FILAMENT_COLORS, type FilamentColor } from '@/domain/filamentColors';
import { createThemedStyles, createTint, MIN_TARGET_SIZE, RADIUS } from '@/theme';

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
  return (
    <View role="radiogroup" aria-label={label} style={styles.palette}>
      {FILAMENT_COLORS.map(color => (
        <Touchable
          key={color.hex}
          role="radio"
          aria-label={color.name}
          aria-checked={color.hex === selectedHex}
          onPress={() => onSelect(color)}
          style={[styles.target, color.hex === selectedHex && styles.selectedTarget]}
        >
          <View style={[styles.swatch, { backgroundColor: color.hex }]} />
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  palette: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: -8,
    columnGap: 1,
  },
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
