import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADIUS, SPACING, useEntranceProgress } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and an editor's footer. */
const BOTTOM_OFFSET = 104;

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

export function Toast({ message, isError = false, action, onDismiss }: ToastProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useEntranceProgress().interpolate({
    inputRange: [0, 1],
    outputRange: [16, 0],
  });
  const durationMs = action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timer);
  }, [message, durationMs, onDismiss]);

  return (
    <View style={[styles.frame, { marginBottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View role="alert" style={[styles.toast, { transform: [{ translateY }] }]}>
        {isError && <Icon icon={CircleAlert} color="error" />}
        <AppText numberOfLines={4} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { marginHorizontal: SPACING.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: 480,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.elevated,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.3)',
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  action: { marginRight: -SPACING.md },
}));
