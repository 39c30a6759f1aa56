import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SPACING, useIsWideLayout } from '@/theme';
import { ActionSheet, type MenuAction } from './ActionSheet';
import { DeferredContent } from './DeferredContent';
import { IconButton } from './IconButton';
import { RowActionsContext, type RowActionProps } from './RowActionsContext';
import { SWIPE_ACTION_WIDTH, SwipeActionButton } from './SwipeActionButton';
import { useSwipeReveal } from './useSwipeReveal';

interface SwipeableRowProps {
  recordId: string;
  /** The record's name, which titles the menu of its actions. */
  title: string;
  actions: readonly MenuAction[];
  /** A `ListRow` or a `RowContainer`. */
  children: ReactNode;
}

/**
 * Offers a row's actions by a swipe, a long press and screen reader actions, and in the wide layout
 * by a button that appears on hover or focus.
 */
export function SwipeableRow({ recordId, title, actions, children }: SwipeableRowProps): ReactNode {
  const isWide = useIsWideLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isHovered, setIsHovered] = useState(false);
  const [isButtonFocused, setIsButtonFocused] = useState(false);
  const { gesture, translateX, isRevealed, closeRow } = useSwipeReveal(
    recordId,
    actions.length * SWIPE_ACTION_WIDTH,
  );

  const rowActionProps: RowActionProps = {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
    onLongPress: () => setIsMenuOpen(true),
    // A browser ends a mouse drag with a click on the row.
    disabled: isRevealed,
  };

  return (
    <View
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={styles.row}
    >
      {isRevealed && (
        <Animated.View style={[styles.actions, { transform: [{ translateX }] }]}>
          {actions.map(action => (
            <SwipeActionButton
              key={action.label}
              {...action}
              onPress={() => {
                closeRow();
                action.onPress();
              }}
            />
          ))}
        </Animated.View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX }] }}>
          <RowActionsContext value={rowActionProps}>{children}</RowActionsContext>
          {isRevealed && (
            <Pressable
              role="button"
              aria-label="Hide actions"
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
      {isWide && !isRevealed && (
        <DeferredContent>
          <IconButton
            icon={Ellipsis}
            label={`Actions for ${title}`}
            variant="secondary"
            onFocus={() => setIsButtonFocused(true)}
            onBlur={() => setIsButtonFocused(false)}
            onPress={() => setIsMenuOpen(true)}
            style={[styles.menuButton, !isHovered && !isButtonFocused && styles.hidden]}
          />
        </DeferredContent>
      )}
      {isMenuOpen && (
        <ActionSheet isOpen title={title} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The detector sets `touchAction` and `userSelect` after layout, which would restyle the row.
  row: { justifyContent: 'center', overflow: 'hidden', touchAction: 'pan-y', userSelect: 'none' },
  actions: { position: 'absolute', top: 0, bottom: 0, left: '100%', flexDirection: 'row' },
  menuButton: {
    position: 'absolute',
    right: SPACING.md,
    boxShadow: '0 1px 8px rgba(0, 0, 0, 0.35)',
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
