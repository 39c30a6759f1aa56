import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createTint, isLowContrast, RADIUS, useTheme } from '@/theme';
import { groupBy } from '@/utils/collections';

/** Lengths in a view box of 100 units. */
const STACK_TOP = 18;
const STACK_HEIGHT = 66;
const LAYER_GAP = 1.4;

interface LayerStackProps {
  /** From the top layer down, as percentages of `size`. */
  layerWidths: readonly number[];
  /** Divided evenly among the layers, from the top down. */
  colorHexes: readonly string[];
  size: number;
}

/** Printed layers seen from the side, on a tile tinted by the first colour. */
export function LayerStack({ layerWidths, colorHexes, size }: LayerStackProps): ReactNode {
  const { colors, isDark } = useTheme();
  const firstColorHex = colorHexes[0] ?? colors.accent;
  const hasFaintColor = colorHexes.some(colorHex => isLowContrast(colorHex, isDark));
  const backgroundColor = hasFaintColor ? colors.filamentBackdrop : createTint(firstColorHex, 0.2);
  const layerPitch = STACK_HEIGHT / layerWidths.length;
  const layerHeight = layerPitch - LAYER_GAP;
  // Every print row has a stack, so its layers are one path a colour, not one shape each.
  const allLayers = layerWidths.map((width, index) => {
    const length = width - layerHeight;
    const y = STACK_TOP + index * layerPitch + layerHeight / 2;
    const colorHex = colorHexes[Math.floor((index * colorHexes.length) / layerWidths.length)];
    return { line: `M${(100 - length) / 2} ${y}h${length}`, colorHex: colorHex ?? firstColorHex };
  });
  const layersByColor = groupBy(allLayers, layer => layer.colorHex);

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {[...layersByColor].map(([colorHex, layers]) => (
          <Path
            key={colorHex}
            d={layers.map(layer => layer.line).join('')}
            stroke={colorHex}
            strokeWidth={layerHeight}
            strokeLinecap="round"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: RADIUS.control } });
