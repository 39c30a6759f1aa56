import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { TRANSITION_DURATION_MS } from './tokens';

/** Eases `value` to `toValue`, or jumps there when the user has turned on Reduce Motion. */
export function animateValue(value: Animated.Value, toValue: number, onFinish?: () => void): void {
  void AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced => {
    Animated.timing(value, {
      toValue,
      duration: isMotionReduced ? 0 : TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start(({ finished }) => finished && onFinish?.());
  });
}
