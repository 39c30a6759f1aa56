import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme';
import { Screen } from './Screen';

interface ScrollScreenProps {
  header?: ReactNode;
  children: ReactNode;
}

/** A header above a padded, scrolling column of cards and sections. */
export function ScrollScreen({ header, children }: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <Screen header={header}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + insets.bottom }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.lg,
  },
});
