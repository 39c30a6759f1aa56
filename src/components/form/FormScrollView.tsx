import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';
import { KEYBOARD_DISMISS_MODE } from '@/components/common/keyboardDismissMode';

/** Leaves room for the field's border and its message. */
const INPUT_MARGIN = 40;

type FormScrollViewProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>;

/** Scrolls the focused input back into view when the keyboard has shrunk the viewport. */
export function FormScrollView(props: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current?.getNativeScrollRef();
      if (!scrollView) {
        return;
      }
      // The measurement ignores the scroll offset, and fails for an input of another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollView,
        (_x, y, _width, height) => {
          const minOffset = Math.min(y, y + height + INPUT_MARGIN - viewport.current.height);
          if (minOffset > viewport.current.offset) {
            scrollRef.current?.scrollTo({ y: minOffset });
          }
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      {...props}
    />
  );
}
