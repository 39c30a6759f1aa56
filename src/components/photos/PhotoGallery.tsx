import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PhotoPager } from './PhotoPager';
import { PhotoStrip } from './PhotoStrip';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoGalleryProps {
  photoIds: readonly string[];
  initialPhotoId?: string;
}

/** The viewer's header, zoomable pages and thumbnails. `photoIds` must not be empty. */
export function PhotoGallery({ photoIds, initialPhotoId }: PhotoGalleryProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [selectedId, setSelectedId] = useState(initialPhotoId);
  const [isZoomed, setIsZoomed] = useState(false);
  const index = Math.max(
    0,
    photoIds.findIndex(photoId => photoId === selectedId),
  );

  function selectPhoto(nextIndex: number): void {
    setSelectedId(photoIds[nextIndex]);
    setIsZoomed(false);
  }

  const header = (
    <ScreenHeader title={`Photo ${index + 1} of ${photoIds.length}`}>
      <IconButton
        icon={isZoomed ? ZoomOut : ZoomIn}
        label={isZoomed ? 'Zoom out' : 'Zoom in'}
        onPress={() => setIsZoomed(!isZoomed)}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <PhotoPager
        photoIds={photoIds}
        index={index}
        onIndexChange={selectPhoto}
        isSwipeEnabled={!isZoomed}
        style={styles.pager}
        renderPhoto={(photoId, pageIndex) => (
          <ZoomablePhoto
            photoId={photoId}
            label={`Photo ${pageIndex + 1} of this print`}
            isZoomed={isZoomed && pageIndex === index}
            onZoomChange={setIsZoomed}
          />
        )}
      />
      <View style={{ paddingBottom: insets.bottom }}>
        {photoIds.length > 1 && (
          <PhotoStrip photoIds={photoIds} selectedIndex={index} onSelect={selectPhoto} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
