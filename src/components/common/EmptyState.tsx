import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTint, RADIUS, SPACING, useTheme, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: createTint(colors[tone]) }]}>
        <Icon icon={icon} color={tone} size={30} />
      </View>
      <AppText role="heading" variant="subtitle" align="center">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  badge: { marginBottom: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card },
  message: { maxWidth: 340 },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
