import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { IconButton } from '@/components/common/IconButton';
import { animateValue, MIN_TARGET_SIZE, SPACING, useIsWideLayout } from '@/theme';
import { clamp } from '@/utils/clamp';

const ACTIVATION_DISTANCE = 12;
/** How far ahead the release velocity is projected, so that a short flick also turns the page. */
const PROJECTION_SECONDS = 0.2;

interface PhotoPagerProps {
  photoIds: readonly string[];
  index: number;
  onIndexChange: (index: number) => void;
  renderPhoto: (photoId: string, index: number, isDragging: boolean) => ReactNode;
  isSwipeEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows one photo at a time. Only it and its neighbours are mounted. */
export function PhotoPager({
  photoIds,
  index,
  onIndexChange,
  renderPhoto,
  isSwipeEnabled = true,
  style,
}: PhotoPagerProps): ReactNode {
  const isWide = useIsWideLayout();
  const [width, setWidth] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const [pagePosition] = useState(() => new Animated.Value(index));
  const lastIndex = photoIds.length - 1;

  useEffect(() => animateValue(pagePosition, index), [pagePosition, index]);

  const gesture = usePanGesture({
    runOnJS: true,
    enabled: isSwipeEnabled && lastIndex > 0,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => setIsDragging(true),
    onUpdate: ({ translationX }) => {
      pagePosition.setValue(clamp(index - translationX / width, 0, lastIndex));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      const pageOffset = Math.round((translationX + velocityX * PROJECTION_SECONDS) / width);
      const nextIndex = clamp(index - Math.sign(pageOffset), 0, lastIndex);
      animateValue(pagePosition, nextIndex);
      onIndexChange(nextIndex);
      // A browser ends a mouse drag with a click, which must still find `isDragging` true.
      setTimeout(() => setIsDragging(false));
    },
  });
  const translateX = pagePosition.interpolate({ inputRange: [0, 1], outputRange: [0, -width] });

  return (
    <View
      style={[styles.viewport, style]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View style={StyleSheet.absoluteFill}>
          {photoIds.map(
            (photoId, pageIndex) =>
              Math.abs(pageIndex - index) <= 1 && (
                <Animated.View
                  key={photoId}
                  aria-hidden={pageIndex !== index}
                  style={[
                    StyleSheet.absoluteFill,
                    { transform: [{ translateX: Animated.add(translateX, pageIndex * width) }] },
                  ]}
                >
                  {renderPhoto(photoId, pageIndex, isDragging)}
                </Animated.View>
              ),
          )}
        </View>
      </GestureDetector>
      {isWide && lastIndex > 0 && (
        <>
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            variant="secondary"
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
            style={[styles.arrow, { left: SPACING.md }]}
          />
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            variant="secondary"
            disabled={index === lastIndex}
            onPress={() => onIndexChange(index + 1)}
            style={[styles.arrow, { right: SPACING.md }]}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  arrow: { position: 'absolute', top: '50%', marginTop: -MIN_TARGET_SIZE / 2 },
});
