import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createThemedStyles, SPACING } from '@/theme';

interface FooterBarProps {
  children: ReactNode;
}

/** Holds a screen's main action under its scrolling content. */
export function FooterBar({ children }: FooterBarProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = SPACING.md + useBottomInset();

  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
