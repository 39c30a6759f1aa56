import { fromByteArray } from 'base64-js';
import { useMemo, type ReactNode } from 'react';
import { Image } from 'react-native';
import { PrintThumbnail } from '@/components/common/PrintThumbnail';
import type { SlicerFill } from '@/domain/slicer/buildSlicerFill';
import { createThemedStyles, createTint, RADIUS, useTheme } from '@/theme';

interface PlateThumbnailProps {
  fill: SlicerFill;
  size: number;
}

/** The slicer's picture of the plate, or else layers in its filament colours. */
export function PlateThumbnail({ fill, size }: PlateThumbnailProps): ReactNode {
  const styles = useStyles();
  const { fills } = useTheme();
  const { name, matches, thumbnailBytes } = fill;
  // Image decoders go by the data, so one media type serves PNG and JPEG.
  const uri = useMemo(
    () => thumbnailBytes && `data:image/png;base64,${fromByteArray(thumbnailBytes)}`,
    [thumbnailBytes],
  );

  if (uri !== null) {
    return (
      <Image aria-hidden source={{ uri }} style={[styles.image, { width: size, height: size }]} />
    );
  }
  const colorHexes = matches.flatMap(
    ({ spool, filament }) => spool?.colorHex ?? filament.colorHex ?? [],
  );

  return (
    <PrintThumbnail
      printJobId={name}
      colorHexes={colorHexes.length > 0 ? colorHexes : [fills.neutral]}
      size={size}
    />
  );
}

const useStyles = createThemedStyles(({ fills }) => ({
  image: { borderRadius: RADIUS.control, backgroundColor: createTint(fills.neutral, 0.4) },
}));
