import type { ReactNode } from 'react';
import { LayerStack } from './LayerStack';

const LAYER_COUNT = 8;
const MEAN_LAYER_WIDTH = 44;
const LAYER_WIDTH_AMPLITUDE = 16;

/** Samples a sine wave whose phase and frequency come from `id`, so each print keeps its shape. */
function calculateLayerWidths(id: string): number[] {
  const hash = [...id].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  const phase = (hash % 63) / 10;
  const frequency = 0.45 + (hash % 5) / 10;
  return Array.from(
    { length: LAYER_COUNT },
    (_, index) => MEAN_LAYER_WIDTH + LAYER_WIDTH_AMPLITUDE * Math.sin(phase + index * frequency),
  );
}

interface PrintThumbnailProps {
  printJobId: string;
  colorHexes: readonly string[];
  size?: number;
}

/** The picture of a print that has no photo: layers in its filament colours. */
export function PrintThumbnail({
  printJobId,
  colorHexes,
  size = 56,
}: PrintThumbnailProps): ReactNode {
  return (
    <LayerStack
      layerWidths={calculateLayerWidths(printJobId)}
      colorHexes={colorHexes}
      size={size}
    />
  );
}
