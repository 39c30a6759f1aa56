import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTint, RADIUS, useTheme, type Tone } from '@/theme';
import { HERO_PICTURE_SIZE } from './DetailHero';
import { Icon } from './Icon';

interface HeroIconProps {
  icon: LucideIcon;
  tone: Tone;
}

/** The picture of a `DetailHero`, for a record that has no drawing of its own. */
export function HeroIcon({ icon, tone }: HeroIconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: createTint(colors[tone]) }]}>
      <Icon icon={icon} color={tone} size={40} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HERO_PICTURE_SIZE,
    height: HERO_PICTURE_SIZE,
    borderRadius: RADIUS.card,
  },
});
