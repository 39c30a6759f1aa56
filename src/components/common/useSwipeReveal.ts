import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useHaptics } from '@/hooks/useHaptics';
import { animateValue } from '@/theme';
import { clamp } from '@/utils/clamp';

const ACTIVATION_DISTANCE = 12;
/** How far ahead the release velocity is projected, so that a short flick also opens the row. */
const PROJECTION_SECONDS = 0.1;

interface SwipeReveal {
  gesture: PanGesture;
  translateX: Animated.Value;
  /** True from the start of a swipe until the row has slid closed again. */
  isRevealed: boolean;
  closeRow: () => void;
}

/** Drags a row left by up to `revealWidth`. A new `recordId` closes it, since lists recycle rows. */
export function useSwipeReveal(recordId: string, revealWidth: number): SwipeReveal {
  const { playFeedback } = useHaptics();
  const [translateX] = useState(() => new Animated.Value(0));
  const [revealedRecordId, setRevealedRecordId] = useState<string | null>(null);
  const restingOffset = useRef(0);

  useEffect(() => {
    if (revealedRecordId !== null && revealedRecordId !== recordId) {
      restingOffset.current = 0;
      translateX.setValue(0);
      setRevealedRecordId(null);
    }
  }, [recordId, revealedRecordId, translateX]);

  function settleRow(isOpen: boolean): void {
    restingOffset.current = isOpen ? -revealWidth : 0;
    animateValue(
      translateX,
      restingOffset.current,
      isOpen ? undefined : () => setRevealedRecordId(null),
    );
  }

  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => setRevealedRecordId(recordId),
    onUpdate: ({ translationX }) => {
      translateX.setValue(clamp(restingOffset.current + translationX, -revealWidth, 0));
    },
    onDeactivate: ({ translationX, velocityX }) => {
      const projectedOffset = restingOffset.current + translationX + velocityX * PROJECTION_SECONDS;
      const isOpen = projectedOffset < -revealWidth / 2;
      if (isOpen) {
        playFeedback('selection');
      }
      settleRow(isOpen);
    },
  });

  return {
    gesture,
    translateX,
    isRevealed: revealedRecordId === recordId,
    closeRow: () => settleRow(false),
  };
}
