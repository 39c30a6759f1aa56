import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';
import { Touchable } from './Touchable';

interface CardProps {
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A bordered surface with padding and a gap between its children. For rows, use `ListCard`. */
export function Card({ onPress, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...viewProps} />
  ) : (
    <View style={[styles.card, style]} {...viewProps} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));
