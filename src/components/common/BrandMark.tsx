import type { ReactNode } from 'react';
import { useTheme } from '@/theme';
import { LayerStack } from './LayerStack';

const LAYER_WIDTHS = [56, 59, 56, 47, 37, 30, 27, 30];

interface BrandMarkProps {
  size?: number;
}

export function BrandMark({ size = 32 }: BrandMarkProps): ReactNode {
  const { fills } = useTheme();

  return <LayerStack layerWidths={LAYER_WIDTHS} colorHexes={[fills.accent]} size={size} />;
}
