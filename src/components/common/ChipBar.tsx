import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING, useIsWideLayout } from '@/theme';
import { ChipGroup } from './ChipGroup';

interface ChipBarProps {
  children: ReactNode;
}

/**
 * A row of chips inside a container with `SPACING.lg` padding. It scrolls to the container's edges
 * on a phone, and wraps in the wide layout, where a mouse cannot scroll sideways.
 */
export function ChipBar({ children }: ChipBarProps): ReactNode {
  return useIsWideLayout() ? (
    <ChipGroup>{children}</ChipGroup>
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  content: { paddingHorizontal: SPACING.md },
});
