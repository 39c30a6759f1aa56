import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { animateValue } from '@/theme';

interface DialogTransition {
  /** The open dialog, or the closed one until it has faded out. */
  shownRouteName: string | undefined;
  /** 0 when closed and 1 when open. */
  progress: Animated.Value;
}

export function useDialogTransition(openRouteName: string | undefined): DialogTransition {
  const [progress] = useState(() => new Animated.Value(0));
  const [shownRouteName, setShownRouteName] = useState(openRouteName);
  const isOpen = openRouteName !== undefined;
  if (isOpen && openRouteName !== shownRouteName) {
    setShownRouteName(openRouteName);
  }

  useEffect(() => {
    if (isOpen) {
      animateValue(progress, 1);
    } else {
      animateValue(progress, 0, () => setShownRouteName(undefined));
    }
    return () => progress.stopAnimation();
  }, [isOpen, progress]);

  return { shownRouteName, progress };
}
