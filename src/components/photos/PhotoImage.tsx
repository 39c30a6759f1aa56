import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { usePhotoUri } from '@/hooks/photos/photoQueries';
import type { PhotoVariant } from '@/services/PhotoStorage';
import { ICON_SIZE, SPACING } from '@/theme';

interface PhotoImageProps extends Pick<ImageProps, 'resizeMode' | 'blurRadius'> {
  photoId: string;
  variant: PhotoVariant;
  /** Replaces the placeholder of a photo whose file is not on this device. */
  fallback?: ReactNode;
  /** The image fills its parent by default. */
  style?: StyleProp<ViewStyle>;
}

/** A stored photo. It has no accessible name; the control around it provides one. */
export function PhotoImage({
  photoId,
  variant,
  fallback,
  style = StyleSheet.absoluteFill,
  ...imageProps
}: PhotoImageProps): ReactNode {
  const uri = usePhotoUri(photoId, variant);

  if (uri === null && fallback !== undefined) {
    return fallback;
  }

  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          aria-hidden
          accessibilityIgnoresInvertColors
          source={{ uri }}
          style={styles.image}
          {...imageProps}
        />
      ) : null}
      {uri === null && <Icon icon={CloudDownload} size={ICON_SIZE.lg} />}
      {uri === null && variant === 'full' && (
        <AppText variant="caption" color="textSecondary" align="center" style={styles.message}>
          This photo isn’t on this device yet
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, overflow: 'hidden' },
  // The margin clears the pager's arrow buttons.
  message: { marginHorizontal: 64 },
  // Without pointer events, a browser does not start dragging the image.
  image: { width: '100%', height: '100%', pointerEvents: 'none' },
});
