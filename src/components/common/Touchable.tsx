import { useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles, createTint, MIN_TARGET_SIZE } from '@/theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onHoverIn' | 'onHoverOut'
> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a 44 pt target with pressed, hover and keyboard focus states. */
export function Touchable({ style, children, ...pressableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);

  return (
    <Pressable
      role="button"
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[styles.target, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || isHovered) && !pressableProps.disabled && (
            <View style={[StyleSheet.absoluteFill, pressed ? styles.pressed : styles.hovered]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    overflow: 'hidden',
    // The platform draws the outline for keyboard focus only.
    outlineColor: colors.accent,
    outlineOffset: -2,
  },
  hovered: { backgroundColor: createTint(colors.text, 0.05), pointerEvents: 'none' },
  pressed: { backgroundColor: createTint(colors.text, 0.12), pointerEvents: 'none' },
}));
