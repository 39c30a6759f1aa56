import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { animateValue } from '@/theme';
import { clamp } from '@/utils/clamp';
import { PhotoImage } from './PhotoImage';

const STEP_SCALE = 2.5;
const MAX_SCALE = 5;
const MAX_TAP_DISTANCE = 10;

interface ZoomablePhotoProps {
  photoId: string;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** A photo that a pinch or a double tap enlarges, and that a drag then moves. */
export function ZoomablePhoto({
  photoId,
  label,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const viewport = useRef({ width: 0, height: 0 });
  const current = useRef({ scale: 1, x: 0, y: 0 });

  useEffect(() => {
    const isScaled = current.current.scale > 1;
    if (isZoomed !== isScaled) {
      current.current = { scale: isZoomed ? STEP_SCALE : 1, x: 0, y: 0 };
      animateValue(scale, current.current.scale);
      animateValue(offset.x, 0);
      animateValue(offset.y, 0);
    }
  }, [isZoomed, scale, offset]);

  /** Applies one step of a gesture, and keeps the photo's frame over the whole viewport. */
  function applyChange(scaleChange: number, changeX: number, changeY: number): void {
    const nextScale = clamp(current.current.scale * scaleChange, 1, MAX_SCALE);
    const maxX = (viewport.current.width * (nextScale - 1)) / 2;
    const maxY = (viewport.current.height * (nextScale - 1)) / 2;
    const x = clamp(current.current.x + changeX, -maxX, maxX);
    const y = clamp(current.current.y + changeY, -maxY, maxY);
    current.current = { scale: nextScale, x, y };
    scale.setValue(nextScale);
    offset.setValue({ x, y });
  }

  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => applyChange(scaleChange, 0, 0),
    onDeactivate: () => onZoomChange(current.current.scale > 1),
  });
  const pan = usePanGesture({
    runOnJS: true,
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => applyChange(1, changeX, changeY),
  });
  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: () => onZoomChange(!isZoomed),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.viewport}
        onLayout={event => {
          viewport.current = event.nativeEvent.layout;
        }}
      >
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { transform: [...offset.getTranslateTransform(), { scale }] },
          ]}
        >
          <PhotoImage photoId={photoId} variant="full" resizeMode="contain" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
