import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { createTint, isLowContrast, RADIUS, useTheme } from '@/theme';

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

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {layerWidths.map((width, index) => {
          const colorHex =
            colorHexes[Math.floor((index * colorHexes.length) / layerWidths.length)] ??
            firstColorHex;

          return (
            <Rect
              key={index}
              x={(100 - width) / 2}
              y={STACK_TOP + index * layerPitch}
              width={width}
              height={layerHeight}
              rx={layerHeight / 2}
              fill={colorHex}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: RADIUS.control } });
