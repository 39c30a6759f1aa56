import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ColumnSection } from '@/components/common/ColumnSection';
import { Touchable } from '@/components/common/Touchable';
import { definePrintPhotosQuery } from '@/hooks/photos/photoQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { PhotoImage } from './PhotoImage';
import { PhotoPager } from './PhotoPager';

const BACKDROP_BLUR_RADIUS = 24;

interface PhotoCarouselProps {
  printJobId: string;
}

/** A print's photos, each of which opens the viewer. Renders nothing for a print without any. */
export function PhotoCarousel({ printJobId }: PhotoCarouselProps): ReactNode {
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const photoIds =
    useDatabaseQuery(definePrintPhotosQuery(printJobId)).data?.map(photo => photo.id) ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  const index = Math.max(
    0,
    photoIds.findIndex(photoId => photoId === selectedId),
  );

  if (photoIds.length === 0) {
    return null;
  }

  return (
    <ColumnSection title="Photos">
      <View style={styles.frame}>
        <PhotoPager
          photoIds={photoIds}
          index={index}
          onIndexChange={nextIndex => setSelectedId(photoIds[nextIndex])}
          style={StyleSheet.absoluteFill}
          renderPhoto={(photoId, pageIndex, isDragging) => (
            <Touchable
              aria-label={`View photo ${pageIndex + 1} of ${photoIds.length}`}
              disabled={pageIndex !== index || isDragging}
              onPress={() => navigate('PhotoViewer', { printJobId, photoId })}
              style={styles.page}
            >
              <PhotoImage
                photoId={photoId}
                variant="thumbnail"
                blurRadius={BACKDROP_BLUR_RADIUS}
                fallback={null}
                style={styles.backdrop}
              />
              <PhotoImage photoId={photoId} variant="full" resizeMode="contain" />
            </Touchable>
          )}
        />
        {photoIds.length > 1 && (
          <View aria-hidden style={styles.counter}>
            <AppText variant="smallStrong" isTabular>{`${index + 1} / ${photoIds.length}`}</AppText>
          </View>
        )}
      </View>
    </ColumnSection>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 4 / 3,
    maxHeight: 340,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.elevated,
  },
  page: { flex: 1 },
  // Larger than the page, so that the blur's faded edges are clipped.
  backdrop: { position: 'absolute', inset: -2 * BACKDROP_BLUR_RADIUS, opacity: 0.7 },
  counter: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
