import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADIUS, SPACING, useEntranceProgress, useIsWideLayout } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const WIDE_PANEL_WIDTH = 440;
const LIST_PANEL_HEIGHT = 620;

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Gives the panel a fixed height and no padding, for content that scrolls by itself. */
  hasList?: boolean;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({
  title,
  onClose,
  hasList,
  footer,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const progress = useEntranceProgress();
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isWide ? 12 : 240, 0],
  });

  useEffect(() => {
    // A browser restores focus to the field that opened the sheet only if that field kept it.
    if (Platform.OS !== 'web') {
      Keyboard.dismiss();
    }
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.window}
    >
      <Animated.View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: progress }]}
      />
      <View
        style={[styles.frame, isWide && styles.wideFrame, { paddingTop: insets.top + SPACING.xl }]}
      >
        <Animated.View
          style={[
            styles.panel,
            isWide ? styles.widePanel : { paddingBottom: insets.bottom },
            hasList && styles.listPanel,
            { transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="subtitle" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label="Close" variant="muted" onPress={onClose} />
          </View>
          {hasList ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideFrame: { alignItems: 'center', justifyContent: 'center', paddingBottom: SPACING.xl },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  widePanel: {
    width: WIDE_PANEL_WIDTH,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  },
  listPanel: { height: LIST_PANEL_HEIGHT },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1, paddingTop: 9 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
}));
