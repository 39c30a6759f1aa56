import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { createTint, RADIUS, SPACING, useTheme, type Tone } from '@/theme';

interface StatusHeadingProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  /** Text, which may hold nested `AppText`. */
  children: ReactNode;
}

export function StatusHeading({
  icon,
  tone = 'accent',
  title,
  children,
}: StatusHeadingProps): ReactNode {
  const color = useTheme().colors[tone];

  return (
    <View style={styles.heading}>
      <View style={[styles.ring, { backgroundColor: createTint(color, 0.07) }]}>
        <View style={[styles.ring, styles.disc, { backgroundColor: createTint(color) }]}>
          <Icon icon={icon} color={tone} size={30} />
        </View>
      </View>
      {/* On Android, a Text ignores `aria-live`. */}
      <View aria-live="polite">
        <AppText role="heading" variant="subtitle" align="center">
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.sm },
  ring: { padding: SPACING.sm, borderRadius: RADIUS.pill },
  disc: { padding: SPACING.lg },
  message: { width: '100%', maxWidth: 360 },
});
