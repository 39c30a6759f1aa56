import type { ReactNode } from 'react';
import { PrintThumbnail } from '@/components/common/PrintThumbnail';
import { RADIUS, useTheme } from '@/theme';
import { PhotoImage } from './PhotoImage';

interface PrintCoverProps {
  printJobId: string;
  coverPhotoId: string | null;
  colorHexes: readonly string[];
  size?: number;
}

/** A print's cover photo, or its drawn thumbnail while it has none on this device. */
export function PrintCover({
  coverPhotoId,
  size = 56,
  ...thumbnailProps
}: PrintCoverProps): ReactNode {
  const { colors } = useTheme();
  const thumbnail = <PrintThumbnail size={size} {...thumbnailProps} />;

  return coverPhotoId === null ? (
    thumbnail
  ) : (
    <PhotoImage
      photoId={coverPhotoId}
      variant="thumbnail"
      fallback={thumbnail}
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.control,
        backgroundColor: colors.elevated,
      }}
    />
  );
}
