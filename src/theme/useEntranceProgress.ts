import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { animateValue } from './animateValue';

/** Returns a value that animates from 0 to 1 when the calling component mounts. */
export function useEntranceProgress(): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    animateValue(progress, 1);
    return () => progress.stopAnimation();
  }, [progress]);
  return progress;
}
