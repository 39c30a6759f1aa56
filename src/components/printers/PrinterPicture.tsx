import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { createTint, useTheme } from '@/theme';

interface PrinterPictureProps {
  size: number;
  isArchived?: boolean;
}

/** A 3D printer's frame, print head and bed, with a few layers on it. */
export function PrinterPicture({ size, isArchived = false }: PrinterPictureProps): ReactNode {
  const { colors, fills } = useTheme();
  const color = isArchived ? colors.textSecondary : fills.accent;

  return (
    <Svg width={size} height={size} viewBox="0 0 56 56" aria-hidden>
      <Rect width={56} height={56} rx={12} fill={createTint(color)} />
      <Path
        d="M13 44V14a3 3 0 0 1 3-3h24a3 3 0 0 1 3 3v30M10 44.5h36M13 20h30"
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Path
        d="M24 16h8a1.5 1.5 0 0 1 1.5 1.5v5l-5.5 5l-5.5-5v-5A1.5 1.5 0 0 1 24 16Z"
        fill={colors.text}
      />
      <Path
        d="M21.6 40.4h12.8M23.1 36.4h9.8M24.6 32.4h6.8"
        stroke={color}
        strokeWidth={3.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
