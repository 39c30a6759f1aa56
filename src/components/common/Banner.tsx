import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTint, ICON_SIZE, RADIUS, SPACING, useTheme, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  tone?: Tone;
  icon?: LucideIcon;
  title: string;
  message?: string;
  /** Makes the whole banner a button. Pass this or `action`, not both. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  onPress,
  action,
}: BannerProps): ReactNode {
  const color = useTheme().fills[tone];
  const style = [
    styles.banner,
    { backgroundColor: createTint(color, 0.1), borderColor: createTint(color, 0.4) },
  ];
  const content = (
    <>
      {icon && <Icon icon={icon} color={tone} size={ICON_SIZE.lg} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button variant="text" style={styles.action} {...action} />}
      {onPress && <Icon icon={ChevronRight} />}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role={tone === 'error' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
  action: { maxWidth: '45%', margin: -SPACING.sm },
});
