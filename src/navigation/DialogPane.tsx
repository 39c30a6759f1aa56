import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, DIALOG_WIDTH, RADIUS, SPACING } from '@/theme';
import { getRouteDefinition } from './routeDefinitions';
import { useAppNavigation } from './useAppNavigation';
import { useDialogTransition } from './useDialogTransition';

const DEFAULT_DIALOG_HEIGHT = 820;

interface DialogPaneProps {
  /** Undefined while no dialog is open. */
  topRouteName: string | undefined;
  isWide: boolean;
  children: ReactNode;
}

/** Covers the window on a phone, and is a centred card in the wide layout. */
export function DialogPane({ topRouteName, isWide, children }: DialogPaneProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { goBack } = useAppNavigation();
  const { shownRouteName, progress } = useDialogTransition(topRouteName);
  if (shownRouteName === undefined) {
    return null;
  }

  const isClosing = topRouteName === undefined;
  const { title, dialogHeight = DEFAULT_DIALOG_HEIGHT } = getRouteDefinition(shownRouteName);
  const isCard = isWide && dialogHeight !== 'window';
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isWide ? 12 : 96, 0],
  });
  const margins = {
    marginTop: insets.top + SPACING.xl,
    marginBottom: insets.bottom + SPACING.xl,
  };

  return (
    <Animated.View
      aria-hidden={isClosing}
      style={[StyleSheet.absoluteFill, isClosing && styles.closing, { opacity: progress }]}
    >
      {/* A card shrinks to stay above a tablet's keyboard. */}
      <KeyboardAvoidingView behavior="padding" enabled={isCard} style={styles.window}>
        {isCard && (
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={goBack}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
        )}
        <Animated.View
          // Not `main` on a phone: a browser would swap the element on resize, and lose the draft.
          role={isWide ? 'dialog' : undefined}
          aria-label={isWide ? title : undefined}
          style={[
            styles.panel,
            isCard && [styles.card, margins, { maxHeight: dialogHeight }],
            { transform: [{ translateY }] },
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  window: { flex: 1, justifyContent: 'center' },
  backdrop: { backgroundColor: colors.backdrop },
  panel: { flex: 1, backgroundColor: colors.background },
  card: {
    alignSelf: 'center',
    width: DIALOG_WIDTH,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    boxShadow: '0 24px 64px rgba(0, 0, 0, 0.35)',
  },
}));
