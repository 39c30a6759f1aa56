import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createTint, SPACING, useTheme } from '@/theme';
import type { MenuAction } from './ActionSheet';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const SWIPE_ACTION_WIDTH = 80;

export function SwipeActionButton({
  label,
  icon,
  tone = 'accent',
  onPress,
}: MenuAction): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, { backgroundColor: createTint(colors[tone]) }]}
    >
      <Icon icon={icon} color={tone} />
      <AppText variant="smallStrong" color={tone} align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    width: SWIPE_ACTION_WIDTH,
  },
});
